import { areaIdsWithin, type Area, type AreaTree, type Photo, type Task } from "@plumbmark/shared";
import type { Db } from "../../db/database";
import { listHanging } from "../../db/rows";
import { countTasksIn } from "../../db/taskCounts";
import type { TaskFilter, TaskScope } from "../../db/taskFilter";
import { getTasks, listTaskIds } from "../../db/tasks";

export interface Heading {
  /** The path to the floor. Empty for tasks with no area. */
  path: Area[];
  /** All of the floor's tasks that pass the filter, also those past the limit. */
  count: number;
}

export interface ListEntry {
  task: Task;
  photo: Photo | undefined;
  /** On the first task of each floor. */
  heading: Heading | null;
}

/** The path down to an area's floor. Outside the floors, the first two levels group the list. */
function groupPath(areaTree: AreaTree, areaId: string | null): Area[] {
  const path = areaTree.get(areaId ?? "")?.path ?? [];
  const floorDepth = path.findIndex((area) => area.kind === "floor") + 1;
  return path.slice(0, floorDepth || 2);
}

export async function listEntries(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
  limit: number,
): Promise<ListEntry[]> {
  const ids = await listTaskIds(db, scope, filter, limit);
  const tasks = await getTasks(db, ids);
  const photos = await listHanging(db, scope.project.id, "photo", ids);
  const firstPhotos = new Map(photos.reverse().map((photo) => [photo.rootId, photo]));
  const headings = await listHeadings(db, scope, filter, tasks);
  return tasks.map((task, index) => ({
    task,
    photo: firstPhotos.get(task.id),
    heading: headings[index] ?? null,
  }));
}

async function listHeadings(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
  tasks: Task[],
): Promise<(Heading | null)[]> {
  const paths = tasks.map((task) => groupPath(scope.areaTree, task.areaId));
  const groups = paths.map((path, index) => {
    if (index > 0 && path.at(-1) === paths[index - 1]?.at(-1)) return null;
    const node = scope.areaTree.get(path.at(-1)?.id ?? "");
    // A building's floors have headings of their own.
    const isListedHere = (id: string): boolean =>
      groupPath(scope.areaTree, id).length === path.length;
    return { path, areaIds: node ? areaIdsWithin(node).filter(isListedHere) : [] };
  });

  const shownAreaIds = groups.flatMap((group) => group?.areaIds ?? []);
  const counts = await countTasksIn(db, scope, filter, shownAreaIds);
  const totalIn = (areaIds: string[]): number =>
    areaIds.reduce((sum, id) => sum + (counts.get(id) ?? 0), 0);
  return groups.map((group) => group && { path: group.path, count: totalIn(group.areaIds) });
}
