import { expect, test } from "vitest";
import { TASK_TYPES } from "../entities";
import { isReview, reviewDueDate } from "./reviews";

test("two of the task types are reviews", () => {
  expect(TASK_TYPES.filter(isReview)).toEqual(["review1y", "review5y"]);
});

test("a 1-year review is due a year after handover", () => {
  expect(reviewDueDate("review1y", "2027-06-15")).toBe("2028-06-15");
});

test("a 5-year review is due five years after handover", () => {
  expect(reviewDueDate("review5y", "2027-06-15")).toBe("2032-06-15");
});
