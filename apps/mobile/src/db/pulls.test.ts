import { expect, test } from "vitest";
import { reckonServerTime } from "./pulls";
import type { Pull } from "./schema";

const HOUR_MS = 3_600_000;
const anHourSlow = { serverTime: "2027-03-01T09:00:00.000Z", clockError: HOUR_MS } as Pull;

test("the phone's clock is corrected by its error at the last pull", () => {
  const time = reckonServerTime(anHourSlow, new Date("2027-03-01T12:00:00Z"));

  expect(time.toISOString()).toBe("2027-03-01T13:00:00.000Z");
});

test("setting the phone's clock back can't reach before the last pull", () => {
  const time = reckonServerTime(anHourSlow, new Date("2027-02-01T12:00:00Z"));

  expect(time.toISOString()).toBe("2027-03-01T09:00:00.000Z");
});
