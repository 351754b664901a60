import type { RootEntity, SyncedRow } from "@plumbmark/shared";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { AnyPgColumn, ExtraConfigColumn, IndexBuilder } from "drizzle-orm/pg-core";

/** A moment in a synced row, which travels as ISO 8601 text with milliseconds. */
export const INSTANT = { withTimezone: true, precision: 3, mode: "string" } as const;

/** A moment in a table that never leaves the server. */
export const MOMENT = { withTimezone: true } as const;

export const syncedColumns = {
  id: uuid().primaryKey(),
  projectId: uuid()
    .notNull()
    .references((): AnyPgColumn => project.id),
  rootEntity: text().$type<RootEntity>(),
  rootId: uuid(),
  createdBy: uuid(),
  createdAt: timestamp(INSTANT).notNull(),
  updatedAt: timestamp(INSTANT).notNull(),
  deleted: boolean().notNull(),
  changeNumber: bigint({ mode: "number" }).notNull(),
  editTimes: json().$type<SyncedRow["editTimes"]>().notNull(),
};

/** The index that a pull reads an entity's table by. */
export function pullIndex(
  tableName: string,
  table: Record<"projectId" | "changeNumber", ExtraConfigColumn>,
): IndexBuilder {
  return index(`${tableName}_pull_index`).on(table.projectId, table.changeNumber);
}

export const project = pgTable(
  "project",
  {
    ...syncedColumns,
    name: text().notNull(),
    address: text().notNull(),
    timeZone: text().notNull(),
    handoverDate: date(),
    archived: boolean().notNull(),
    logoUrl: text(),
  },
  (table) => [pullIndex("project", table)],
);

/**
 * Whoever writes to a project locks its row here first, so numbers are given out in
 * commit order.
 */
export const projectCounter = pgTable("projectCounter", {
  projectId: uuid().primaryKey(),
  lastChangeNumber: bigint({ mode: "number" }).notNull().default(0),
  lastTaskNumber: integer().notNull().default(0),
});
