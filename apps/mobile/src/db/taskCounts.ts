import { TASK_STATUSES, type TaskStatus } from "@plumbmark/shared";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { isIn, type Db } from "./database";
import type { Viewpoint } from "./projects";
import { taskIndex } from "./schema";
import {
  isOpen,
  isOverdueOn,
  isVisible,
  passesFilter,
  type TaskFilter,
  type TaskScope,
} from "./taskFilter";

export interface Tally {
  byStatus: Record<TaskStatus, number>;
  total: number;
  /** Open and rejected. */
  open: number;
  overdue: number;
}

export function emptyTally(): Tally {
  return {
    byStatus: { draft: 0, open: 0, fixed: 0, closed: 0, rejected: 0 },
    total: 0,
    open: 0,
    overdue: 0,
  };
}

export interface TaskCounts {
  all: Tally;
  /** By area id. Each area's tally includes the areas under it. */
  within: Record<string, Tally>;
}

export async function countTasks(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
): Promise<TaskCounts> {
  const byStatus = TASK_STATUSES.map(
    (status) => sql`${status}, ${countWhere(eq(taskIndex.status, status))}`,
  );
  const tally: SQL<Tally> = sql`json_object(
    'byStatus', json_object(${sql.join(byStatus, sql`, `)}), 'total', count(*),
    'open', ${countWhere(isOpen)}, 'overdue', ${countWhere(isOverdueOn(scope.today))}
  )`.mapWith(JSON.parse);
  const areas = await db
    .select({ id: taskIndex.areaId, tally })
    .from(taskIndex)
    .where(passesFilter(scope, filter))
    .groupBy(taskIndex.areaId);

  const counts: TaskCounts = { all: emptyTally(), within: {} };
  for (const area of areas) {
    addTo(counts.all, area.tally);
    for (const { id } of scope.areaTree.get(area.id ?? "")?.path ?? [])
      addTo((counts.within[id] ??= emptyTally()), area.tally);
  }
  return counts;
}

function countWhere(condition: SQL | undefined): SQL {
  return sql`count(*) FILTER (WHERE ${condition})`;
}

function addTo(sum: Tally, tally: Tally): void {
  for (const status of TASK_STATUSES) sum.byStatus[status] += tally.byStatus[status];
  sum.total += tally.total;
  sum.open += tally.open;
  sum.overdue += tally.overdue;
}

/** Reads only these areas, so it takes no longer in a large project. */
export async function countTasksIn(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
  areaIds: string[],
): Promise<Map<string, number>> {
  const counts = await db.values<[string, number]>(sql`
    SELECT areaId, count(*) FROM ${taskIndex} INDEXED BY taskIndex_area
    WHERE ${isIn(taskIndex.areaId, areaIds)} AND ${passesFilter(scope, filter)} GROUP BY areaId`);
  return new Map(counts);
}

export function countOpenTasks(db: Db, viewpoint: Viewpoint): Promise<number> {
  return db.$count(taskIndex, and(isVisible(viewpoint), isOpen));
}
