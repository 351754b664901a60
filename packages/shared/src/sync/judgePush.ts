import type { Access } from "../access";
import { parseOrRefuse, pushItemSchema, Refusal } from "../api";
import type { PushItem, PushRequest, PushResult, Receipt } from "../api";
import { entityRow } from "../entities";
import type { EntityName, EntityRow, HistoryEntry, Task } from "../entities";
import { id as idSchema } from "../entities/fields";
import { correctEditTime } from "./editTime";
import { alreadyExists, judgeItem } from "./judgeItem";
import { openLedger, type Ledger, type RowSource } from "./ledger";
import { findAccess, findVisible } from "./lookups";
import { changesReaders, rowsHangingOn } from "./stamping";

export interface PushSource extends RowSource {
  /** The sender's receipts for these item ids. */
  receipts(itemIds: string[]): Promise<Receipt[]>;
  idsInOtherProjects(entity: EntityName, ids: string[]): Promise<string[]>;
}

export interface PushContext {
  memberId: string;
  now: Date;
  lastTaskNumber: number;
  newId: () => string;
}

/** A change to a task that was already there: what mail is worked out from. */
export interface TaskChange {
  before: Task;
  after: Task;
  entry: HistoryEntry;
}

/** All that one push comes to. The caller stores it in one transaction, under the project's lock. */
export interface JudgedPush {
  /** To stamp and store, in this order. */
  writes: EntityRow[];
  newReceipts: Receipt[];
  lastTaskNumber: number;
  taskChanges: TaskChange[];
  /** The answer, given the writes as they were stamped. */
  results(stamped: EntityRow[]): Promise<PushResult[]>;
}

interface Batch extends PushContext {
  ledger: Ledger;
  access: Access;
  sentAt: string;
  takenIds: Set<string>;
  taskChanges: TaskChange[];
  rootsWithNewReaders: Set<string>;
}

const ENTITIES_THAT_SHAPE_ACCESS: EntityName[] = ["project", "member", "substitution"];

/** Decides a push's items in order. One refusal never stops the others. */
export async function judgePush(
  source: PushSource,
  request: PushRequest,
  context: PushContext,
): Promise<JudgedPush> {
  const ledger = openLedger(request.projectId, source);
  const items = request.items.map((sent) => pushItemSchema.safeParse(sent).data);
  const readable = items.filter((item) => item !== undefined);
  await preloadRows(ledger, readable);
  const batch: Batch = {
    ...context,
    ledger,
    access: await findAccess(ledger, context.memberId, context.now),
    sentAt: request.sentAt,
    takenIds: await findTakenIds(source, readable),
    taskChanges: [],
    rootsWithNewReaders: new Set(),
  };

  const earlier = await source.receipts(request.items.map((item) => item.id));
  const receiptsById = new Map(earlier.map((receipt) => [receipt.id, receipt]));
  const receipts: Receipt[] = [];
  for (const [index, sent] of request.items.entries()) {
    const receipt = receiptsById.get(sent.id) ?? (await decide(batch, sent, items[index]));
    receiptsById.set(sent.id, receipt);
    receipts.push(receipt);
  }

  return {
    writes: await withRowsForNewReaders(source, batch),
    newReceipts: [...receiptsById.values()].slice(earlier.length),
    lastTaskNumber: batch.lastTaskNumber,
    taskChanges: batch.taskChanges,
    async results(stamped) {
      stamped.forEach(ledger.remember);
      const results: PushResult[] = [];
      for (const [index, receipt] of receipts.entries()) {
        const item = items[index];
        const row = item && (await findVisible(ledger, batch.access, item.entity, item.entityId));
        results.push({ ...receipt, row });
      }
      return results;
    },
  };
}

async function preloadRows(ledger: Ledger, items: PushItem[]): Promise<void> {
  const parentIds = items.flatMap(({ payload }) => payload.taskId ?? payload.parentId ?? []);
  const taskIds = parentIds.flatMap((parentId) => idSchema.safeParse(parentId).data ?? []);
  await ledger.preload("task", [...idsOf("task", items), ...taskIds]);
  for (const entity of new Set(items.map((item) => item.entity))) {
    await ledger.preload(entity, idsOf(entity, items));
  }
}

async function findTakenIds(source: PushSource, items: PushItem[]): Promise<Set<string>> {
  const creates = items.filter((item) => item.op === "create");
  const taken: string[] = [];
  for (const entity of new Set(creates.map((item) => item.entity))) {
    taken.push(...(await source.idsInOtherProjects(entity, idsOf(entity, creates))));
  }
  return new Set(taken);
}

function idsOf(entity: EntityName, items: PushItem[]): string[] {
  return items.filter((item) => item.entity === entity).map((item) => item.entityId);
}

async function decide(
  batch: Batch,
  sent: { id: string },
  read: PushItem | undefined,
): Promise<Receipt> {
  try {
    const item = read ?? parseOrRefuse(pushItemSchema, sent);
    if (item.op === "create" && batch.takenIds.has(item.entityId)) throw alreadyExists(item);
    return await apply(batch, {
      ...item,
      editedAt: correctEditTime(item.editedAt, batch.sentAt, batch.now),
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { id: sent.id, outcome: "refused", code: error.code, message: error.message };
  }
}

async function apply(batch: Batch, item: PushItem): Promise<Receipt> {
  const { ledger } = batch;
  const stored = await ledger.get(item.entity, item.entityId);
  const before = stored && entityRow(item.entity, stored);
  const verdict = await judgeItem(ledger, batch.access, item);
  const receipt: Receipt = { id: item.id, outcome: verdict.outcome, message: verdict.message };
  const after = verdict.changed;
  const entry = verdict.entry && { id: batch.newId(), ...verdict.entry };

  if (after?.entity === "task" && after.row.number === null) {
    batch.lastTaskNumber += 1;
    after.row.number = batch.lastTaskNumber;
    receipt.number = batch.lastTaskNumber;
  }
  if (after) ledger.write(after);
  if (entry) ledger.write({ entity: "historyEntry", row: entry });

  if (before && after && changesReaders(before, after))
    batch.rootsWithNewReaders.add(item.entityId);
  if (before?.entity === "task" && after?.entity === "task" && entry) {
    batch.taskChanges.push({ before: before.row, after: after.row, entry });
  }
  if (ENTITIES_THAT_SHAPE_ACCESS.includes(item.entity)) {
    batch.access = await findAccess(ledger, batch.memberId, batch.now);
  }
  return receipt;
}

/** A new reader's cursor may be past a task's photos and history, so those are stamped again. */
async function withRowsForNewReaders(source: RowSource, batch: Batch): Promise<EntityRow[]> {
  const hanging = await rowsHangingOn(source, [...batch.rootsWithNewReaders]);
  const rows = [...hanging, ...batch.ledger.writes()];
  return [
    ...new Map(rows.map((subject) => [`${subject.entity}/${subject.row.id}`, subject])).values(),
  ];
}
