import { ENTITY_NAMES, type EntityName } from "@plumbmark/shared";
import { and, eq, sql } from "drizzle-orm";
import { isIn, type Db } from "../db/database";
import { rows } from "../db/schema";

// Each of these may overwrite or drop a row that has waiting edits. Call replayWaiting after them.

export async function storeServerRows(
  tx: Db,
  projectId: string,
  entity: EntityName,
  received: object[],
): Promise<void> {
  if (received.length === 0) return;
  await tx.run(sql`
    INSERT INTO ${rows} (entity, id, projectId, rootId, shown)
    SELECT ${entity}, value ->> 'id', ${projectId}, value ->> 'rootId', value
    FROM json_each(${JSON.stringify(received)}) WHERE true
    ON CONFLICT (id, entity) DO UPDATE
    SET shown = excluded.shown, isEdited = false, serverCopy = NULL, isStale = false`);
}

export async function dropHiddenTasks(tx: Db, projectId: string, taskIds: string[]): Promise<void> {
  if (taskIds.length === 0) return;
  await tx.delete(rows).where(and(eq(rows.entity, "task"), isIn(rows.id, taskIds)));
  // Naming every entity lets SQLite seek its index instead of reading the whole project.
  await tx
    .delete(rows)
    .where(
      and(
        eq(rows.projectId, projectId),
        isIn(rows.entity, ENTITY_NAMES),
        isIn(rows.rootId, taskIds),
      ),
    );
}

export async function markAllStale(tx: Db, projectId: string): Promise<void> {
  await tx.update(rows).set({ isStale: true }).where(eq(rows.projectId, projectId));
}

export async function dropStale(tx: Db, projectId: string): Promise<void> {
  await tx.delete(rows).where(and(eq(rows.projectId, projectId), eq(rows.isStale, true)));
}
