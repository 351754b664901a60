import { expect, test } from "vitest";
import { aDrawing, aTask } from "../../../../../test/support/builders";
import { placeOnGround, taskAt } from "./places";

// 111.6 m by 55.8 m, which at 60° north is 0.002° of longitude by 0.0005° of latitude.
const PLAN = aDrawing({
  width: 2000,
  height: 1000,
  tilesUrl: "/media/plan.zip",
  georef: { lat: 60, lng: 10, rotation: 0, scale: 111.6 },
});

test("a pin on a georeferenced sheet counts before the task's GPS position", () => {
  const task = aTask({ pinX: 0.25, pinY: 1, lat: 61, lng: 11 });

  expect(placeOnGround(task, PLAN)).toEqual({
    lat: expect.closeTo(59.9995, 5),
    lng: expect.closeTo(10.0005, 5),
  });
});

test("a pin on a sheet that isn't georeferenced has no place on the map", () => {
  expect(placeOnGround(aTask({ pinX: 0.25, pinY: 1 }), { ...PLAN, georef: null })).toBeNull();
});

test("a task placed within the sheet gets its pin there", () => {
  expect(taskAt({ lat: 59.9999, lng: 10.0015 }, PLAN)).toMatchObject({
    drawingId: PLAN.id,
    areaId: PLAN.areaId,
    pinX: expect.closeTo(0.75),
    pinY: expect.closeTo(0.2),
  });
});

test("a task placed beside the sheet gets only its position", () => {
  expect(taskAt({ lat: 60.0001, lng: 10.0015 }, PLAN)).toEqual({ lat: 60.0001, lng: 10.0015 });
});
