import { expect, test } from "vitest";
import { openingView, pinsAround, type MapTask } from "./mapTasks";

function aRowOfTasks(length: number): MapTask[] {
  return Array.from({ length }, (_, index) => ({
    id: String(index),
    number: index,
    status: "open",
    lat: 60 + index / 10_000,
    lng: 10,
  }));
}

test("of 10,000 tasks the map gets 200", () => {
  expect(pinsAround({ lat: 60, lng: 10 }, aRowOfTasks(10_000))).toHaveLength(200);
});

test("the tasks that the map gets are those nearest its middle", () => {
  const pins = pinsAround({ lat: 60.50005, lng: 10 }, aRowOfTasks(10_000));

  expect([pins[0].id, pins[199].id]).toEqual(["4901", "5100"]);
});

test("without a georeferenced drawing the map opens on the tasks", () => {
  expect(openingView({ drawings: [], tasks: aRowOfTasks(11) }, undefined)).toMatchObject({
    southWest: { lat: expect.closeTo(59.9999, 6) },
    northEast: { lat: expect.closeTo(60.0011, 6) },
  });
});
