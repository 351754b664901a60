import { expect, test } from "vitest";
import { extendsTrack, positionNow, thinned, trackMetres } from "./track";

const START = Date.parse("2027-03-01T08:00:00.000Z");
const after = (seconds: number) => new Date(START + seconds * 1_000);

function aPoint({ seconds = 0, metresNorth = 0, accuracy = 5 as number | null } = {}) {
  return { lat: 60 + metresNorth / 111_413, lng: 10, accuracy, t: after(seconds).toISOString() };
}

function aWalk(fromHour: number, hours: number) {
  return Array.from({ length: hours * 720 }, (_, step) =>
    aPoint({ seconds: fromHour * 3_600 + step * 5 }),
  );
}

test("a step after five seconds extends the track", () => {
  expect(extendsTrack(aPoint(), aPoint({ seconds: 5, metresNorth: 6 }))).toBe(true);
});

test.each([
  ["a second after the last", { seconds: 1, metresNorth: 6 }],
  ["while standing still", { seconds: 60, metresNorth: 1 }],
  ["rougher than 30 m", { seconds: 60, metresNorth: 80, accuracy: 31 }],
])("a fix %s adds nothing to the track", (_name, fix) => {
  expect(extendsTrack(aPoint(), aPoint(fix))).toBe(false);
});

test("a fix accurate to 30 m gives a photo its position", () => {
  expect(positionNow(aPoint({ accuracy: 30 }), after(2))).toEqual({ lat: 60, lng: 10 });
});

test.each([31, null])("a fix with the accuracy %s gives a photo no position", (accuracy) => {
  expect(positionNow(aPoint({ accuracy }), after(2))).toBeNull();
});

test("the last fix before going indoors gives a later photo no position", () => {
  expect(positionNow(aPoint(), after(60))).toBeNull();
});

test("an hour's track keeps every point", () => {
  expect(thinned(aWalk(0, 1))).toHaveLength(720);
});

test("twelve hours on the move are thinned to a point every 40 seconds", () => {
  expect(thinned(aWalk(0, 12))).toHaveLength(1_080);
});

test("thinning after each hour gives the same track as thinning once", () => {
  const hours = Array.from({ length: 12 }, (_, hour) => aWalk(hour, 1));

  const track = hours.reduce((soFar, hour) => thinned([...soFar, ...hour]));

  expect(track).toEqual(thinned(hours.flat()));
});

test("a track there and back is as long as both ways", () => {
  expect(trackMetres([aPoint(), aPoint({ metresNorth: 50 }), aPoint()])).toBeCloseTo(100, 1);
});
