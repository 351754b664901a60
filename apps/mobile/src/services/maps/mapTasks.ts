import { formatTaskNumber, t, type Drawing, type LatLng, type Task } from "@plumbmark/shared";
import type { Db } from "../../db/database";
import { listRows } from "../../db/rows";
import type { TaskFilter, TaskScope } from "../../db/taskFilter";
import { listTaskPositions } from "../../db/taskPositions";
import type { MapBounds, MapPin } from "../../device";
import { boundsAround, metresBetween, nearestTo } from "./bounds";
import { cornersOf, placeOnGround } from "./places";

/** Each marker is a native view, and a map with many more stutters. */
const MOST_MARKERS = 200;
const SAME_SPOT_METRES = 0.5;
/** About 10 m, so that a pin at the edge shows whole. */
const MARGIN_DEGREES = 0.0001;

export type MapTask = Pick<Task, "id" | "number" | "status"> & LatLng;

export interface MappedSite {
  /** Those that are georeferenced. */
  drawings: Drawing[];
  tasks: MapTask[];
}

export async function readMappedSite(
  db: Db,
  scope: TaskScope,
  filter: TaskFilter,
): Promise<MappedSite> {
  const drawings = (await listRows(db, scope.project.id, "drawing")).filter(({ georef }) => georef);
  const byId = new Map(drawings.map((drawing) => [drawing.id, drawing]));
  const placed = await listTaskPositions(db, scope, filter, [...byId.keys()]);
  const tasks = placed.flatMap((task) => {
    const position = placeOnGround(task, byId.get(task.drawingId ?? ""));
    return position ? { id: task.id, number: task.number, status: task.status, ...position } : [];
  });
  return { drawings, tasks };
}

export function pinsAround(middle: LatLng, tasks: MapTask[]): MapPin[] {
  return nearestTo(middle, tasks, MOST_MARKERS).map(({ number, ...pin }) => ({
    ...pin,
    label: t("viewer.pin", {
      number: formatTaskNumber(number),
      status: t(`words.status.${pin.status}`),
    }),
  }));
}

/** A tapped task, with those whose markers lie under its own at any zoom. */
export function taskIdsAt(tappedId: string, tasks: MapTask[]): string[] {
  const tapped = tasks.find(({ id }) => id === tappedId);
  if (!tapped) return [];
  return tasks.filter((task) => metresBetween(tapped, task) < SAME_SPOT_METRES).map(({ id }) => id);
}

export function viewOf(positions: LatLng[]): MapBounds {
  const { southWest, northEast } = boundsAround(positions);
  return {
    southWest: { lat: southWest.lat - MARGIN_DEGREES, lng: southWest.lng - MARGIN_DEGREES },
    northEast: { lat: northEast.lat + MARGIN_DEGREES, lng: northEast.lng + MARGIN_DEGREES },
  };
}

/** The drawing that the person came from, or else all that is on the map. Null when nothing is. */
export function openingView(
  { drawings, tasks }: MappedSite,
  from: Drawing | undefined,
): MapBounds | null {
  const candidates = [from ? cornersOf(from) : [], [...drawings.flatMap(cornersOf), ...tasks]];
  const positions = candidates.find(({ length }) => length > 0);
  return positions ? viewOf(positions) : null;
}
