import type { EntityRow, Member, Op, Substitution, Task, TaskStatus } from "../entities";
import { TASK_MOVES } from "../tasks";
import type { Access, Grant } from "./access";
import { grantSees, isDraft, type RootRow } from "./visibility";

/** Something that a person wants to do to a row. */
export interface Attempt {
  op: Op;
  subject: EntityRow;
  /** The subject itself if it is a root, else what it hangs on, if anything. */
  root: RootRow | null;
  /** The fields of an update. */
  fields?: string[];
  /** The new status of a move. */
  to?: string;
}

function supervises({ role }: Grant): boolean {
  return role === "admin" || role === "supervisor";
}

export function isAdmin(access: Access): boolean {
  return access.grants.some(({ role }) => role === "admin");
}

/** Whether a person may create and edit tasks, checklists, site walks and daily logs. */
export function canRecord(access: Access): boolean {
  return access.grants.some(supervises);
}

/** False for a contractor, who has no checklists, walks or logs, and only their company's tasks. */
export function seesWholeSite(access: Access): boolean {
  return access.grants.some(({ role }) => role !== "contractor");
}

export function can(access: Access, attempt: Attempt): boolean {
  return grantFor(access, attempt) !== undefined;
}

/** Whether a person may add comments and photos to a task. */
export function canComment(access: Access, task: Task): boolean {
  return access.grants.some(
    (grant) => grant.role !== "viewer" && grantSees(grant, access, { entity: "task", row: task }),
  );
}

/** The statuses that a person may move a task to. */
export function allowedMoves(access: Access, task: Task): TaskStatus[] {
  const root: RootRow = { entity: "task", row: task };
  return TASK_MOVES[task.status].filter((to) =>
    can(access, { op: "statusChange", subject: root, root, to }),
  );
}

/** The grant that allows an attempt: the person's own where that is enough. */
export function grantFor(access: Access, attempt: Attempt): Grant | undefined {
  return access.grants.find(
    (grant) => grantSees(grant, access, attempt.root) && allows(grant, access, attempt),
  );
}

function allows(grant: Grant, access: Access, attempt: Attempt): boolean {
  const { op, subject, root, fields = [] } = attempt;
  if (subject.entity === "member") return mayChangeMember(grant, access, subject.row, fields);
  if (subject.entity === "substitution") return mayChangeSubstitution(grant, access, subject.row);
  if (grant.role === "admin") return true;
  if (grant.role === "viewer" || root === null) return false;

  const isOwn = [access.memberId, grant.memberId].some((id) => id === subject.row.createdBy);
  const isEvidence = subject.entity === "photo" || subject.entity === "comment";
  switch (op) {
    case "create":
      return supervises(grant) || isEvidence;
    case "update":
      return supervises(grant) || (isEvidence && isOwn);
    case "statusChange":
      return supervises(grant) || attempt.to === "fixed";
    case "delete":
      return isOwn && (supervises(grant) || isEvidence);
    case "restore":
      return supervises(grant) && isDraft(root);
  }
}

function mayChangeMember(grant: Grant, access: Access, member: Member, fields: string[]): boolean {
  const isPreference = (field: string): boolean => field === "mailOwnChanges";
  if (member.id !== access.memberId) return grant.role === "admin" && !fields.some(isPreference);
  if (grant.memberId !== access.memberId) return false;
  return grant.role === "admin" || fields.every(isPreference);
}

function mayChangeSubstitution(grant: Grant, access: Access, substitution: Substitution): boolean {
  const isBorrowed = grant.memberId !== access.memberId;
  const isAboutOneself = [substitution.memberId, substitution.substituteMemberId].includes(
    access.memberId,
  );
  return grant.role === "admin" && !(isBorrowed && isAboutOneself);
}
