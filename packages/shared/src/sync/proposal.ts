import { movePayloadSchema, parseOrRefuse, Refusal, type MovePayload, type PushItem } from "../api";
import { entitySchemas, type Diff, type EntityName, type Rows } from "../entities";
import { t } from "../texts";
import type { Ledger } from "./ledger";
import { mergeEdit } from "./merge";
import type { Values } from "./mergeUnits";
import { checkMerged, checkSettable, readEdit } from "./payloads";
import { entityRules } from "./rules";
import { withStoredFindings } from "./rules/checklist";
import { withAccessCounted } from "./rules/people";

type AnyRow = Rows[EntityName];

/** What an item would make of its row, and what history would say about it. */
export interface Proposal {
  row: AnyRow;
  diff: Diff;
  note?: string;
}

/** The row that a create describes, with the server's fields filled in. */
export async function newRow<E extends EntityName>(
  ledger: Ledger,
  item: PushItem & { entity: E },
  authorId: string,
): Promise<Rows[E]> {
  const entity: E = item.entity;
  const rule = entityRules[entity];
  checkSettable(entity, item.payload);
  const row = parseOrRefuse(entitySchemas[entity].row, {
    ...item.payload,
    ...rule.initial?.(item.payload, authorId),
    id: item.entityId,
    projectId: ledger.projectId,
    createdBy: authorId,
    createdAt: item.editedAt,
    updatedAt: item.editedAt,
  });
  return { ...row, ...(await rule.root?.(row, ledger)) };
}

export function proposeChange(row: AnyRow, item: PushItem): Proposal {
  if (item.op === "update") return proposeUpdate(row, item);
  if (item.op === "statusChange") return proposeMove(row, item);

  const deleted = item.op === "delete";
  if (row.deleted === deleted) return { row, diff: {} };
  return {
    row: edited(row, item, { deleted }),
    diff: { deleted: { from: row.deleted, to: deleted } },
  };
}

function edited(row: AnyRow, item: PushItem, values: Values): AnyRow {
  return { ...row, ...values, updatedAt: laterOf(row.updatedAt, item.editedAt) };
}

export function laterOf(a: string, b: string): string {
  return a > b ? a : b;
}

function proposeUpdate(row: AnyRow, item: PushItem): Proposal {
  const sent = readEdit(item.entity, item.payload);
  const edit = "answers" in row ? withStoredFindings(row, sent) : sent;
  const { values, editTimes, diff } = mergeEdit(row, edit, item.editedAt);
  checkMerged(item.entity, values);
  const merged = "accessChanges" in row ? withAccessCounted(row, values) : values;
  return { row: edited(row, item, { ...merged, editTimes }), diff };
}

export function readMove({ entity, payload }: PushItem): MovePayload {
  const move = parseOrRefuse(movePayloadSchema, payload);
  const moves = new Map(Object.entries(entityRules[entity].moves ?? {}));
  const lacksMoveCount = entity === "task" && move.moveCount === undefined;
  if (lacksMoveCount || !moves.get(move.from)?.includes(move.to)) {
    throw new Refusal("invalid", t("rules.noSuchMove"));
  }
  return move;
}

function proposeMove(row: AnyRow, item: PushItem): Proposal {
  const move = readMove(item);
  const note = move.note ?? "";
  const change = { from: "status" in row ? row.status : null, to: move.to };
  if (change.from === move.to) return { row, diff: note ? { status: change } : {}, note };

  const hasMovedSince = "moveCount" in row && row.moveCount !== move.moveCount;
  if (change.from !== move.from || hasMovedSince) {
    return { row, diff: { status: { ...change, conflict: "lost" } }, note };
  }

  const editTimes = { ...row.editTimes, status: item.editedAt };
  return {
    row: edited(row, item, { ...movedFields(row, move), editTimes }),
    diff: { status: change },
    note,
  };
}

export function movedFields(row: AnyRow, { to, moveCount = 0 }: MovePayload): Values {
  return "moveCount" in row ? { status: to, moveCount: moveCount + 1 } : { status: to };
}
