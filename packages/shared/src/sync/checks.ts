import { canSee, grantFor, type Access, type Grant, type RootRow } from "../access";
import { Refusal, type PushItem } from "../api";
import { entityRow, type EntityName, type EntityRow, type Rows } from "../entities";
import { t } from "../texts";
import { notFound, type Ledger } from "./ledger";
import { entityRules } from "./rules";
import { invalid, type Reference } from "./rules/entityRule";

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

export async function checkWritable(
  ledger: Ledger,
  item: Change,
  root: RootRow | null,
): Promise<void> {
  const project = await ledger.need("project", ledger.projectId);
  const isAboutArchiving =
    item.entity === "project" && Object.keys(item.payload).join() === "archived";
  if (project.archived && !isAboutArchiving) throw new Refusal("readOnly", t("rules.archived"));
  if (root?.entity === "dailyLog" && root.row.status === "submitted") {
    throw new Refusal("readOnly", t("rules.dailyLog.submitted"));
  }
}

/** Whether the row may be stored as it now is. A new row has no `before`. */
export async function checkRow<E extends EntityName>(
  ledger: Ledger,
  entity: E,
  row: Rows[E],
  before: Rows[E] | undefined,
): Promise<void> {
  const rule = entityRules[entity];
  // What a row named before stays valid, unless that was deleted while the row itself was.
  const isRestored = before?.deleted === true && !row.deleted;
  const earlier = before && !isRestored ? rule.references?.(before) : undefined;
  const alreadyNamed = new Set(earlier?.map(String));
  for (const reference of rule.references?.(row) ?? []) {
    if (!alreadyNamed.has(String(reference))) await checkReference(ledger, reference);
  }
  await rule.check?.(row, before, ledger);
}

async function checkReference(ledger: Ledger, [entity, id]: Reference): Promise<void> {
  if (id === null) return;
  const named = entityRow(entity, await ledger.need(entity, id));
  if (!named.row.deleted) return;
  if (named.entity === "area") throw invalid(t("rules.deletedArea", { name: named.row.name }));
  if (named.entity === "company")
    throw invalid(t("rules.deletedCompany", { name: named.row.name }));
}
