import { expect, test } from "vitest";
import { rectangle } from "./curves";
import { frameAround, withoutStrays } from "./frame";

function aBox(x, y, size = 10, kind = "stroke") {
  return [{ kind, points: rectangle({ x, y }, { x: x + size, y: y + size }) }];
}

function rooms(count, left = 0) {
  return Array.from({ length: count }, (_, index) => aBox(left + index * 10, 0));
}

test("one object far from the plan is left out", () => {
  expect(withoutStrays([...rooms(10), aBox(5000, 0)])).toEqual(rooms(10));
});

test("a legend left at the origin of a survey is left out", () => {
  expect(withoutStrays([...rooms(6), ...rooms(10, 674_000)])).toEqual(rooms(10, 674_000));
});

test("an object with a damaged coordinate is left out", () => {
  expect(withoutStrays([...rooms(2), aBox(NaN, 0)])).toEqual(rooms(2));
});

test("a second building some way off stays", () => {
  expect(withoutStrays([...rooms(10), ...rooms(4, 1000)])).toHaveLength(14);
});

test("a wide boundary around the plan stays", () => {
  expect(withoutStrays([...rooms(10), aBox(-1000, -1000, 2000)])).toHaveLength(11);
});

test("a plan gets the long edge of an A1 sheet", () => {
  expect(frameAround(aBox(0, 0, 1000)).width).toBe(6622);
});

test("a plan with small print gets the pixels to read it", () => {
  expect(frameAround([...aBox(0, 0, 1000), ...aBox(0, 0, 2, "text")]).width).toBe(7280);
});

test("no print is so small that the sheet passes 100 megapixels", () => {
  const frame = frameAround([...aBox(0, 0, 1000), ...aBox(0, 0, 0.001, "text")]);

  expect(frame).toMatchObject({ width: 10_000, height: 10_000 });
});
