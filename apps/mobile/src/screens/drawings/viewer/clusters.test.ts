import { expect, test } from "vitest";
import { centredOn, middleOf, outlookOf } from "../../../components/zoom/camera";
import { clusterPins } from "./clusters";

const SHEET = { width: 10_000, height: 10_000 };
const WHOLE_SHEET = { x: 0, y: 0, ...SHEET };

function aPin(x: number, y: number) {
  return { id: `${x},${y}`, number: 1, status: "open" as const, x, y };
}

test("pins too close to tap apart join into one marker", () => {
  const clusters = clusterPins([aPin(0.5, 0.5), aPin(0.52, 0.5)], SHEET, {
    ...WHOLE_SHEET,
    scale: 0.1,
  });

  expect(clusters.map(({ pins }) => pins.length)).toEqual([2]);
});

test("the same pins part when the sheet is zoomed in", () => {
  const clusters = clusterPins([aPin(0.5, 0.5), aPin(0.52, 0.5)], SHEET, {
    ...WHOLE_SHEET,
    scale: 0.2,
  });

  expect(clusters.map(({ pins }) => pins.length)).toEqual([1, 1]);
});

test("a pin that is out of view gets no marker", () => {
  expect(
    clusterPins([aPin(0.9, 0.9)], SHEET, { x: 0, y: 0, width: 500, height: 500, scale: 1 }),
  ).toEqual([]);
});

test.each([0.04, 0.09, 0.13, 0.18, 0.25, 1])(
  "at a scale of %d, 2,000 evenly spread pins give a phone at most 150 markers",
  (scale) => {
    const pins = Array.from({ length: 2000 }, (_, index) =>
      aPin((index % 50) / 50, Math.floor(index / 50) / 40),
    );
    const viewport = { width: 400, height: 600 };
    const outlook = outlookOf(centredOn(middleOf(SHEET), scale, viewport), viewport);

    expect(clusterPins(pins, SHEET, outlook).length).toBeLessThanOrEqual(150);
  },
);
