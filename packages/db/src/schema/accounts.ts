import { boolean, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { MOMENT } from "./project";

export const account = pgTable("account", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text().notNull(),
  /** Such an account may create projects without being an admin of one. */
  invitedByOperator: boolean().notNull().default(false),
});
export type Account = typeof account.$inferSelect;

export const session = pgTable(
  "session",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => account.id),
    tokenHash: text().notNull().unique(),
    /** Still accepted, because the answer that carried its successor may have been lost. */
    previousTokenHash: text().unique(),
    expiresAt: timestamp(MOMENT).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const passwordReset = pgTable(
  "passwordReset",
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    expiresAt: timestamp(MOMENT).notNull(),
  },
  (table) => [index().on(table.email)],
);

/** How often something limited has been tried. Kept here so that all server processes agree. */
export const attempt = pgTable("attempt", {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp(MOMENT).notNull(),
});
