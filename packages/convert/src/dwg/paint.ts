import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";
import type { Point } from "@plumbmark/shared/tiles";
import { Vector2, Vector3 } from "three";
import { type Raster, rasterOf } from "../sheets/raster";
import { distance } from "./curves";
import { type Frame, PIXELS_PER_MM, toPixels } from "./frame";
import { css, inkOf, setDashes } from "./ink";
import { boundsOf, type Fill, type Mark, type Stroke, type TextLine } from "./marks";
import { isTooFine, paintFamily } from "./paintPattern";

const THINNEST_LINE_MM = 0.25;
/** A solid fill up to this size is an arrowhead or a dot, and is drawn in full ink. */
const LARGEST_SYMBOL_MM = 4;
const NEARLY_WHITE = 240;
const FILL_STRENGTH = 0.35;
const PATTERN_STRENGTH = 0.45;

export function paint(marks: Mark[], frame: Frame): Raster {
  const paper = createCanvas(frame.width, frame.height);
  const canvas = paper.getContext("2d");
  canvas.fillStyle = "white";
  canvas.fillRect(0, 0, frame.width, frame.height);
  paintMarks(canvas, marks, frame);
  return rasterOf(frame, paper.data());
}

function paintMarks(canvas: SKRSContext2D, marks: Mark[], frame: Frame): void {
  for (const mark of marks) {
    canvas.save();
    paintMark(canvas, mark, frame);
    canvas.restore();
  }
}

function paintMark(canvas: SKRSContext2D, mark: Mark, frame: Frame): void {
  switch (mark.kind) {
    case "stroke":
      return paintStroke(canvas, mark, frame);
    case "fill":
      return paintFill(canvas, mark, frame);
    case "text":
      return paintText(canvas, mark, frame);
    case "mask":
      setPath(canvas, [mark.points], frame);
      canvas.fillStyle = "white";
      return canvas.fill();
    case "clip":
      setPath(canvas, [mark.points], frame);
      canvas.clip();
      return paintMarks(canvas, mark.marks, frame);
  }
}

function paintStroke(canvas: SKRSContext2D, { points, pen, width }: Stroke, frame: Frame): void {
  const penWidth = Math.max(THINNEST_LINE_MM, pen.weight) * PIXELS_PER_MM;
  const isWide = width * frame.pixelsPerUnit > penWidth;
  canvas.lineWidth = isWide ? width * frame.pixelsPerUnit : penWidth;
  canvas.lineCap = isWide ? "butt" : "round";
  canvas.lineJoin = isWide ? "miter" : "round";
  canvas.strokeStyle = css(inkOf(pen.colour));
  setDashes(
    canvas,
    pen.dashes.map((length) => length * frame.pixelsPerUnit),
  );
  setPath(canvas, [points], frame);
  if (isWide && endsWhereItStarts(points, frame)) canvas.closePath();
  canvas.stroke();
}

function paintFill(canvas: SKRSContext2D, fill: Fill, frame: Frame): void {
  setPath(canvas, fill.loops, frame);
  // A fill never hides the lines and text under it.
  canvas.globalCompositeOperation = "darken";
  const families = fill.pattern.filter((family) => !isTooFine(family, frame));
  if (families.length === 0) {
    canvas.fillStyle = isSymbol(fill, frame)
      ? css(inkOf(fill.colour))
      : css(fill.colour, FILL_STRENGTH);
    return canvas.fill("evenodd");
  }

  canvas.clip("evenodd");
  canvas.strokeStyle = css(inkOf(fill.colour), PATTERN_STRENGTH);
  canvas.lineCap = "round";
  for (const family of families) paintFamily(canvas, family, fill.loops.flat(), frame);
}

function paintText(canvas: SKRSContext2D, line: TextLine, frame: Frame): void {
  const axis = (index: number): Vector3 =>
    new Vector3().setFromMatrixColumn(line.transform, index).multiplyScalar(frame.pixelsPerUnit);
  const [right, up] = [axis(0), axis(1)];
  const start = toPixels(new Vector3().setFromMatrixPosition(line.transform), frame);
  // In the drawing y runs up. On the canvas and in its fonts it runs down.
  canvas.setTransform(right.x, -right.y, -up.x, up.y, start.x, start.y);
  canvas.fillStyle = css(inkOf(line.colour));
  for (const run of line.runs) {
    canvas.font = run.font;
    canvas.fillText(run.text, 0, 0);
    canvas.translate(run.width, 0);
  }
}

function setPath(canvas: SKRSContext2D, loops: Point[][], frame: Frame): void {
  canvas.beginPath();
  for (const loop of loops) {
    for (const [index, point] of loop.entries()) {
      const { x, y } = toPixels(point, frame);
      if (index === 0) canvas.moveTo(x, y);
      else canvas.lineTo(x, y);
    }
  }
}

function isSymbol(fill: Fill, frame: Frame): boolean {
  const isWhite = fill.colour.every((channel) => channel >= NEARLY_WHITE);
  if (isWhite) return false;
  const size = Math.max(...boundsOf([fill]).getSize(new Vector2()));
  return size * frame.pixelsPerUnit <= LARGEST_SYMBOL_MM * PIXELS_PER_MM;
}

function endsWhereItStarts(points: Point[], frame: Frame): boolean {
  const [first, last] = [points.at(0), points.at(-1)];
  return !!first && !!last && distance(first, last) * frame.pixelsPerUnit < 1;
}
