import { expect, test } from "vitest";
import { aTask } from "../../../../test/support/builders";
import { creating, deleting, moving, updating, type Item } from "../../../../test/support/items";
import type { Task } from "../entities";
import { replayItem } from "./replay";

const seen = aTask({ title: "Crack", moveCount: 1 });
const replay = (task: Task, item: Item) =>
  replayItem(task, { ...item, editedAt: "2027-03-01T09:00:00.000Z" });

test("a waiting edit shows even over someone else's later one", () => {
  const pulled = { ...seen, title: "Theirs", editTimes: { title: "2027-03-03T09:00:00.000Z" } };

  expect(replay(pulled, updating("task", seen, { title: "Mine" })).title).toBe("Mine");
});

test("a waiting edit leaves the fields that others changed", () => {
  const pulled = { ...seen, dueDate: "2027-04-01" };

  expect(replay(pulled, updating("task", seen, { title: "Mine" })).dueDate).toBe("2027-04-01");
});

test("a waiting move counts on from the moves that the person saw, so the next is as stale", () => {
  const reopened = { ...seen, moveCount: 4 };

  const shown = replay(reopened, moving("task", seen, "fixed"));

  expect(shown).toMatchObject({ status: "fixed", moveCount: 2 });
});

test("a waiting delete shows", () => {
  expect(replay(seen, deleting("task", seen)).deleted).toBe(true);
});

test("a waiting create gives way to the row that the server already has", () => {
  const numbered = { ...seen, number: 7 };

  expect(replay(numbered, creating("task", { title: "First" }, seen.id))).toEqual(numbered);
});
