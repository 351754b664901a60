import { expect, test } from "vitest";
import { isMarkupJson, readMarkup } from "./shapes";

const penOf = (length: number) => ({ tool: "pen", points: Array(length).fill([0.5, 0.5]) });

test("a photo with no markup has no shapes", () => {
  expect(readMarkup(null)).toEqual([]);
});

test("markup may hold 10,000 points", () => {
  expect(isMarkupJson(JSON.stringify([penOf(5_000), penOf(5_000)]))).toBe(true);
});

test.each([
  ["more than 10,000 points in all", [penOf(5_000), penOf(5_001)]],
  ["more than 200 shapes", Array(201).fill(penOf(1))],
  ["a line with no points", [penOf(0)]],
  ["a point outside the photo", [{ tool: "arrow", from: [0, 0], to: [1.1, 0] }]],
  ["an unknown tool", [{ tool: "spray" }]],
])("markup with %s is refused", (_name, shapes) => {
  expect(isMarkupJson(JSON.stringify(shapes))).toBe(false);
});

test("markup that isn't JSON is refused", () => {
  expect(isMarkupJson("[{")).toBe(false);
});
