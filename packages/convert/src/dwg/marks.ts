import type { Point } from "@plumbmark/shared/tiles";
import { Box2, type Matrix4, Vector2 } from "three";

export type Rgb = readonly number[];

export interface Pen {
  colour: Rgb;
  /** On paper, in millimetres. */
  weight: number;
  /** In drawing units: positive for a dash, negative for a gap, zero for a dot. */
  dashes: number[];
}

/** Parallel lines of a hatch: one through `base`, and another at every `step` from it. */
export interface LineFamily {
  base: Point;
  angle: number;
  step: Point;
  dashes: number[];
}

export interface TextRun {
  text: string;
  font: string;
  width: number;
}

export interface Stroke {
  kind: "stroke";
  points: Point[];
  pen: Pen;
  /** A wide polyline's width, in drawing units. */
  width: number;
}

export interface Fill {
  kind: "fill";
  loops: Point[][];
  colour: Rgb;
  /** Empty for a solid fill. */
  pattern: LineFamily[];
}

export interface TextLine {
  kind: "text";
  /** The corners of the line's capitals, from the start of the baseline and then upwards. */
  points: Point[];
  runs: TextRun[];
  /** From the font's pixels, with y upwards from the baseline, to the drawing. */
  transform: Matrix4;
  colour: Rgb;
}

/** All that entities come down to: flat shapes in drawing units, seen from above. */
export type Mark =
  | Stroke
  | Fill
  | TextLine
  | { kind: "mask"; points: Point[] }
  | { kind: "clip"; points: Point[]; marks: Mark[] };

export function boxAround(points: Point[]): Box2 {
  const box = new Box2();
  const corner = new Vector2();
  for (const point of points) box.expandByPoint(corner.copy(point));
  return box;
}

/** The box around all that the marks show. */
export function boundsOf(marks: Mark[]): Box2 {
  return marks.reduce((bounds, mark) => bounds.union(boundsOfMark(mark)), new Box2());
}

function boundsOfMark(mark: Mark): Box2 {
  if (mark.kind === "mask") return new Box2();
  if (mark.kind === "fill") return boxAround(mark.loops.flat());
  if (mark.kind === "clip") return boxAround(mark.points).intersect(boundsOf(mark.marks));
  return boxAround(mark.points);
}
