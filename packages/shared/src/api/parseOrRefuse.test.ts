import { expect, test } from "vitest";
import { taskFields } from "../entities";
import { fieldLabel, parseOrRefuse } from "./parseOrRefuse";

test("a refusal names the field as people know it", () => {
  const fields = { type: "snag", title: "Crack", dueDate: "2027-02-30" };

  expect(() => parseOrRefuse(taskFields, fields)).toThrow("Due date: This is not a valid date.");
});

test("an unknown field's name is cut down to what is safe to store", () => {
  expect(fieldLabel("a\0b.c\uD83D")).toBe("a_b_c_");
});

test.each(["constructor", "toString", "__proto__"])("a field called %s is only a name", (name) => {
  expect(fieldLabel(name)).toBe(name);
});
