import { expect, test } from "vitest";
import { bytesOf } from "../sheets/raster";
import { rectangle } from "./curves";
import { boxAround } from "./marks";
import { paint } from "./paint";

const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];
const square = rectangle({ x: 0, y: 0 }, { x: 100, y: 100 });
const frame = { width: 100, height: 100, bounds: boxAround(square), pixelsPerUnit: 1 };

function aStroke(pen = {}) {
  const points = [
    { x: 0, y: 50 },
    { x: 100, y: 50 },
  ];
  return {
    kind: "stroke",
    points,
    width: 0,
    pen: { colour: BLACK, weight: 0.5, dashes: [], ...pen },
  };
}

function aFill(fields = {}) {
  return { kind: "fill", loops: [square], colour: BLACK, pattern: [], ...fields };
}

function pixelOf(marks, x, y) {
  const start = (y * frame.width + x) * 4;
  return [...bytesOf(paint(marks, frame).pixels).subarray(start, start + 3)];
}

test("a yellow line is darkened to read on paper", () => {
  expect(pixelOf([aStroke({ colour: [255, 255, 0] })], 50, 50)).toEqual([95, 95, 0]);
});

test("a dash pattern that starts with a gap keeps its place", () => {
  const marks = [aStroke({ dashes: [-20, 30] })];

  expect([10, 35, 60].map((x) => pixelOf(marks, x, 50))).toEqual([WHITE, BLACK, WHITE]);
});

test("a large solid fill is light", () => {
  expect(pixelOf([aFill()], 50, 50)).toEqual([166, 166, 166]);
});

test("a fill doesn't hide a line under it", () => {
  expect(pixelOf([aStroke(), aFill()], 50, 50)).toEqual(BLACK);
});

test("an island in a fill stays bare", () => {
  const loops = [square, rectangle({ x: 40, y: 40 }, { x: 60, y: 60 })];

  expect(pixelOf([aFill({ loops })], 50, 50)).toEqual(WHITE);
});

test("a hatch's lines repeat from a base far outside it", () => {
  const family = { base: { x: 0, y: -9000.5 }, angle: 0, step: { x: 0, y: 10 }, dashes: [] };
  const marks = [aFill({ pattern: [family] })];

  expect([50, 55, 60].map((y) => pixelOf(marks, 50, y)[0])).toEqual([140, 255, 140]);
});

test("a cropped block is drawn only inside its outline", () => {
  const points = rectangle({ x: 0, y: 0 }, { x: 50, y: 100 });
  const marks = [{ kind: "clip", points, marks: [aStroke()] }];

  expect([25, 75].map((x) => pixelOf(marks, x, 50))).toEqual([BLACK, WHITE]);
});
