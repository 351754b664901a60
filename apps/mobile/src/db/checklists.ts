import type { Task } from "@plumbmark/shared";
import { and, eq } from "drizzle-orm";
import type { Db } from "./database";
import type { Viewpoint } from "./projects";
import { getRows, isLive, isOf, shownField } from "./rows";
import { rows, taskIndex } from "./schema";
import { isVisible } from "./taskFilter";

/** The live tasks that a checklist has raised, oldest first. */
export async function listRaisedTasks(
  db: Db,
  viewpoint: Viewpoint,
  checklistId: string,
): Promise<Task[]> {
  const raised = await db
    .select({ id: taskIndex.id })
    .from(taskIndex)
    .where(and(isVisible(viewpoint), eq(taskIndex.checklistId, checklistId)));
  return getRows(
    db,
    "task",
    raised.map(({ id }) => id),
  );
}

/** The areas that have a finished checklist. */
export async function listCheckedAreaIds(db: Db, projectId: string): Promise<string[]> {
  const found = await db
    .selectDistinct({ areaId: shownField("areaId").mapWith(String) })
    .from(rows)
    .where(and(isOf(projectId, "checklist"), isLive, eq(shownField("status"), "done")));
  return found.map(({ areaId }) => areaId);
}
