import type { MarkupPoint, MarkupShape, Point, Size } from "@plumbmark/shared";

// A fifth of a pixel on the largest photo.
const STEPS = 10_000;

function toFraction(value: number, whole: number): number {
  return Math.round(Math.min(1, Math.max(0, value / whole)) * STEPS) / STEPS;
}

export function toMarkupPoint({ x, y }: Point, photo: Size): MarkupPoint {
  return [toFraction(x, photo.width), toFraction(y, photo.height)];
}

/** What a finger's path draws with a tool. An arrow or a circle needs it to have moved. */
export function shapeOfStroke(
  tool: MarkupShape["tool"],
  stroke: MarkupPoint[],
): MarkupShape | null {
  const [first, ...rest] = stroke;
  const last = rest.at(-1);
  if (!first || tool === "text") return null;
  if (tool === "pen") return { tool, points: stroke };
  if (!last) return null;
  return tool === "arrow" ? { tool, from: first, to: last } : { tool, centre: first, edge: last };
}
