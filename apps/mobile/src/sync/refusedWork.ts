import { parseOrRefuse, taskFields, taskSchema, updatePayload, type Task } from "@plumbmark/shared";
import { and, eq, notInArray } from "drizzle-orm";
import { isIn, type Db } from "../db/database";
import { listItemsAbout } from "../db/outbox";
import { getRow } from "../db/rows";
import { outbox, rows, uploads, type OutboxItem, type Upload } from "../db/schema";
import { forgetUpload } from "../db/uploads";
import type { SyncContext } from "./context";
import { replayIfValid, replayWaiting, revertRows } from "./replay";

// A subject's refused items always go together: a task with its opening, its photos and comments.

function isOfTask(item: OutboxItem): boolean {
  return item.entity === "task";
}

function setsTaskFields(item: OutboxItem): boolean {
  return isOfTask(item) && (item.op === "create" || item.op === "update");
}

function opensDraft(item: OutboxItem): boolean {
  return isOfTask(item) && item.op === "statusChange" && item.payload.from === "draft";
}

/** The task as the person meant it, if its fields or its opening were refused: what they correct. */
export async function findRefusedTask(db: Db, taskId: string): Promise<Task | null> {
  const refused = await listItemsAbout(db, taskId, "refused");
  const edits = refused.filter(setsTaskFields);
  if (edits.length === 0 && !refused.some(opensDraft)) return null;

  const start = (await getRow(db, "task", taskId)) ?? edits[0]?.createdRow;
  return start ? taskSchema.parse(edits.reduce(replayIfValid, start)) : null;
}

/**
 * Queues a subject's refused items again, each with a new id in its old place. `corrections` are
 * the fields that the person changed on the task that findRefusedTask gave.
 */
export async function resendRefused(
  { database, device }: SyncContext,
  subjectId: string,
  corrections?: Partial<Task>,
): Promise<void> {
  await database.write("rows", async (tx) => {
    const meant = corrections && (await findRefusedTask(tx, subjectId));
    const refused = await takeOut(tx, subjectId, "refused");
    const editedAt = device.clock.now().toISOString();
    const items = meant
      ? await withCorrection(tx, refused, { ...meant, ...corrections }, editedAt)
      : refused;
    for (const [index, item] of items.entries()) {
      const place = { id: device.newId(), position: refused[index]?.position };
      await tx
        .insert(outbox)
        .values({ ...item, ...place, state: "waiting", message: null, attempts: 0 });
    }
    const rowIds = items.map((item) => item.entityId);
    await revertRows(tx, rowIds);
    await replayWaiting(tx);
  });
}

/** Folds the items that set the task's fields into one, which comes first and sets these. */
async function withCorrection(
  tx: Db,
  items: OutboxItem[],
  corrected: Task,
  editedAt: string,
): Promise<OutboxItem[]> {
  const first = items.find(isOfTask);
  if (!first) return items;

  const others = items.filter((item) => !setsTaskFields(item));
  const fields = parseOrRefuse(taskFields, corrected);
  const current = await getRow(tx, "task", corrected.id);
  const correction: Partial<OutboxItem> = current
    ? { op: "update", payload: updatePayload(current, fields), createdRow: null, editedAt }
    : { op: "create", payload: fields, createdRow: { ...corrected, ...fields } };
  return [{ ...first, ...correction }, ...others];
}

export async function discardRefused(
  { database, device }: SyncContext,
  subjectId: string,
): Promise<void> {
  const orphanedFiles = await database.write("rows", async (tx) => {
    const creates = (await takeOut(tx, subjectId, "refused")).filter(({ op }) => op === "create");
    const ids = creates.map((item) => item.entityId);
    // A row that did reach the server, on a try whose answer was lost, still needs its file.
    const stored = tx.select({ id: rows.id }).from(rows).where(isIn(rows.id, ids));
    const isOrphaned = and(isIn(uploads.entityId, ids), notInArray(uploads.entityId, stored));
    return tx.delete(uploads).where(isOrphaned).returning();
  });
  for (const { path } of orphanedFiles) await device.files.remove(device.files.uriOf(path));
}

/** Gives up on a file that has failed. Its row stays. */
export async function discardUpload(
  { database, device }: SyncContext,
  upload: Upload,
): Promise<void> {
  await database.write("files", (tx) => forgetUpload(tx, upload));
  await device.files.remove(device.files.uriOf(upload.path));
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
