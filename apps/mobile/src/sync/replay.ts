import { Refusal, replayItem, type EntityName, type PushItem, type Rows } from "@plumbmark/shared";
import { and, eq, isNull, or, sql } from "drizzle-orm";
import { isIn, type Db } from "../db/database";
import { outbox, rows } from "../db/schema";

interface EditedRow {
  entity: EntityName;
  row: Rows[EntityName];
}

/** Shows a row as edited here, and keeps the server's copy of it aside. */
export async function showEdited(tx: Db, { entity, row }: EditedRow): Promise<void> {
  const { id, projectId, rootId } = row;
  const serverCopy = sql`iif(${rows.isEdited}, ${rows.serverCopy}, ${rows.shown})`;
  await tx
    .insert(rows)
    .values({ entity, id, projectId, rootId, shown: row, isEdited: true })
    .onConflictDoUpdate({
      target: [rows.id, rows.entity],
      set: { shown: row, isEdited: true, serverCopy },
    });
}

/** Takes rows back to the server's copy. Call replayWaiting after it. */
export async function revertRows(tx: Db, ids: string[]): Promise<void> {
  const isEdited = and(isIn(rows.id, ids), eq(rows.isEdited, true));
  await tx.delete(rows).where(and(isEdited, isNull(rows.serverCopy)));
  await tx
    .update(rows)
    .set({ shown: sql`${rows.serverCopy}`, isEdited: false, serverCopy: null })
    .where(isEdited);
}

/** Lays the waiting items over each row that has been stored, dropped or reverted under them. */
export async function replayWaiting(tx: Db): Promise<void> {
  const unplayed = await tx
    .select({ item: outbox, serverRow: rows.shown })
    .from(outbox)
    .leftJoin(rows, and(eq(rows.id, outbox.entityId), eq(rows.entity, outbox.entity)))
    .where(and(eq(outbox.state, "waiting"), or(isNull(rows.key), eq(rows.isEdited, false))))
    .orderBy(outbox.position);

  const edited = new Map<string, EditedRow>();
  for (const { item, serverRow } of unplayed) {
    const row = edited.get(item.entityId)?.row ?? serverRow ?? item.createdRow;
    if (row) edited.set(item.entityId, { entity: item.entity, row: replayIfValid(row, item) });
  }
  for (const editedRow of edited.values()) await showEdited(tx, editedRow);
}

/** An item from before an upgrade may break today's rules. The server will refuse it in words. */
export function replayIfValid(row: Rows[EntityName], item: PushItem): Rows[EntityName] {
  try {
    return replayItem(row, item);
  } catch (error) {
    if (error instanceof Refusal) return row;
    throw error;
  }
}
