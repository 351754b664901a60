import { field } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { linesRule } from "./lines";

const problemOf = (pasted: string) =>
  linesRule(field.name).safeParse(pasted).error?.issues[0].message;

test("a line that is too long is named by its start", () => {
  expect(problemOf(`Hall\n${"Stair ".repeat(40)}`)).toBe(
    "“Stair Stair Stair Stair Stair …”: Use at most 200 characters.",
  );
});

test("more lines than a list holds are refused with the limit", () => {
  const lines = Array.from({ length: 1_001 }, (_, index) => `Flat ${index}`);

  expect(problemOf(lines.join("\n"))).toBe("Use at most 1000 entries.");
});
