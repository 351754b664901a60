import type { Access, Grant, RootRow } from "../access";
import { Refusal, type PushItem } from "../api";
import { entityRow, type EntityRow, type HistoryEntry } from "../entities";
import { t } from "../texts";
import { checkRights, checkRow, checkWritable } from "./checks";
import { notFound, type Ledger } from "./ledger";
import { findRoot } from "./lookups";
import { laterOf, newRow, proposeChange, type Proposal } from "./proposal";
import { entityRules } from "./rules";
import { supersededMessage } from "./superseded";

export interface Verdict {
  outcome: "accepted" | "superseded";
  /** Why it was superseded. */
  message?: string;
  /** The row to store. Null when the item leaves it as it is. */
  changed: EntityRow | null;
  /** What history says of the item, if it changed or lost anything. */
  entry: Omit<HistoryEntry, "id"> | null;
}

/**
 * Decides one item: rights first, then the merge, then the merged row. Throws a Refusal, and
 * writes nothing. The phone asks before it queues an item, and the server when the item arrives.
 */
export async function judgeItem(ledger: Ledger, access: Access, sent: PushItem): Promise<Verdict> {
  const { entity, op } = sent;
  if (access.grants.length === 0) throw new Refusal("forbidden", t("rules.deactivated"));
  if (!entityRules[entity].ops.includes(op)) throw new Refusal("forbidden", t("rules.forbidden"));

  const before = await ledger.get(entity, sent.entityId);
  if (before && op === "create") throw alreadyExists(sent);
  if (!before && op !== "create") throw notFound(entity);

  const subject = entityRow(entity, before ?? (await newRow(ledger, sent, access.memberId)));
  const root = await findRoot(ledger, subject);
  const grant = checkRights(access, sent, subject, root);

  const item = { ...sent, editedAt: laterOf(sent.editedAt, earliestTime(subject, sent)) };
  const proposal = before ? proposeChange(before, item) : { row: subject.row, diff: {} };
  const isChanged = proposal.row !== before;
  const isHistory = op === "create" || Object.keys(proposal.diff).length > 0;
  if (isChanged || isHistory) await checkWritable(ledger, item, root);
  if (isChanged) await checkRow(ledger, access, entity, proposal.row, before);

  const message = supersededMessage(proposal.diff);
  return {
    outcome: message ? "superseded" : "accepted",
    message,
    changed: isChanged ? entityRow(entity, proposal.row) : null,
    entry: isHistory ? historyOf(item, proposal, root, access, grant) : null,
  };
}

export function alreadyExists({ entity }: PushItem): Refusal {
  return new Refusal("conflict", t("rules.alreadyExists", { entity: t(`words.entity.${entity}`) }));
}

/** Whatever a clock says, nothing precedes its row's creation, and no move the move before it. */
function earliestTime({ row }: EntityRow, item: PushItem): string {
  const followsLastMove = "moveCount" in row && row.moveCount === item.payload.moveCount;
  return (followsLastMove ? row.editTimes.status : undefined) ?? row.createdAt;
}

function historyOf(
  item: PushItem,
  { row, diff, note = "" }: Proposal,
  root: RootRow | null,
  access: Access,
  grant: Grant,
): Omit<HistoryEntry, "id"> {
  return {
    projectId: row.projectId,
    rootEntity: root?.entity ?? null,
    rootId: root?.row.id ?? null,
    createdBy: access.memberId,
    createdAt: item.editedAt,
    updatedAt: item.editedAt,
    deleted: false,
    changeNumber: 0,
    editTimes: {},
    entityType: item.entity,
    entityId: item.entityId,
    actorId: access.memberId,
    onBehalfOfId: grant.memberId === access.memberId ? null : grant.memberId,
    action: item.op,
    diffJson: JSON.stringify(diff),
    note,
    at: item.editedAt,
  };
}
