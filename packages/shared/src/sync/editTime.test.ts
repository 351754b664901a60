import { expect, test } from "vitest";
import { correctEditTime } from "./editTime";

const now = new Date("2027-03-01T09:00:00.000Z");

test.each(["2025", "2027", "2028"])(
  "an hour-old edit from a phone set to %s is an hour old",
  (year) => {
    const time = correctEditTime(`${year}-03-01T08:00:00.000Z`, `${year}-03-01T09:00:00.000Z`, now);

    expect(time).toBe("2027-03-01T08:00:00.000Z");
  },
);

test("an edit is never later than now, though the phone's clock was set back after it", () => {
  const time = correctEditTime("2028-01-01T00:00:00.000Z", "2027-03-01T09:00:00.000Z", now);

  expect(time).toBe("2027-03-01T09:00:00.000Z");
});
