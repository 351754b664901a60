import { insertMany, tables, type Connection } from "@plumbmark/db";
import type { Dependencies } from "../../dependencies";

export type NewMail = Omit<typeof tables.mail.$inferInsert, "queuedAt">;

/**
 * Stores mails and their jobs in the caller's transaction. Nothing here waits for a
 * mail server.
 */
export async function queueMails(
  { jobs, clock }: Dependencies,
  tx: Connection,
  mails: NewMail[],
): Promise<void> {
  const queuedAt = clock();
  const rows = mails.map((mail) => ({ ...mail, queuedAt }));
  const ids = mails.map((mail) => mail.id);
  await insertMany(tx, tables.mail, rows);
  await jobs.add(tx, "mail", ids);
}
