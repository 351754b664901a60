import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Point } from "@plumbmark/shared/tiles";
import { type Box2, Vector2 } from "three";
import { rectangle } from "./curves";
import { type Frame, toPixels } from "./frame";
import { patternLength, setDashes } from "./ink";
import { boxAround, type LineFamily } from "./marks";

const FINEST_SPACING_PIXELS = 3;
const ORIGIN = new Vector2();

/** Lines this close together run into one tone, and there could be millions of them. */
export function isTooFine(family: LineFamily, frame: Frame): boolean {
  return !(
    Math.abs(levelled(family.step, family).y) * frame.pixelsPerUnit >=
    FINEST_SPACING_PIXELS
  );
}

/** Strokes every line of the family that passes the outline. The caller clips them to it. */
export function paintFamily(
  canvas: SKRSContext2D,
  family: LineFamily,
  outline: Point[],
  frame: Frame,
): void {
  const sheet = rectangle(frame.bounds.min, frame.bounds.max);
  const area = levelledBox(outline, family).intersect(levelledBox(sheet, family));
  if (area.isEmpty()) return;
  const { min, max } = area;
  const base = levelled(family.base, family);
  const step = levelled(family.step, family);
  if (step.y < 0) step.negate();
  const period = patternLength(family.dashes);
  const pixelAt = (x: number, y: number): Point =>
    toPixels(new Vector2(x, y).rotateAround(ORIGIN, family.angle), frame);

  setDashes(
    canvas,
    family.dashes.map((length) => length * frame.pixelsPerUnit),
  );
  for (let line = Math.ceil((min.y - base.y) / step.y); base.y + line * step.y <= max.y; line++) {
    const { x, y } = base.clone().addScaledVector(step, line);
    const startOfPattern = period > 0 ? x + Math.floor((min.x - x) / period) * period : min.x;
    const from = pixelAt(startOfPattern, y);
    const to = pixelAt(max.x, y);
    canvas.beginPath();
    canvas.moveTo(from.x, from.y);
    canvas.lineTo(to.x, to.y);
    canvas.stroke();
  }
}

function levelledBox(points: Point[], family: LineFamily): Box2 {
  return boxAround(points.map((point) => levelled(point, family)));
}

/** The point as it lies when the drawing is turned until the family's lines are level. */
function levelled({ x, y }: Point, family: LineFamily): Vector2 {
  return new Vector2(x, y).rotateAround(ORIGIN, -family.angle);
}
