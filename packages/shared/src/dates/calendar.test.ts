import { expect, test } from "vitest";
import { dayIn, daysBetween, isTimeZone, plusDays, plusYears, wallClock } from "./calendar";

test.each([
  ["Europe/Kyiv", "2027-03-01T22:00:00.000Z", "2027-03-02"],
  ["Europe/Oslo", "2027-03-01T22:59:59.999Z", "2027-03-01"],
  ["Europe/Oslo", "2027-03-01T23:00:00.000Z", "2027-03-02"],
  ["Europe/Oslo", "2027-07-01T22:00:00.000Z", "2027-07-02"],
  ["America/Los_Angeles", "2027-01-01T07:59:00.000Z", "2026-12-31"],
  ["Pacific/Kiritimati", "2027-03-01T10:00:00.000Z", "2027-03-02"],
])("in %s, %s falls on %s", (timeZone, moment, day) => {
  expect(dayIn(timeZone, new Date(moment))).toBe(day);
});

test("the hour after midnight reads 00, not 24", () => {
  expect(wallClock(new Date("2027-03-01T00:05:00Z"), "UTC").time).toBe("00:05");
});

test("a made-up place is no time zone", () => {
  expect(isTimeZone("Europe/Atlantis")).toBe(false);
});

test("adding days crosses the end of a year", () => {
  expect(plusDays("2026-12-30", 3)).toBe("2027-01-02");
});

test("a year after a leap day is the last of February", () => {
  expect(plusYears("2028-02-29", 1)).toBe("2029-02-28");
});

test("the short day when summer time starts counts as a whole one", () => {
  expect(daysBetween("2027-03-27", "2027-03-29")).toBe(2);
});
