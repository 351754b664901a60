import {
  Arc,
  AttachmentPointType,
  Hatch,
  HatchBoundaryPath,
  HatchBoundaryPathArc,
  LwPolyline,
  MText,
  Spline,
  TextEntity,
  TextHorizontalAlignment,
  XY,
} from "@node-projects/acad-ts";
import { Matrix4 } from "three";
import { expect, test } from "vitest";
import { at } from "../../../../test/support/dwgFiles";
import { boundsOf } from "./marks";
import { DEFAULT_PEN } from "./pens";
import { traceShape } from "./traceShape";

function marksOf(entity, fields = {}) {
  return traceShape(Object.assign(entity, fields), { transform: new Matrix4(), pen: DEFAULT_PEN });
}

/** Left, bottom, right and top, to a tenth. */
function edgesOf(entity, fields) {
  const { min, max } = boundsOf(marksOf(entity, fields));
  return [...min, ...max].map((edge) => Math.round(edge * 10) / 10 + 0);
}

function linesOf(entity, fields) {
  return marksOf(entity, fields).map((line) => line.runs.map((run) => run.text).join(""));
}

test("an arc runs anticlockwise, also through zero degrees", () => {
  expect(edgesOf(new Arc(at(0, 0), 5, 1.5 * Math.PI, Math.PI / 2))).toEqual([0, -5, 5, 5]);
});

test.each([
  [1, [0, -5, 10, 0]],
  [-1, [0, 0, 10, 5]],
])("a bulge of %i makes a half circle on its own side", (bulge, edges) => {
  const polyline = new LwPolyline([new XY(0, 0), new XY(10, 0)]);
  polyline.vertices[0].bulge = bulge;

  expect(edgesOf(polyline)).toEqual(edges);
});

test("a polyline that narrows to a point is as wide as it starts", () => {
  const arrow = new LwPolyline([new XY(0, 0), new XY(10, 0)]);
  arrow.vertices[0].startWidth = 4;

  expect(edgesOf(arrow)).toEqual([0, -2, 10, 2]);
});

test("a spline bends towards its control points without reaching them", () => {
  const controlPoints = [at(0, 0), at(5, 10), at(10, 0)];

  const edges = edgesOf(new Spline(), { degree: 2, knots: [0, 0, 0, 1, 1, 1], controlPoints });

  expect(edges).toEqual([0, 0, 10, 5]);
});

test("a hatch's clockwise edge measures its angles clockwise", () => {
  const quarter = { radius: 5, startAngle: 0, endAngle: Math.PI / 2, counterClockWise: false };
  const edge = Object.assign(new HatchBoundaryPathArc(), quarter);

  expect(edgesOf(new Hatch(), { paths: [new HatchBoundaryPath([edge])] })).toEqual([0, -5, 5, 0]);
});

test("right-aligned text ends at its anchor", () => {
  const horizontalAlignment = TextHorizontalAlignment.Right;
  const fields = { height: 2, horizontalAlignment, alignmentPoint: at(50, 10) };

  expect(edgesOf(new TextEntity("Hall"), fields).slice(1)).toEqual([10, 50, 12]);
});

test("fitted text fills the room between its two points", () => {
  const fields = {
    height: 2,
    horizontalAlignment: TextHorizontalAlignment.Fit,
    alignmentPoint: at(50, 0),
  };

  expect(edgesOf(new TextEntity("Hall"), fields)).toEqual([0, 0, 50, 2]);
});

test("a note attached by its middle reaches as far up as down", () => {
  const fields = { height: 3, attachmentPoint: AttachmentPointType.MiddleLeft };

  const [, bottom, , top] = edgesOf(new MText("Hall\\P12 m²"), fields);

  expect([bottom, top]).toEqual([-4, 4]);
});

test("a note wraps at its box", () => {
  const lines = linesOf(new MText("FIRE DOOR KEEP SHUT"), { height: 1, rectangleWidth: 9 });

  expect(lines).toEqual(["FIRE DOOR", "KEEP SHUT"]);
});

test("a line just too long for its box is squeezed into it", () => {
  expect(edgesOf(new MText("FIRE DOOR"), { height: 1, rectangleWidth: 7 })).toEqual([0, -1, 7, 0]);
});
