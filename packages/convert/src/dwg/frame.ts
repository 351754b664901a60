import type { Point, Size } from "@plumbmark/shared/tiles";
import { Box2, Vector2 } from "three";
import { cappedSize, PIXELS_PER_INCH } from "../sheets/raster";
import { distance } from "./curves";
import { boundsOf, type Mark } from "./marks";

export const PIXELS_PER_MM = PIXELS_PER_INCH / 25.4;
const A1_LONG_EDGE = 841 * PIXELS_PER_MM;
const MAX_LONG_EDGE = 16_384;
const LEGIBLE_TEXT_PIXELS = 14;
const MARGIN = 0.02;

/** A few objects are strays this many times further out than all the rest; many, only this far. */
const FEW_STRAYS = { share: 0.02, jump: 4 };
const MANY_STRAYS_JUMP = 100;
const SMALLEST_CORE = 4;

/** The part of the drawing that the sheet shows. */
export interface Frame extends Size {
  bounds: Box2;
  pixelsPerUnit: number;
}

/** Done here in doubles, because the canvas has only floats and survey coordinates are huge. */
export function toPixels({ x, y }: Point, { bounds, pixelsPerUnit }: Frame): Point {
  return { x: (x - bounds.min.x) * pixelsPerUnit, y: (bounds.max.y - y) * pixelsPerUnit };
}

/** An A1 sheet around the marks, or a larger one if their small print needs it. */
export function frameAround(marks: Mark[]): Frame | null {
  const bounds = boundsOf(marks);
  bounds.expandByScalar(Math.max(...bounds.getSize(new Vector2())) * MARGIN);
  const extent = bounds.getSize(new Vector2());
  const longEdge = Math.max(...extent);
  if (longEdge === 0) return null;

  const legibleEdge = (longEdge / smallTextHeight(marks)) * LEGIBLE_TEXT_PIXELS;
  const scale = Math.min(MAX_LONG_EDGE, Math.max(A1_LONG_EDGE, legibleEdge)) / longEdge;
  const size = cappedSize({ width: extent.x * scale, height: extent.y * scale });
  return { ...size, bounds, pixelsPerUnit: Math.max(size.width, size.height) / longEdge };
}

/** Leaves out what lies so far from the rest that it would shrink the plan to a speck. */
export function withoutStrays(objects: Mark[][]): Mark[][] {
  const placed = objects
    .map((marks) => ({ marks, box: boundsOf(marks) }))
    .filter(({ box }) => !box.isEmpty());
  const finite = placed.filter(({ box }) => isFinite(box));
  const core = coreOf(finite.map(({ box }) => box));
  const strays = placed.filter(({ box }) => !core.containsBox(box));
  const strayMarks = new Set(strays.map(({ marks }) => marks));
  return objects.filter((marks) => !strayMarks.has(marks));
}

/** Grows a box from the middle outwards, and stops where the next object is a leap away. */
function coreOf(boxes: Box2[]): Box2 {
  const centres = boxes.map((box) => box.getCenter(new Vector2()));
  const middle = new Vector2(
    quantile(
      centres.map(({ x }) => x),
      0.5,
    ),
    quantile(
      centres.map(({ y }) => y),
      0.5,
    ),
  );
  const nearestFirst = boxes
    .map((box) => ({ box, reach: reachOf(box, middle) }))
    .sort((a, b) => a.reach - b.reach);

  const core = new Box2();
  for (const [index, { box, reach }] of nearestFirst.entries()) {
    const remaining = boxes.length - index;
    const areFew = remaining <= Math.ceil(boxes.length * FEW_STRAYS.share);
    const isLeap = reach > reachOf(core, middle) * (areFew ? FEW_STRAYS.jump : MANY_STRAYS_JUMP);
    const holdsMost = index >= SMALLEST_CORE && index > remaining;
    // A site's boundary is far from its house, but it surrounds it.
    if (holdsMost && isLeap && !box.containsBox(core)) break;
    core.union(box);
  }
  return core;
}

function reachOf({ min, max }: Box2, from: Point): number {
  return Math.max(from.x - min.x, max.x - from.x, from.y - min.y, max.y - from.y);
}

function isFinite({ min, max }: Box2): boolean {
  return Number.isFinite(distance(min, max));
}

function smallTextHeight(marks: Mark[]): number {
  return quantile(textHeights(marks), 0.1) ?? Infinity;
}

function textHeights(marks: Mark[]): number[] {
  return marks.flatMap((mark) => {
    if (mark.kind === "clip") return textHeights(mark.marks);
    const [foot, head] = mark.kind === "text" ? mark.points : [];
    return foot && head ? [distance(foot, head)] : [];
  });
}

function quantile(values: number[], share: number): number | undefined {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length * share)];
}
