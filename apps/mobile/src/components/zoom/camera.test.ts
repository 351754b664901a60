import fc from "fast-check";
import { expect, test } from "vitest";
import { outlookOf, pannedBy, toContent, zoomedBy } from "./camera";

const A0 = { width: 9362, height: 6622 };
const VIEWPORT = { width: 400, height: 600 };

const cameras = fc.record({
  x: fc.integer({ min: -18_000, max: 200 }),
  y: fc.integer({ min: -13_000, max: 300 }),
  scale: fc.integer({ min: 43, max: 2000 }).map((thousandths) => thousandths / 1000),
});

test("what lies between the fingers stays there during a pinch", () => {
  const fingers = { x: 100, y: 200 };

  const zoomed = zoomedBy({ x: -900, y: -800, scale: 0.5 }, 2, fingers, A0, VIEWPORT);

  expect(toContent(zoomed, fingers)).toEqual({ x: 2000, y: 2000 });
});

test("a pinch zooms out no further than to the whole sheet", () => {
  const zoomed = zoomedBy(
    { x: 0, y: 0, scale: 0.5 },
    0.01,
    { x: 0, y: 0 },
    { width: 4000, height: 3000 },
    VIEWPORT,
  );

  expect(zoomed.scale).toBe(0.1);
});

test("a pan stops when the sheet's corner reaches the middle of the screen", () => {
  const panned = pannedBy({ x: 0, y: 0, scale: 1 }, { x: 5000, y: 5000 }, A0, VIEWPORT);

  expect(panned).toEqual({ x: 200, y: 300, scale: 1 });
});

test("a pan across a whole screen gives React five outlooks, not one a frame", () => {
  const frames = Array.from({ length: 400 }, (_, frame) => ({
    x: -1050 - frame,
    y: -1000,
    scale: 1,
  }));

  const outlooks = new Set(frames.map((camera) => JSON.stringify(outlookOf(camera, VIEWPORT))));

  expect(outlooks.size).toBe(5);
});

test("the outlook covers all that is on the screen", () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const { x, y, width, height } = outlookOf(camera, VIEWPORT);
      const first = toContent(camera, { x: 0, y: 0 });
      const last = toContent(camera, { x: VIEWPORT.width, y: VIEWPORT.height });

      expect(
        Math.min(first.x - x, first.y - y, x + width - last.x, y + height - last.y),
      ).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});
