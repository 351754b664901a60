import { expect, test } from "vitest";
import { createTurns } from "./turns";

const neverEnding = () => new Promise(() => undefined);

test("only so many run together under one key", () => {
  const turns = createTurns();
  const started: number[] = [];

  for (const number of [1, 2, 3]) {
    void turns("a", 2, () => {
      started.push(number);
      return neverEnding();
    });
  }

  expect(started).toEqual([1, 2]);
});

test("those who wait run in the order they came", async () => {
  const turns = createTurns();
  const order: number[] = [];

  await Promise.all([1, 2, 3].map((number) => turns("a", 1, async () => order.push(number))));

  expect(order).toEqual([1, 2, 3]);
});

test("a full key doesn't hold up another", async () => {
  const turns = createTurns();
  void turns("a", 1, neverEnding);

  expect(await turns("b", 1, async () => "done")).toBe("done");
});

test("work that fails gives up its turn", async () => {
  const turns = createTurns();

  const [, next] = await Promise.allSettled([
    turns("a", 1, () => Promise.reject(new Error("No"))),
    turns("a", 1, async () => "done"),
  ]);

  expect(next).toEqual({ status: "fulfilled", value: "done" });
});
