import { replayItem, taskFields, taskSchema, updatePayload, type Task } from "@plumbmark/shared";
import { and, eq } from "drizzle-orm";
import { isIn, type Db } from "../db/database";
import { listItemsAbout } from "../db/outbox";
import { getRow } from "../db/rows";
import { outbox, uploads, type OutboxItem } from "../db/schema";
import type { SyncContext } from "./context";
import { replayWaiting, revertRows } from "./replay";

// A subject's refused items always go together: a task with its opening, its photos and comments.

function setsTaskFields(item: OutboxItem): boolean {
  return item.entity === "task" && (item.op === "create" || item.op === "update");
}

/** The task as the person meant it, if its fields were refused: what they correct. */
export async function findRefusedTask(db: Db, taskId: string): Promise<Task | null> {
  const items = (await listItemsAbout(db, taskId, "refused")).filter(setsTaskFields);
  const start = items[0]?.createdRow ?? (await getRow(db, "task", taskId));
  if (items.length === 0 || !start) return null;
  return taskSchema.parse(items.reduce(replayItem, start));
}

/** Queues a subject's refused items again, each with a new id in its old place. */
export async function resendRefused(
  { database, device }: SyncContext,
  subjectId: string,
  corrected?: Task,
): Promise<void> {
  await database.write("rows", async (tx) => {
    const refused = await takeOut(tx, subjectId, "refused");
    const editedAt = device.clock.now().toISOString();
    const items = corrected ? await withCorrection(tx, refused, corrected, editedAt) : refused;
    for (const item of items) {
      await tx
        .insert(outbox)
        .values({ ...item, id: device.newId(), state: "waiting", message: null, attempts: 0 });
    }
    await revertRows(
      tx,
      items.map((item) => item.entityId),
    );
    await replayWaiting(tx);
  });
}

/** Folds the items that set the task's fields into one, which sets the corrected ones. */
async function withCorrection(
  tx: Db,
  items: OutboxItem[],
  corrected: Task,
  editedAt: string,
): Promise<OutboxItem[]> {
  const first = items.find(setsTaskFields);
  const others = items.filter((item) => !setsTaskFields(item));
  const fields = taskFields.parse(corrected);
  if (first?.op === "create")
    return [{ ...first, payload: fields, createdRow: corrected }, ...others];

  const current = await getRow(tx, "task", corrected.id);
  if (!first || !current) return items;
  return [{ ...first, payload: updatePayload(current, fields), editedAt }, ...others];
}

export async function discardRefused(
  { database, device }: SyncContext,
  subjectId: string,
): Promise<void> {
  const orphanedFiles = await database.write("rows", async (tx) => {
    const creates = (await takeOut(tx, subjectId, "refused")).filter(({ op }) => op === "create");
    const ids = creates.map((item) => item.entityId);
    return tx.delete(uploads).where(isIn(uploads.entityId, ids)).returning();
  });
  for (const { path } of orphanedFiles) await device.files.remove(device.files.uriOf(path));
}

/** The person has read that someone else's later change stands. */
export async function dismissSuperseded(
  { database }: SyncContext,
  subjectId: string,
): Promise<void> {
  await database.write("rows", (tx) => takeOut(tx, subjectId, "superseded"));
}

async function takeOut(
  tx: Db,
  subjectId: string,
  state: OutboxItem["state"],
): Promise<OutboxItem[]> {
  const items = await listItemsAbout(tx, subjectId, state);
  await tx.delete(outbox).where(and(eq(outbox.subjectId, subjectId), eq(outbox.state, state)));
  return items;
}
