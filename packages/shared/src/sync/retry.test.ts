import { expect, test } from "vitest";
import { retryDelayMs } from "./retry";

test("retries wait 5 s, 30 s, 2 min, then 10 min for ever", () => {
  expect([1, 2, 3, 4, 500].map(retryDelayMs)).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
});
