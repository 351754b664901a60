import type { Role } from "@plumbmark/shared";
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { account } from "./accounts";
import { MOMENT, project, pullIndex, syncedColumns } from "./project";

export const company = pgTable("company", { ...syncedColumns, name: text().notNull() }, (table) => [
  pullIndex("company", table),
]);

export const member = pgTable(
  "member",
  {
    ...syncedColumns,
    userId: uuid()
      .notNull()
      .references(() => account.id),
    name: text().notNull(),
    email: text().notNull(),
    companyId: uuid().notNull(),
    role: text().$type<Role>().notNull(),
    active: boolean().notNull(),
    mailOwnChanges: boolean().notNull(),
    accessChanges: integer().notNull().default(0),
  },
  (table) => [
    pullIndex("member", table),
    unique().on(table.userId, table.projectId),
    index().on(table.companyId, table.projectId),
  ],
);

export const substitution = pgTable(
  "substitution",
  {
    ...syncedColumns,
    memberId: uuid().notNull(),
    substituteMemberId: uuid().notNull(),
    from: date().notNull(),
    to: date().notNull(),
  },
  (table) => [
    pullIndex("substitution", table),
    index().on(table.substituteMemberId, table.projectId),
  ],
);

/** One from the operator, to create projects, has no project, role, company or inviter. */
export const invitation = pgTable(
  "invitation",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    projectId: uuid().references(() => project.id),
    role: text().$type<Role>(),
    companyId: uuid().references(() => company.id),
    invitedBy: uuid().references(() => member.id),
    state: text().$type<"open" | "accepted" | "withdrawn">().notNull().default("open"),
    tokenHash: text().notNull().unique(),
    expiresAt: timestamp(MOMENT).notNull(),
  },
  (table) => [index().on(table.projectId, table.email)],
);
export type StoredInvitation = typeof invitation.$inferSelect;
