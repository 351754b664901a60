import { OPEN_STATUSES, type TaskStatus } from "@plumbmark/shared";
import { and, count, sql } from "drizzle-orm";
import type { Db } from "./database";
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
  const { areaId, status } = taskIndex;
  const overdue = sql<number>`count(*) FILTER (WHERE ${isOverdueOn(scope.today)})`;
  const groups = await db
    .select({ areaId, status, total: count(), overdue })
    .from(taskIndex)
    .where(passesFilter(scope, filter))
    .groupBy(areaId, status);

  const counts: TaskCounts = { all: emptyTally(), within: {} };
  for (const group of groups) {
    const path = scope.areaTree.get(group.areaId ?? "")?.path ?? [];
    for (const tally of [
      counts.all,
      ...path.map(({ id }) => (counts.within[id] ??= emptyTally())),
    ]) {
      tally.byStatus[group.status] += group.total;
      tally.total += group.total;
      tally.open += OPEN_STATUSES.includes(group.status) ? group.total : 0;
      tally.overdue += group.overdue;
    }
  }
  return counts;
}

export function countOpenTasks(db: Db, viewpoint: Viewpoint): Promise<number> {
  return db.$count(taskIndex, and(isVisible(viewpoint), isOpen));
}
