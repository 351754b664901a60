import type { Moment } from "./moments";

// Who sees and who is mailed, stated a second time on purpose: the shared rules can't vouch for
// themselves.

/** The active members in whose name someone acts on a day: they, and those they stand in for. */
function actingAs({ members, substitutions }: Moment, day: string, memberId: string) {
  if (!members.get(memberId)?.active) return [];
  const absentIds = [...substitutions.values()]
    .filter(({ deleted, from, to }) => !deleted && from <= day && day <= to)
    .filter(({ substituteMemberId }) => substituteMemberId === memberId)
    .map((substitution) => substitution.memberId);
  return [...members.values()].filter(
    ({ id, active }) => active && [memberId, ...absentIds].includes(id),
  );
}

/** With no task, it is about the rows that hang on none. */
export function maySee(moment: Moment, day: string, memberId: string, taskId: string | null) {
  const people = actingAs(moment, day, memberId);
  if (taskId === null) return people.length > 0;

  const task = moment.tasks.get(taskId);
  if (!task) return false;
  const seesWholeSite = people.some(({ role }) => role !== "contractor");
  if (task.status === "draft") return seesWholeSite && task.createdBy === memberId;
  return seesWholeSite || people.some(({ companyId }) => companyId === task.responsibleCompanyId);
}

export function recipientIds(moment: Moment, day: string, taskId: string) {
  const task = moment.tasks.get(taskId);
  if (!task || task.deleted) return [];

  const members = [...moment.members.values()];
  const staff = members.filter(
    ({ active, companyId }) => active && companyId === task.responsibleCompanyId,
  );
  const named = staff.filter(({ id }) => id === task.responsibleMemberId);
  const responsible = named.length > 0 ? named : staff.filter(({ role }) => role !== "viewer");
  const concernedIds = [task.createdBy, ...responsible.map(({ id }) => id)];
  return [...moment.members.keys()]
    .filter((memberId) =>
      actingAs(moment, day, memberId).some(({ id }) => concernedIds.includes(id)),
    )
    .filter((memberId) => maySee(moment, day, memberId, taskId));
}

export function taskIdOf(row: { id: string; rootId: string | null }) {
  return "moveCount" in row ? row.id : row.rootId;
}
