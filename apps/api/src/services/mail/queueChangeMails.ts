import { randomUUID } from "node:crypto";
import type { MailedChange } from "@plumbmark/db";
import { dayIn, isActiveOn, isMailed, recipientsOf } from "@plumbmark/shared";
import type { Audience, EntityRow, Member, Task, TaskChange } from "@plumbmark/shared";
import type { Dependencies } from "../../dependencies";
import { newServerRow } from "../projects/newRows";
import type { LockedProject } from "../projects/transactions";
import { queueMails, type NewMail } from "./queueMails";

/** More changes than this for one person in one push go as one list. */
const MAX_SINGLE_MAILS = 3;

type ChangeMail = NewMail & { memberId: string; changes: MailedChange[] };

/**
 * Queues the mail of a push whose rows have been saved, with a notice for each person
 * and change.
 */
export async function queueChangeMails(
  dependencies: Dependencies,
  project: LockedProject,
  taskChanges: TaskChange[],
): Promise<void> {
  const mailed = taskChanges.filter(isMailed);
  if (mailed.length === 0) return;

  const byRecipient = await changesByRecipient(project, mailed);
  const mails = [...byRecipient].flatMap(([member, changes]) => mailsTo(member, changes));
  await queueMails(dependencies, project.tx, mails);
  await project.save(mails.flatMap((mail) => noticesOf(project, mail)));
}

async function changesByRecipient(
  project: LockedProject,
  changes: TaskChange[],
): Promise<Map<Member, MailedChange[]>> {
  const latest = ({ after }: TaskChange): Promise<Task> => project.ledger.need("task", after.id);
  const audience = await findAudience(project, await Promise.all(changes.map(latest)));

  const byRecipient = new Map<Member, MailedChange[]>();
  for (const change of changes) {
    for (const { member, ...why } of recipientsOf(change, await latest(change), audience)) {
      const theirs = byRecipient.get(member) ?? [];
      theirs.push({ historyEntryId: change.entry.id, taskId: change.after.id, ...why });
      byRecipient.set(member, theirs);
    }
  }
  return byRecipient;
}

/** Reads only the members that these tasks can concern, since a project may have thousands. */
async function findAudience(
  { projectId, source, ledger, now }: LockedProject,
  tasks: Task[],
): Promise<Audience> {
  const { timeZone } = await ledger.need("project", projectId);
  const today = dayIn(timeZone, now);
  const allSubstitutions = await source.find("substitution", "projectId", [projectId]);
  const substitutions = allSubstitutions.filter((substitution) => isActiveOn(substitution, today));

  const companyIds = new Set(tasks.flatMap((task) => task.responsibleCompanyId ?? []));
  const otherIds = new Set([
    ...tasks.flatMap((task) => task.createdBy ?? []),
    ...substitutions.flatMap(({ memberId, substituteMemberId }) => [memberId, substituteMemberId]),
  ]);
  const staff = await source.find("member", "companyId", [...companyIds]);
  const others = await source.find("member", "id", [...otherIds]);
  const members = [...staff, ...others.filter((member) => !companyIds.has(member.companyId))];
  return { members, substitutions, today };
}

function mailsTo({ id: memberId, projectId, email }: Member, theirs: MailedChange[]): ChangeMail[] {
  const perMail = theirs.length > MAX_SINGLE_MAILS ? [theirs] : theirs.map((change) => [change]);
  return perMail.map((changes) => ({
    id: randomUUID(),
    kind: "changes",
    to: email,
    projectId,
    memberId,
    changes,
  }));
}

function noticesOf(
  project: LockedProject,
  { id: mailId, memberId, changes }: ChangeMail,
): EntityRow[] {
  return changes.map(({ historyEntryId, taskId }) => ({
    entity: "notice",
    row: {
      ...newServerRow(project),
      rootEntity: "task",
      rootId: taskId,
      historyEntryId,
      memberId,
      mailId,
      state: "waiting",
    },
  }));
}
