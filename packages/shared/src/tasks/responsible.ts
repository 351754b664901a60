import type { Member, Task } from "../entities";

type Assignment = Pick<Task, "responsibleCompanyId" | "responsibleMemberId">;

/** Those of the responsible company who can act on its tasks. */
export function workersOn(
  { responsibleCompanyId }: Pick<Assignment, "responsibleCompanyId">,
  members: Member[],
): Member[] {
  return members.filter(
    ({ active, role, companyId }) =>
      active && role !== "viewer" && companyId === responsibleCompanyId,
  );
}

/** The company answers for a person who has left it, been deactivated or become a viewer. */
export function responsiblePerson(task: Assignment, members: Member[]): Member | undefined {
  return workersOn(task, members).find(({ id }) => id === task.responsibleMemberId);
}
