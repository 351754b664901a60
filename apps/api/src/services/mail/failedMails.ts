import { tables } from "@plumbmark/db";
import { Refusal, t, type FailedMail } from "@plumbmark/shared";
import { and, desc, eq, isNull, or } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { resendInvitation } from "../projects/inviteMembers";
import { needAdmin, type Caller } from "../projects/membership";
import { readProject, writeProject } from "../projects/transactions";
import { findMail, updateNotices } from "./notices";

const { invitation, mail } = tables;

/** The latest first. An invitation's mail is listed only while the invitation is open. */
export function listFailedMails(
  dependencies: Dependencies,
  { userId, projectId }: Caller,
): Promise<FailedMail[]> {
  return readProject(dependencies, projectId, async (project) => {
    await needAdmin(project, userId);
    const { id, to, subject, reason, queuedAt, triedAt } = mail;
    const isStillWanted = or(isNull(invitation.id), eq(invitation.state, "open"));
    const failed = await project.tx
      .select({ id, to, subject, reason, queuedAt, triedAt })
      .from(mail)
      .leftJoin(invitation, eq(invitation.id, mail.invitationId))
      .where(and(eq(mail.projectId, projectId), eq(mail.state, "failed"), isStillWanted))
      .orderBy(desc(mail.triedAt));
    return failed.map(({ queuedAt, triedAt, ...row }) => ({
      ...row,
      failedAt: (triedAt ?? queuedAt).toISOString(),
    }));
  });
}

export async function resendFailedMail(
  dependencies: Dependencies,
  caller: Caller,
  mailId: string,
): Promise<void> {
  const failed = await findMail(dependencies.db, mailId);
  // The token of a failed invitation mail is gone, so the invitation needs a new link.
  if (failed?.state === "failed" && failed.invitationId !== null) {
    await resendInvitation(dependencies, caller, failed.invitationId);
    return;
  }

  await writeProject(dependencies, caller.projectId, async (project) => {
    await needAdmin(project, caller.userId);
    const { rowCount } = await project.tx
      .update(mail)
      .set({ state: "waiting", failures: 0, queuedAt: project.now })
      .where(
        and(eq(mail.id, mailId), eq(mail.projectId, caller.projectId), eq(mail.state, "failed")),
      );
    if (rowCount === 0) throw new Refusal("notFound", t("server.mailNotFailed"));

    await dependencies.jobs.add(project.tx, "mail", [mailId]);
    await updateNotices(project, mailId);
  });
}
