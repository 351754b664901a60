import { LIMITS, type PushItem, type PushResult } from "@plumbmark/shared";
import { and, eq, sql } from "drizzle-orm";
import { isIn, type Db } from "../db/database";
import { outbox } from "../db/schema";
import { ApiError, unreachable } from "../services/http";
import type { SyncContext } from "./context";
import { replayWaiting, revertRows } from "./replay";
import { storeServerRows } from "./serverRows";

// Far under the server's limit, so that a batch gets through a weak signal within its deadline.
const BATCH_BYTES = 400_000;

interface Answered {
  item: PushItem;
  result: PushResult;
}

/** Sends a project's outbox, oldest first, until no item is waiting. False if none was. */
export async function pushWaiting(context: SyncContext, projectId: string): Promise<boolean> {
  const { database } = context;
  let batch = await nextBatch(database.db, projectId);
  const hasItems = batch.length > 0;
  while (batch.length > 0) {
    const answered = await send(context, projectId, batch);
    await database.write("rows", (tx) => storeResults(tx, projectId, answered));
    batch = await nextBatch(database.db, projectId);
  }
  return hasItems;
}

async function nextBatch(db: Db, projectId: string): Promise<PushItem[]> {
  const { position, id, entity, entityId, op, payload, editedAt } = outbox;
  const waiting = await db
    .select({ position, bytes: sql<number>`octet_length(${payload})` })
    .from(outbox)
    .where(and(eq(outbox.state, "waiting"), eq(outbox.projectId, projectId)))
    .orderBy(position)
    .limit(LIMITS.pushItems);
  if (waiting.length === 0) return [];

  return db
    .select({ id, entity, entityId, op, payload, editedAt })
    .from(outbox)
    .where(isIn(position, positionsThatFit(waiting)))
    .orderBy(position);
}

/** The first item always fits: one that is larger than a batch travels alone. */
function positionsThatFit(waiting: { position: number; bytes: number }[]): number[] {
  const positions: number[] = [];
  let total = 0;
  for (const { position, bytes } of waiting) {
    total += bytes;
    if (total > BATCH_BYTES && positions.length > 0) break;
    positions.push(position);
  }
  return positions;
}

async function send(
  { api, database }: SyncContext,
  projectId: string,
  items: PushItem[],
): Promise<Answered[]> {
  try {
    const { results } = await api.push(projectId, items);
    return items.map((item, index) => {
      const result = results[index];
      if (result?.id !== item.id) throw unreachable();
      return { item, result };
    });
  } catch (error) {
    if (error instanceof ApiError && error.kind === "refused") {
      const { message } = error;
      return items.map((item) => ({ item, result: { id: item.id, outcome: "refused", message } }));
    }
    const ids = items.map((item) => item.id);
    await database.db
      .update(outbox)
      .set({ attempts: sql`${outbox.attempts} + 1` })
      .where(isIn(outbox.id, ids));
    throw error;
  }
}

async function storeResults(tx: Db, projectId: string, answered: Answered[]): Promise<void> {
  const acceptedIds: string[] = [];
  for (const { id, outcome, message } of answered.map(({ result }) => result)) {
    if (outcome === "accepted") acceptedIds.push(id);
    else await tx.update(outbox).set({ state: outcome, message }).where(eq(outbox.id, id));
  }
  await tx.delete(outbox).where(isIn(outbox.id, acceptedIds));

  const withoutRow = answered.filter(({ result }) => !result.row);
  await revertRows(
    tx,
    withoutRow.map(({ item }) => item.entityId),
  );
  for (const entity of new Set(answered.map(({ item }) => item.entity))) {
    const ofEntity = answered.filter(({ item }) => item.entity === entity);
    await storeServerRows(
      tx,
      projectId,
      entity,
      ofEntity.flatMap(({ result }) => result.row ?? []),
    );
  }
  await replayWaiting(tx);
}
