import { expect, test } from "vitest";
import { formatTaskNumber } from "./names";

test("a task's number has no thousands separator", () => {
  expect(formatTaskNumber(12_142)).toBe("#12142");
});

test("a task that the server hasn't numbered is #pending", () => {
  expect(formatTaskNumber(null)).toBe("#pending");
});
