import fc from "fast-check";
import { expect, test } from "vitest";
import { georefFrom, groundToPin, isAccurate, pinToGround } from "./georef";

const SHEET = { width: 4000, height: 2000 };

// At 60° north, 100 m is 0.000898° of latitude and 0.001792° of longitude.
const NORTH_UP = { lat: 60, lng: 10, rotation: 0, scale: 200 };

test("a sheet's lower right corner lies south-east of its upper left", () => {
  const corner = pinToGround(NORTH_UP, SHEET, { x: 1, y: 1 });

  expect(corner).toEqual({ lat: expect.closeTo(59.999102, 5), lng: expect.closeTo(10.003584, 5) });
});

test("when a sheet's up is east, its right edge lies to the south", () => {
  const corner = pinToGround({ ...NORTH_UP, rotation: 90 }, SHEET, { x: 1, y: 0 });

  expect(corner).toEqual({ lat: expect.closeTo(59.998205, 5), lng: expect.closeTo(10, 5) });
});

test("two points along the top edge put a third one below them, unmirrored", () => {
  const georef = georefFrom(
    SHEET,
    { pin: { x: 0.25, y: 0 }, position: { lat: 60, lng: 10 } },
    { pin: { x: 0.75, y: 0 }, position: { lat: 60, lng: 10.001792 } },
  );

  const third = georef && groundToPin(georef, SHEET, { lat: 59.999551, lng: 10 });

  expect(third).toEqual({ x: expect.closeTo(0.25), y: expect.closeTo(0.5) });
});

test("any two far corners give back the georeference that they came from", () => {
  const georefs = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.integer({ min: -179, max: 179 }),
    rotation: fc.integer({ min: -180, max: 180 }),
    scale: fc.integer({ min: 10, max: 2000 }),
  });

  fc.assert(
    fc.property(georefs, (truth) => {
      const at = (x: number, y: number) => ({
        pin: { x, y },
        position: pinToGround(truth, SHEET, { x, y }),
      });
      const found = georefFrom(SHEET, at(0.9, 0.2), at(0.1, 0.8));

      expect(found && groundToPin(found, SHEET, at(0.7, 0.9).position)).toEqual({
        x: expect.closeTo(0.7),
        y: expect.closeTo(0.9),
      });
    }),
    { seed: 1 },
  );
});

test("the same position given twice is no georeference", () => {
  const position = { lat: 60, lng: 10 };

  expect(
    georefFrom(SHEET, { pin: { x: 0, y: 0 }, position }, { pin: { x: 1, y: 1 }, position }),
  ).toBeNull();
});

test.each([
  [30, true],
  [30.1, false],
  [null, false],
])("a fix with an accuracy of %s m may place a task: %s", (accuracy, expected) => {
  expect(isAccurate({ accuracy })).toBe(expected);
});
