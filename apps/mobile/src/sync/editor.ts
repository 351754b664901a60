import {
  entityRow,
  findAccess,
  findRoot,
  judgeItem,
  LIMITS,
  openLedger,
  Refusal,
  replayItem,
  t,
  updatePayload,
} from "@plumbmark/shared";
import type { EntityName, Fields, FileEntity, Ledger, Op, PushItem, Rows } from "@plumbmark/shared";
import type { Db } from "../db/database";
import { findOwnMember } from "../db/members";
import { getPull, reckonServerTime } from "../db/pulls";
import { rowSource } from "../db/rows";
import { outbox, uploads } from "../db/schema";
import type { CoreDevice } from "../device";
import { rowLabel } from "../services/rowLabel";
import { showEdited } from "./replay";

// An item must fit in a push of its own, with the fields around it.
const MAX_ITEM_BYTES = LIMITS.pushBytes - 1_000;

type Movable = "task" | "checklist" | "dailyLog";

/**
 * The only way to change a synced row. Each call shows its change and queues it, or throws the
 * Refusal that the server would answer with.
 */
export interface Editor {
  /** The transaction, for what must be read or stored together with the edits. */
  tx: Db;
  create<E extends EntityName>(entity: E, fields: Fields[E], id?: string): Promise<Rows[E]>;
  /** `opened` is the row as the person saw it. Only what differs from it is sent. */
  update<E extends EntityName>(
    entity: E,
    opened: Rows[E],
    changes: Partial<Rows[E]>,
  ): Promise<Rows[E]>;
  move<E extends Movable>(
    entity: E,
    seen: Rows[E],
    to: Rows[E]["status"],
    note?: string,
  ): Promise<Rows[E]>;
  remove(entity: EntityName, id: string): Promise<unknown>;
  restore(entity: EntityName, id: string): Promise<unknown>;
  /** Queues a file under the documents folder, to be sent once the server has its row. */
  attachFile(entity: FileEntity, id: string, path: string): Promise<void>;
}

export async function openEditor(
  tx: Db,
  device: CoreDevice,
  userId: string,
  projectId: string,
): Promise<Editor> {
  const member = await findOwnMember(tx, projectId, userId);
  if (!member) throw new Refusal("forbidden", t("rules.deactivated"));
  const now = device.clock.now();
  const ledger = openLedger(projectId, rowSource(tx, projectId));
  const access = await findAccess(
    ledger,
    member.id,
    reckonServerTime(await getPull(tx, projectId), now),
  );

  async function queue<E extends EntityName>(
    entity: E,
    entityId: string,
    op: Op,
    payload: PushItem["payload"],
  ): Promise<Rows[E]> {
    const item: PushItem = {
      id: device.newId(),
      entity,
      entityId,
      op,
      payload,
      editedAt: now.toISOString(),
    };
    checkSize(item);
    const { changed } = await judgeItem(ledger, access, item);
    const createdRow = op === "create" ? changed?.row : undefined;
    const row = createdRow ?? replayItem(await ledger.need(item.entity, entityId), item);
    const edited = entityRow(item.entity, row);
    ledger.write(edited);
    await showEdited(tx, edited);
    await tx
      .insert(outbox)
      .values({ ...item, ...(await subjectOf(ledger, entity, entityId)), projectId, createdRow });
    return ledger.need(entity, entityId);
  }

  return {
    tx,
    create: (entity, fields, id = device.newId()) => queue(entity, id, "create", fields),
    update(entity, opened, changes) {
      const payload = updatePayload(opened, changes);
      const isUnchanged = Object.keys(payload).length === 0;
      return isUnchanged
        ? ledger.need(entity, opened.id)
        : queue(entity, opened.id, "update", payload);
    },
    move(entity, seen, to, note) {
      const moveCount = "moveCount" in seen ? seen.moveCount : undefined;
      return queue(entity, seen.id, "statusChange", { from: seen.status, to, moveCount, note });
    },
    remove: (entity, id) => queue(entity, id, "delete", {}),
    restore: (entity, id) => queue(entity, id, "restore", {}),
    async attachFile(entity, entityId, path) {
      const { label } = await subjectOf(ledger, entity, entityId);
      await tx.insert(uploads).values({ projectId, entity, entityId, path, label });
    },
  };
}

function checkSize(item: PushItem): void {
  const { length } = new TextEncoder().encode(JSON.stringify(item));
  if (length > MAX_ITEM_BYTES) throw new Refusal("tooLarge", t("rules.tooLarge"));
}

async function subjectOf(
  ledger: Ledger,
  entity: EntityName,
  id: string,
): Promise<{ subjectId: string; label: string }> {
  const edited = entityRow(entity, await ledger.need(entity, id));
  const subject = (await findRoot(ledger, edited)) ?? edited;
  return { subjectId: subject.row.id, label: rowLabel(subject) };
}
