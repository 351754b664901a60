import { expect, test } from "vitest";
import { createRecentResults } from "./recentResults";

test("work with a recent key gives the earlier result", async () => {
  const recent = createRecentResults<string>();
  await recent("a", async () => "first");

  expect(await recent("a", async () => "second")).toBe("first");
});

test("a result is forgotten after twenty others", async () => {
  const recent = createRecentResults<string>();
  await recent("a", async () => "first");
  for (let other = 0; other < 20; other++) await recent(`${other}`, async () => "other");

  expect(await recent("a", async () => "second")).toBe("second");
});
