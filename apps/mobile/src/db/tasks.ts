import type { Point, Task, TaskStatus } from "@plumbmark/shared";
import { and, count, desc, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Db } from "./database";
import { getRow, getRows, listRows, shownField } from "./rows";
import { taskIndex } from "./schema";
import { isFiltering, passesFilter, type TaskFilter, type TaskScope } from "./taskFilter";

const NO_LIMIT = -1;
const FEW_TASKS = 400;

/** In the order of the area tree, then by number. Drafts without an area come first. */
export async function listTaskIds(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
  limit = NO_LIMIT,
): Promise<string[]> {
  const areaIds = JSON.stringify(await areasToSearch(db, scope, filter));
  // The join and the index give the order. With ORDER BY, SQLite would read on past the limit.
  const found = await db.values<[string]>(sql`
    SELECT ${taskIndex.id} FROM json_each(${areaIds}) AS area
    CROSS JOIN ${taskIndex} INDEXED BY taskIndex_area ON ${taskIndex.areaId} IS area.value
    WHERE ${passesFilter(scope, filter)} LIMIT ${limit}`);
  return found.map(([id]) => id);
}

/** When few tasks pass, an index finds their areas sooner than going through every area does. */
async function areasToSearch(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
): Promise<(string | null)[]> {
  // A draft outlives its area.
  const deleted = await listRows(db, scope.project.id, "area", shownField("deleted"));
  const areaIds = [null, ...deleted.map(({ id }) => id), ...scope.areaTree.keys()];
  if (!isFiltering(filter)) return areaIds;
  const found = await db.values<[string | null]>(sql`
    SELECT areaId FROM ${taskIndex} WHERE ${passesFilter(scope, filter)} LIMIT ${FEW_TASKS}`);
  if (found.length === FEW_TASKS) return areaIds;
  const withTasks = new Set(found.flat());
  return areaIds.filter((id) => withTasks.has(id));
}

/** In the order of the ids. */
export async function getTasks(db: Db, ids: string[]): Promise<Task[]> {
  const byId = new Map((await getRows(db, "task", ids)).map((task) => [task.id, task]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** A pin's place is in fractions of its sheet. */
export interface TaskPin extends Point {
  id: string;
  number: number | null;
  status: TaskStatus;
}

export async function listPins(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
  drawingId: string,
): Promise<TaskPin[]> {
  // Thousands of rows cross to JavaScript far faster as one JSON text.
  const pins: SQL<TaskPin[]> = sql`json_group_array(json_object(
    'id', id, 'number', number, 'status', status, 'x', pinX, 'y', pinY))`.mapWith(JSON.parse);
  const [found] = await db
    .select({ pins })
    .from(taskIndex)
    .where(
      and(
        eq(taskIndex.drawingId, drawingId),
        isNotNull(taskIndex.pinX),
        passesFilter(scope, filter),
      ),
    );
  return found?.pins ?? [];
}

async function findLatest(db: Db, condition: SQL | undefined): Promise<Task | null> {
  const [latest] = await db
    .select({ id: taskIndex.id })
    .from(taskIndex)
    .where(condition)
    .orderBy(desc(taskIndex.createdAt), desc(taskIndex.key))
    .limit(1);
  return latest ? getRow(db, "task", latest.id) : null;
}

/** The task that a member last recorded on a drawing, or with null, off the drawings. */
export function findLastRecorded(
  db: Db,
  memberId: string,
  drawingId: string | null,
): Promise<Task | null> {
  return findLatest(
    db,
    and(sql`${taskIndex.drawingId} IS ${drawingId}`, eq(taskIndex.createdBy, memberId)),
  );
}

/** For each standard text, the latest task that used it and has a company. */
export async function listLastAssignedWith(db: Db, standardTextIds: string[]): Promise<Task[]> {
  const found = await db.values<[string | null]>(sql`
    SELECT (
      SELECT id FROM ${taskIndex}
      WHERE standardTextId = text.value AND responsibleCompanyId IS NOT NULL
      ORDER BY createdAt DESC LIMIT 1
    ) FROM json_each(${JSON.stringify(standardTextIds)}) AS text`);
  return getRows(
    db,
    "task",
    found.flatMap(([id]) => id ?? []),
  );
}

/** Standard texts' ids, the most used first. */
export async function listMostUsedTexts(db: Db, projectId: string): Promise<string[]> {
  const { standardTextId } = taskIndex;
  const used = await db
    .select({ standardTextId })
    .from(taskIndex)
    .where(eq(taskIndex.projectId, projectId))
    .groupBy(standardTextId)
    .orderBy(desc(count()));
  return used.flatMap((row) => row.standardTextId ?? []);
}
