import type { MailReason, NoticeState } from "@plumbmark/shared";
import { sql } from "drizzle-orm";
import { index, integer, json, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { invitation, member } from "./people";
import { MOMENT, project, pullIndex, syncedColumns } from "./project";

/** One change that a mail tells of, and why its recipient hears of it. */
export interface MailedChange {
  historyEntryId: string;
  taskId: string;
  reason: MailReason;
  standsInForId: string | null;
}

/** One message to one person. Its words are put together when it is sent. */
export const mail = pgTable(
  "mail",
  {
    id: uuid().primaryKey(),
    kind: text().$type<"changes" | "invitation" | "passwordReset">().notNull(),
    to: text().notNull(),
    projectId: uuid().references(() => project.id),
    memberId: uuid().references(() => member.id),
    changes: json().$type<MailedChange[]>().notNull().default([]),
    invitationId: uuid().references(() => invitation.id),
    /** The secret of the mail's link. Kept only while the mail is waiting. */
    token: text(),
    /** A mail is dropped when, by its turn, there is nothing left that its recipient may read. */
    state: text().$type<NoticeState | "dropped">().notNull().default("waiting"),
    queuedAt: timestamp(MOMENT).notNull(),
    failures: integer().notNull().default(0),
    triedAt: timestamp(MOMENT),
    subject: text().notNull().default(""),
    /** Why the last try failed. */
    reason: text().notNull().default(""),
  },
  (table) => [
    index("mail_failed_index")
      .on(table.projectId)
      .where(sql`${table.state} = 'failed'`),
  ],
);
export type Mail = typeof mail.$inferSelect;

export const notice = pgTable(
  "notice",
  {
    ...syncedColumns,
    historyEntryId: uuid().notNull(),
    memberId: uuid().notNull(),
    mailId: uuid().notNull(),
    state: text().$type<NoticeState>().notNull(),
  },
  (table) => [
    pullIndex("notice", table),
    index().on(table.rootId, table.projectId),
    index().on(table.mailId, table.projectId),
  ],
);
