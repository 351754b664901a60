import type { Drawing, DrawingVersion, Photo, RowsByEntity } from "@plumbmark/shared";
import { and, count, eq, sql, type SQL } from "drizzle-orm";
import { isIn, type Db } from "./database";
import { isLive, shownField } from "./rows";
import { downloads, rows, taskIndex, uploads, type Download } from "./schema";

/** A model, a map layer's shapes, a logo or a voice note. Null while the server has none. */
export function fileOf(entityId: string, url: string | null, label: string): Download | null {
  return url === null ? null : { url, kind: "file", entityId, label, taskId: null };
}

export function tilesOf(drawing: Drawing, version: DrawingVersion = drawing): Download | null {
  const file = fileOf(drawing.id, version.tilesUrl, drawing.name);
  return file && { ...file, kind: "tiles" };
}

export function copyOf(photo: Photo, size: "small" | "full"): Download | null {
  const file = fileOf(photo.id, size === "small" ? photo.smallUrl : photo.remoteUrl, "");
  return file && { ...file, kind: "photo", taskId: photo.rootId };
}

/** Notes the files of newly pulled rows that the phone fetches unasked. */
export async function wantFilesOf(tx: Db, pulled: RowsByEntity): Promise<void> {
  const { drawing = [], mapLayer = [], project = [], photo = [], task = [] } = pulled;
  await wantPhotosOf(tx, [
    ...task.map(({ id }) => id),
    ...photo.flatMap(({ rootId }) => rootId ?? []),
  ]);
  await wantEarlierVersions(
    tx,
    sql`task.id`,
    task.filter(({ drawingId }) => drawingId !== null),
  );
  await wantEarlierVersions(
    tx,
    sql`${taskIndex.drawingId}`,
    drawing.filter(({ earlierVersions }) => earlierVersions.length > 0),
  );

  const wanted = [
    ...drawing.map((sheet) => tilesOf(sheet)),
    ...drawing.map((model) => fileOf(model.id, model.modelUrl, model.name)),
    ...mapLayer.map((layer) => fileOf(layer.id, layer.geoJsonUrl, layer.title)),
    ...project.map(({ id, logoUrl, name }) => fileOf(id, logoUrl, name)),
  ].filter((download) => download !== null);
  if (wanted.length === 0) return;

  await tx.run(sql`
    INSERT OR IGNORE INTO ${downloads} (url, kind, entityId, label, taskId)
    SELECT value ->> 'url', value ->> 'kind', value ->> 'entityId', value ->> 'label', value ->> 'taskId'
    FROM json_each(${JSON.stringify(wanted)})`);
}

// Every sync with news looks through all that is noted, so photos that aren't wanted stay out.
async function wantPhotosOf(tx: Db, taskIds: string[]): Promise<void> {
  if (taskIds.length === 0) return;
  await tx.run(sql`
    INSERT OR IGNORE INTO ${downloads} (url, kind, entityId, label, taskId)
    SELECT photo.shown ->> 'smallUrl' AS url, 'photo', photo.id, '', task.id
    FROM ${rows} AS task
    CROSS JOIN ${taskIndex} ON ${taskIndex.key} = task.key AND ${isUnclosed}
    CROSS JOIN ${rows} AS photo
      ON (photo.projectId, photo.entity, photo.rootId) = (task.projectId, 'photo', task.id)
    WHERE ${isIn(sql`task.id`, taskIds)} AND url IS NOT NULL
      AND photo.id NOT IN (SELECT entityId FROM ${uploads})`);
}

/** Notes the earlier versions that unclosed tasks are pinned on, where `column` names a pulled row. */
async function wantEarlierVersions(tx: Db, column: SQL, pulled: { id: string }[]): Promise<void> {
  if (pulled.length === 0) return;
  const ids = pulled.map(({ id }) => id);
  await tx.run(sql`
    INSERT OR IGNORE INTO ${downloads} (url, kind, entityId, label)
    SELECT earlier.value ->> 'tilesUrl' AS url, 'tiles', drawing.id, drawing.shown ->> 'name'
    FROM (
      SELECT DISTINCT ${taskIndex.drawingId}, task.shown ->> 'drawingVersion' AS version
      FROM ${rows} AS task JOIN ${taskIndex} ON ${taskIndex.key} = task.key
      WHERE ${isIn(column, ids)} AND ${isUnclosed}) AS pin
    CROSS JOIN ${rows} AS drawing ON drawing.id = pin.drawingId
    CROSS JOIN json_each(drawing.shown, '$.earlierVersions') AS earlier
    WHERE earlier.value ->> 'version' = pin.version AND url IS NOT NULL`);
}

const isUnclosed = sql`${taskIndex.status} <> 'closed'`;
const currentAddresses = ["tilesUrl", "modelUrl", "geoJsonUrl", "logoUrl", "smallUrl"].map(
  shownField,
);
// The row still names the file: it isn't deleted, hidden or on to a newer version.
const isCurrent = sql`EXISTS (
  SELECT 1 FROM ${rows}
  WHERE ${rows.id} = ${downloads.entityId} AND ${isLive} AND ${downloads.url} IN ${currentAddresses})`;
const isPinnedEarlierVersion = sql`${downloads.kind} = 'tiles' AND EXISTS (
  SELECT 1 FROM ${rows}
  CROSS JOIN json_each(${rows.shown}, '$.earlierVersions') AS earlier
  CROSS JOIN ${taskIndex} ON ${taskIndex.drawingId} = ${rows.id} AND ${isUnclosed}
  CROSS JOIN ${rows} AS task ON task.key = ${taskIndex.key}
  WHERE ${rows.id} = ${downloads.entityId} AND ${isLive}
    AND earlier.value ->> 'tilesUrl' = ${downloads.url}
    AND earlier.value ->> 'version' = task.shown ->> 'drawingVersion')`;
const isOfUnclosedTask = sql`EXISTS (
  SELECT 1 FROM ${rows} JOIN ${taskIndex} ON ${taskIndex.key} = ${rows.key}
  WHERE ${rows.id} = ${downloads.taskId} AND ${isUnclosed})`;
const isPhoto = eq(downloads.kind, "photo");
const isWanted = and(
  eq(downloads.isDone, false),
  sql`(NOT ${isPhoto} OR ${isOfUnclosedTask})`,
  sql`(${isCurrent} OR (${isPinnedEarlierVersion}))`,
);

/** What to fetch next: drawings before photos. */
export function listWanted(db: Db, skippedUrls: string[], limit: number): Promise<Download[]> {
  return db
    .select()
    .from(downloads)
    .where(and(isWanted, sql`NOT ${isIn(downloads.url, skippedUrls)}`))
    .orderBy(isPhoto)
    .limit(limit);
}

export async function countWanted(db: Db): Promise<number> {
  const [found] = await db.select({ count: count() }).from(downloads).where(isWanted);
  return found?.count ?? 0;
}

/** Those of the addresses whose files are whole on this phone. */
export async function listDownloaded(db: Db, urls: string[]): Promise<string[]> {
  const found = await db.select().from(downloads).where(isIn(downloads.url, urls));
  return found.filter(({ isDone }) => isDone).map(({ url }) => url);
}

export async function markDownloaded(tx: Db, download: Download): Promise<void> {
  await tx
    .insert(downloads)
    .values({ ...download, isDone: true })
    .onConflictDoUpdate({ target: downloads.url, set: { isDone: true } });
}

/** Forgets the files of rows that have left the phone, and gives those that were downloaded. */
export async function forgetOrphans(tx: Db): Promise<Download[]> {
  const isOrphan = sql`NOT EXISTS (SELECT 1 FROM ${rows} WHERE ${rows.id} = ${downloads.entityId})`;
  const forgotten = await tx.delete(downloads).where(isOrphan).returning();
  return forgotten.filter(({ isDone }) => isDone);
}
