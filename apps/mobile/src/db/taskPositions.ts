import type { Task } from "@plumbmark/shared";
import { and, isNotNull, or, sql, type SQL } from "drizzle-orm";
import { isIn, type Db } from "./database";
import { taskIndex } from "./schema";
import { passesFilter, type TaskFilter, type TaskScope } from "./taskFilter";

export type TaskPosition = Pick<
  Task,
  "id" | "number" | "status" | "drawingId" | "pinX" | "pinY" | "lat" | "lng"
>;

/** The tasks that have a position of their own, or lie on one of these drawings. */
export async function listTaskPositions(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
  drawingIds: string[],
): Promise<TaskPosition[]> {
  const positions: SQL<TaskPosition[]> = sql`json_group_array(json_object(
    'id', id, 'number', number, 'status', status, 'drawingId', drawingId,
    'pinX', pinX, 'pinY', pinY, 'lat', lat, 'lng', lng))`.mapWith(JSON.parse);
  const isPlaced = or(isNotNull(taskIndex.lat), isIn(taskIndex.drawingId, drawingIds));
  const [found] = await db
    .select({ positions })
    .from(taskIndex)
    .where(and(isPlaced, passesFilter(scope, filter)));
  return found?.positions ?? [];
}
