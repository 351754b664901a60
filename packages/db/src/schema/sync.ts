import type { EntityName, Op, Receipt } from "@plumbmark/shared";
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { INSTANT, pullIndex, syncedColumns } from "./project";

export const historyEntry = pgTable(
  "historyEntry",
  {
    ...syncedColumns,
    entityType: text().$type<EntityName>().notNull(),
    entityId: uuid().notNull(),
    actorId: uuid().notNull(),
    onBehalfOfId: uuid(),
    action: text().$type<Op>().notNull(),
    diffJson: text().notNull(),
    note: text().notNull(),
    at: timestamp(INSTANT).notNull(),
  },
  (table) => [pullIndex("historyEntry", table), index().on(table.rootId, table.projectId)],
);

/** The outcome of each pushed item, so that a repeat gets the same answer and changes nothing. */
export const receipt = pgTable(
  "receipt",
  {
    id: uuid().notNull(),
    memberId: uuid().notNull(),
    outcome: text().$type<Receipt["outcome"]>().notNull(),
    number: integer(),
    code: text(),
    message: text(),
  },
  (table) => [primaryKey({ columns: [table.id, table.memberId] })],
);

/** One row. Its id is part of every pull cursor, so a new id makes every phone download again. */
export const installation = pgTable("installation", { id: uuid().primaryKey().defaultRandom() });
