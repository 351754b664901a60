import {
  groundToPin,
  isOnSheet,
  pinOf,
  pinToGround,
  sheetSizeOf,
  type Drawing,
  type LatLng,
  type Task,
} from "@plumbmark/shared";
import type { TaskValues } from "../tasks/taskForm";

export function positionOf({ lat, lng }: Pick<Task, "lat" | "lng">): LatLng | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** A pin on a georeferenced sheet was put there by hand, so it counts before a GPS position. */
export function placeOnGround(
  task: Pick<Task, "pinX" | "pinY" | "lat" | "lng">,
  drawing: Drawing | undefined,
): LatLng | null {
  const pin = pinOf(task);
  const sheet = drawing && sheetSizeOf(drawing);
  return pin && sheet && drawing.georef
    ? pinToGround(drawing.georef, sheet, pin)
    : positionOf(task);
}

/** Nothing for a sheet that isn't georeferenced. */
export function cornersOf(drawing: Drawing): LatLng[] {
  const { georef } = drawing;
  const sheet = sheetSizeOf(drawing);
  if (!georef || !sheet) return [];
  return [0, 1].flatMap((x) => [0, 1].map((y) => pinToGround(georef, sheet, { x, y })));
}

/** A new task at a position. Within the drawing's sheet it also gets its pin there. */
export function taskAt({ lat, lng }: LatLng, drawing: Drawing | undefined): Partial<TaskValues> {
  const sheet = drawing && sheetSizeOf(drawing);
  const pin = sheet && drawing.georef && groundToPin(drawing.georef, sheet, { lat, lng });
  if (!pin || !isOnSheet(pin)) return { lat, lng };
  const { id: drawingId, version: drawingVersion, areaId } = drawing;
  return { lat, lng, drawingId, drawingVersion, areaId, pinX: pin.x, pinY: pin.y };
}
