import { canSee, grantFor, type Access, type Grant, type RootRow } from "../access";
import { Refusal, type PushItem } from "../api";
import type { EntityName, EntityRow, Rows } from "../entities";
import { t } from "../texts";
import { notFound, type Ledger } from "./ledger";
import { findVisible } from "./lookups";
import { entityRules } from "./rules";
import { finishedChecklist } from "./rules/checklist";
import { invalid, isFiled } from "./rules/entityRule";

type Change = Pick<PushItem, "entity" | "op" | "payload">;

/** The grant under which the sender may do this. */
export function checkRights(
  access: Access,
  item: Change,
  subject: EntityRow,
  root: RootRow | null,
): Grant {
  // Answers just as if the row, or the parent of a new one, didn't exist.
  const missing = item.op === "create" ? subject.row.rootEntity : item.entity;
  if (missing !== null && !canSee(access, root)) throw notFound(missing);

  const fields = Object.keys(item.payload);
  const to = typeof item.payload.to === "string" ? item.payload.to : undefined;
  const grant = grantFor(access, { op: item.op, subject, root, fields, to });
  if (!grant) throw new Refusal("forbidden", t("rules.forbidden"));
  return grant;
}

/** A submitted log or a finished checklist: what it records, its photos too, stays as it is. */
export function isLocked({ entity, row }: RootRow): boolean {
  if (entity === "dailyLog") return row.status === "submitted";
  return entity === "checklist" && row.status === "done";
}

export async function checkWritable(
  ledger: Ledger,
  item: Change,
  root: RootRow | null,
): Promise<void> {
  const project = await ledger.need("project", ledger.projectId);
  const isAboutArchiving =
    item.entity === "project" && Object.keys(item.payload).join() === "archived";
  if (project.archived && !isAboutArchiving) throw new Refusal("readOnly", t("rules.archived"));

  if (root === null || !isLocked(root)) return;
  // A draft that was deleted on one device and submitted on another must not be gone for good.
  const isRestoringLog = item.entity === "dailyLog" && item.op === "restore";
  if (root.entity === "dailyLog" && !isRestoringLog) {
    throw new Refusal("readOnly", t("rules.dailyLog.submitted"));
  }
  // A colleague's photo may arrive after the finish. The checklist's own rule guards its answers.
  const changesPhoto = item.entity === "photo" && item.op !== "create";
  if (root.entity === "checklist" && changesPhoto) throw finishedChecklist();
}

/** Whether the row may be stored as it now is. A new row has no `before`. */
export async function checkRow<E extends EntityName>(
  ledger: Ledger,
  access: Access,
  entity: E,
  row: Rows[E],
  before: Rows[E] | undefined,
): Promise<void> {
  const rule = entityRules[entity];
  // What a row named before stays valid, unless that went while the row was deleted or a draft.
  const namedBefore = new Set(before && rule.references?.(before).map(String));
  const isBeingFiled = before !== undefined && !isFiled(before) && isFiled(row);
  for (const reference of rule.references?.(row) ?? []) {
    const [named, id] = reference;
    if (id === null) continue;
    const isNew = !namedBefore.has(String(reference));
    if (isNew && !(await findVisible(ledger, access, named, id))) throw notFound(named);
    if ((isNew || isBeingFiled) && !rule.mayNameDeleted) await checkNotDeleted(ledger, named, id);
  }
  await rule.check?.(row, before, ledger);
}

/** Rows are filed under areas and companies, so nothing may be put in a deleted one. */
async function checkNotDeleted(ledger: Ledger, entity: EntityName, id: string): Promise<void> {
  if (entity !== "area" && entity !== "company") return;
  const { deleted, name } = await ledger.need(entity, id);
  if (!deleted) return;
  throw invalid(t(entity === "area" ? "rules.deletedArea" : "rules.deletedCompany", { name }));
}
