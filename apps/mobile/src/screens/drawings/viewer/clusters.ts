import type { Point, Size } from "@plumbmark/shared";
import type { Outlook } from "../../../components/zoom/camera";
import type { TaskPin } from "../../../db/tasks";

/** On the screen, no two markers stand closer than this. */
const LEAST_DISTANCE = 32;
/** Each marker is a native view that moves in every frame of a gesture. */
const MOST_MARKERS = 150;

/** One pin, or several that are too close to tap apart. It stands where the first of them does. */
export interface Cluster extends Point {
  pins: [TaskPin, ...TaskPin[]];
}

/** The markers for what is in view, in sheet pixels. */
export function clusterPins(pins: TaskPin[], sheet: Size, outlook: Outlook): Cluster[] {
  const inView = pinsIn(outlook, pins, sheet);
  const tapReach = LEAST_DISTANCE / outlook.scale;
  // Markers this far apart can't be more than the most, however the pins lie.
  const crowdReach = Math.sqrt((outlook.width * outlook.height) / MOST_MARKERS) * 1.2;
  const isCrowded = inView.length > MOST_MARKERS;
  return joinWithin(isCrowded ? Math.max(tapReach, crowdReach) : tapReach, inView, sheet);
}

function joinWithin(reach: number, pins: TaskPin[], sheet: Size): Cluster[] {
  const clusters: Cluster[] = [];
  // A cluster is listed in its own grid cell and the eight around it, so a pin looks in just one.
  const nearCell = new Map<number, Cluster[]>();
  const columns = Math.ceil(sheet.width / reach) + 3;
  const neighbours = [-columns, 0, columns].flatMap((row) => [row - 1, row, row + 1]);

  for (const pin of pins) {
    const x = pin.x * sheet.width;
    const y = pin.y * sheet.height;
    const cell = Math.floor(y / reach) * columns + Math.floor(x / reach);
    const near = nearCell.get(cell)?.find((cluster) => {
      const across = cluster.x - x;
      const down = cluster.y - y;
      return across * across + down * down < reach * reach;
    });
    if (near) {
      near.pins.push(pin);
      continue;
    }
    const cluster: Cluster = { x, y, pins: [pin] };
    clusters.push(cluster);
    for (const step of neighbours)
      nearCell.set(cell + step, [...(nearCell.get(cell + step) ?? []), cluster]);
  }
  return clusters;
}

function pinsIn(outlook: Outlook, pins: TaskPin[], sheet: Size): TaskPin[] {
  const left = outlook.x / sheet.width;
  const right = (outlook.x + outlook.width) / sheet.width;
  const top = outlook.y / sheet.height;
  const bottom = (outlook.y + outlook.height) / sheet.height;
  return pins.filter(({ x, y }) => x >= left && x <= right && y >= top && y <= bottom);
}
