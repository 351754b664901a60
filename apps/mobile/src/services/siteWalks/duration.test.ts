import { expect, test } from "vitest";
import { formatDuration } from "./duration";

test.each([
  [-900, "0:00"],
  [7_000, "0:07"],
  [59_600, "1:00"],
  [3_723_000, "1:02:03"],
])("%i ms reads %s", (milliseconds, text) => {
  expect(formatDuration(milliseconds)).toBe(text);
});
