import { expect, test } from "vitest";
import { fitToFrame } from "./sketch";

const FRAME = { width: 400, height: 200 };
const GATE = { lat: 60, lng: 10 };

test("a walk to the north-east runs up and to the right, true to shape", () => {
  // At 60° a degree of longitude is half as long as one of latitude.
  const end = { lat: 60.001, lng: 10.002 };

  expect(fitToFrame([GATE, end], FRAME)(end)).toEqual({
    x: expect.closeTo(285, 0),
    y: expect.closeTo(15, 0),
  });
});

test("a single position stands in the middle", () => {
  expect(fitToFrame([GATE], FRAME)(GATE)).toEqual({ x: 200, y: 100 });
});
