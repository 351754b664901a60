import type { Area, AreaTree, Photo, Task } from "@plumbmark/shared";
import type { Db } from "../../db/database";
import { listHanging } from "../../db/rows";
import type { TaskFilter, TaskScope } from "../../db/taskFilter";
import { getTasks, listTaskIds } from "../../db/tasks";

export interface ListEntry {
  task: Task;
  photo: Photo | undefined;
  /** On the first task of each floor, the path to that floor. Empty for tasks with no area. */
  heading: Area[] | null;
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
  const paths = tasks.map((task) => groupPath(scope.areaTree, task.areaId));

  return tasks.map((task, index) => {
    const startsGroup = index === 0 || paths[index]?.at(-1) !== paths[index - 1]?.at(-1);
    return {
      task,
      photo: firstPhotos.get(task.id),
      heading: (startsGroup && paths[index]) || null,
    };
  });
}
