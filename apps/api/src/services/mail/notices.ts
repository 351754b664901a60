import { tables, type Connection, type Mail } from "@plumbmark/db";
import type { Notice, NoticeState } from "@plumbmark/shared";
import { eq } from "drizzle-orm";
import type { LockedProject } from "../projects/transactions";

export async function findMail(connection: Connection, mailId: string): Promise<Mail | undefined> {
  const [mail] = await connection.select().from(tables.mail).where(eq(tables.mail.id, mailId));
  return mail;
}

/** Makes a mail's notices, which the phones show in each task's history, say how far it has got. */
export async function updateNotices(project: LockedProject, mailId: string): Promise<void> {
  const mail = await findMail(project.tx, mailId);
  if (!mail) return;

  const mailState = mail.state === "dropped" ? "failed" : mail.state;
  const toldOf = new Set(mail.changes.map((change) => change.historyEntryId));
  const stateOf = (notice: Notice): NoticeState =>
    toldOf.has(notice.historyEntryId) ? mailState : "failed";

  const notices = await project.source.find("notice", "mailId", [mailId]);
  const updatedAt = project.now.toISOString();
  await project.save(
    notices
      .filter((notice) => notice.state !== stateOf(notice))
      .map((notice) => ({
        entity: "notice",
        row: { ...notice, state: stateOf(notice), updatedAt },
      })),
  );
}
