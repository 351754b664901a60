import { expect, test } from "vitest";
import { TASK_STATUSES } from "../entities";
import { isOverdue } from "./status";

test("only work that the contractor still owes can be overdue", () => {
  const overdue = TASK_STATUSES.filter((status) =>
    isOverdue({ status, dueDate: "2027-03-01" }, "2027-03-02"),
  );

  expect(overdue).toEqual(["open", "rejected"]);
});

test("a task isn't overdue on its due date", () => {
  expect(isOverdue({ status: "open", dueDate: "2027-03-01" }, "2027-03-01")).toBe(false);
});

test("a task with no due date is never overdue", () => {
  expect(isOverdue({ status: "open", dueDate: null }, "2027-03-01")).toBe(false);
});
