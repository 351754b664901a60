import { expect, test } from "vitest";
import { formatDay, formatInstant } from "./formatting";

test("a day of this year is written without the year", () => {
  expect(formatDay("2027-01-14", "2027-06-01")).toBe("14 Jan");
});

test("a day of another year is written with it", () => {
  expect(formatDay("2028-01-14", "2027-06-01")).toBe("14 Jan 2028");
});

test("a moment is written as a clock on site shows it", () => {
  expect(formatInstant("2027-01-13T23:38:00.000Z", "Europe/Oslo")).toBe("14 Jan 2027, 00:38");
});
