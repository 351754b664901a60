import { accessOn, canSee, isActiveOn } from "../access";
import type { CalendarDay } from "../dates";
import type { Member, Substitution, Task } from "../entities";
import { isHandedOver, type TaskChange } from "../sync";
import { responsiblePerson, workersOn } from "../tasks";

/** The task is theirs, it is their company's and names no person, or they recorded it. */
export type MailReason = "responsible" | "company" | "creator";

export interface Recipient {
  member: Member;
  reason: MailReason;
  /** Set when the reason is that of a member whom this one stands in for. */
  standsInForId: string | null;
}

export interface Audience {
  /** At least the task's creator, its company's members, and both sides of each substitution. */
  members: Member[];
  substitutions: Substitution[];
  today: CalendarDay;
}

/**
 * Whether a change is of a kind that is mailed: a move, or a task that is not a draft
 * handed over.
 */
export function isMailed({ before, after }: TaskChange): boolean {
  if (after.deleted || after.status === "draft") return false;
  return before.status !== after.status || isHandedOver(before, after);
}

/**
 * Who is mailed about a change, each person once. `task` is the task after the whole push, so a
 * company that lost it later in that push hears nothing.
 */
export function recipientsOf(change: TaskChange, task: Task, audience: Audience): Recipient[] {
  if (!isMailed(change) || task.deleted) return [];

  const activeMembers = audience.members.filter((member) => member.active);
  const concerned = peopleConcerned(change, task, activeMembers);
  const substitutes = concerned.flatMap((absent) => substitutesOf(absent, audience));

  const byMember = new Map<string, Recipient>();
  for (const recipient of [...concerned, ...substitutes]) {
    if (!byMember.has(recipient.member.id)) byMember.set(recipient.member.id, recipient);
  }
  return [...byMember.values()]
    .filter(({ member }) => member.mailOwnChanges || member.id !== change.entry.actorId)
    .filter(({ member }) => seesTask(member, task, audience));
}

function peopleConcerned(
  { before, after }: TaskChange,
  task: Task,
  members: Member[],
): Recipient[] {
  const responsible = responsibleParty(task, members);
  const isMove = before.status !== after.status;
  if (!isMove) return isHandedOver(after, task) ? [] : responsible;

  const creator = members.filter((member) => member.id === task.createdBy);
  return [...responsible, ...because("creator", creator)];
}

/** A viewer whom the task names hears of it too, but it is the company that has to act. */
function responsibleParty(task: Task, members: Member[]): Recipient[] {
  const named = members.filter(
    ({ id, companyId }) =>
      id === task.responsibleMemberId && companyId === task.responsibleCompanyId,
  );
  const company = responsiblePerson(task, members) ? [] : workersOn(task, members);
  return [...because("responsible", named), ...because("company", company)];
}

function because(reason: MailReason, members: Member[]): Recipient[] {
  return members.map((member) => ({ member, reason, standsInForId: null }));
}

function substitutesOf(
  absent: Recipient,
  { members, substitutions, today }: Audience,
): Recipient[] {
  return substitutions
    .filter((substitution) => substitution.memberId === absent.member.id)
    .filter((substitution) => isActiveOn(substitution, today))
    .flatMap((substitution) => members.filter(({ id }) => id === substitution.substituteMemberId))
    .map((member) => ({ member, reason: absent.reason, standsInForId: absent.member.id }));
}

function seesTask(
  member: Member,
  task: Task,
  { members, substitutions, today }: Audience,
): boolean {
  return canSee(accessOn(today, { member, members, substitutions }), { entity: "task", row: task });
}
