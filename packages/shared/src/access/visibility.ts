import { ROOT_ENTITIES, type EntityRow, type RootEntity } from "../entities";
import type { Access, Grant } from "./access";

export type RootRow = EntityRow<RootEntity>;

export function isRoot(subject: EntityRow): subject is RootRow {
  return ROOT_ENTITIES.some((entity) => entity === subject.entity);
}

export function isDraft(root: RootRow): boolean {
  return (root.entity === "task" || root.entity === "dailyLog") && root.row.status === "draft";
}

export function grantSees(grant: Grant, access: Access, root: RootRow | null): boolean {
  if (root === null) return true;
  const isContractor = grant.role === "contractor";
  if (isDraft(root)) return root.row.createdBy === access.memberId && !isContractor;
  if (!isContractor) return true;
  return root.entity === "task" && root.row.responsibleCompanyId === grant.companyId;
}

/**
 * Whether a person sees a task, checklist, log or walk, and with it all that hangs on it.
 * Rows with no root, such as areas and drawings, are for every active member.
 */
export function canSee(access: Access, root: RootRow | null): boolean {
  return access.grants.some((grant) => grantSees(grant, access, root));
}
