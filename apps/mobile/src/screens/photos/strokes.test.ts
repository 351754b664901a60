import { expect, test } from "vitest";
import { shapeOfStroke, toMarkupPoint } from "./strokes";

test("a touch is stored as fractions of the photo", () => {
  expect(toMarkupPoint({ x: 100, y: 150 }, { width: 400, height: 300 })).toEqual([0.25, 0.5]);
});

test("a finger that slides off the photo stays on its edge", () => {
  expect(toMarkupPoint({ x: -20, y: 340 }, { width: 400, height: 300 })).toEqual([0, 1]);
});

test("an arrow points to where the finger lifted", () => {
  expect(
    shapeOfStroke("arrow", [
      [0, 0],
      [0.3, 0.9],
      [0.5, 0.5],
    ]),
  ).toEqual({ tool: "arrow", from: [0, 0], to: [0.5, 0.5] });
});

test("a tap draws no circle", () => {
  expect(shapeOfStroke("circle", [[0.5, 0.5]])).toBeNull();
});
