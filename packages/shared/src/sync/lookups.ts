import { accessOn, canSee, isRoot, type Access, type RootRow, type Standing } from "../access";
import { dayIn } from "../dates";
import { entityRow, type EntityName, type EntityRow, type Rows } from "../entities";
import type { Ledger } from "./ledger";

/** The task, checklist, log or walk that decides who sees a row. */
export async function findRoot(ledger: Ledger, subject: EntityRow): Promise<RootRow | null> {
  if (isRoot(subject)) return subject;
  const { rootEntity, rootId } = subject.row;
  if (rootEntity === null || rootId === null) return null;
  return entityRow(rootEntity, await ledger.need(rootEntity, rootId));
}

/** A row, unless it is missing or hidden: the two look alike. */
export async function findVisible<E extends EntityName>(
  ledger: Ledger,
  access: Access,
  entity: E,
  id: string,
): Promise<Rows[E] | undefined> {
  const row = await ledger.get(entity, id);
  if (!row) return undefined;
  const root = await findRoot(ledger, entityRow<EntityName>(entity, row));
  return canSee(access, root) ? row : undefined;
}

export async function findStanding(ledger: Ledger, memberId: string): Promise<Standing> {
  const member = await ledger.need("member", memberId);
  const substitutions = await ledger.where("substitution", "substituteMemberId", memberId);
  const absentIds = [...new Set(substitutions.map((substitution) => substitution.memberId))];
  await ledger.preload("member", absentIds);
  const members = await Promise.all(absentIds.map((id) => ledger.need("member", id)));
  return { member, substitutions, members };
}

/** What a member may do at a moment, going by the day that it is on site. */
export async function findAccess(ledger: Ledger, memberId: string, now: Date): Promise<Access> {
  const project = await ledger.need("project", ledger.projectId);
  return accessOn(dayIn(project.timeZone, now), await findStanding(ledger, memberId));
}
