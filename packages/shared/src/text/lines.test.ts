import { expect, test } from "vitest";
import { newLines, readLines } from "./lines";

test.each([
  ["Windows line ends", "Flat 1\r\nFlat 2\r\n"],
  ["old Mac line ends", "Flat 1\rFlat 2"],
  ["a byte order mark", "\uFEFFFlat 1\nFlat 2"],
  ["empty lines", "\nFlat 1\n \n\t\nFlat 2\n\n"],
  ["stray spaces", "  Flat   1 \n Flat 2"],
  ["non-breaking spaces", "Flat\u00A01\u00A0\nFlat\u202F2"],
  ["invisible characters", "\u200BFlat 1\n\u202AFlat 2\u202C"],
  ["trailing tabs", "Flat 1\t\t\nFlat 2\t"],
  ["quoted cells", '"Flat 1"\t\r\n"Flat 2"'],
  ["a line break in a cell", '"Flat\n1"\r\nFlat 2'],
  ["bullets", "• Flat 1\n\uF0B7\tFlat 2"],
  ["dashes and stars for bullets", "- Flat 1\n  * Flat 2"],
  ["two columns", "Flat\t1\nFlat\t2"],
])("a list with %s reads like a clean one", (_, pasted) => {
  expect(readLines(pasted)).toEqual(["Flat 1", "Flat 2"]);
});

test.each(["2.03", "Flat 1, east", "-1", "1. OG", 'Pipe 3/4"', '"A" wing', "Paint; touch up"])(
  "%s stays as it is",
  (line) => {
    expect(readLines(line)).toEqual([line]);
  },
);

test("a quote that a spreadsheet doubled is single again", () => {
  expect(readLines('"Pipe 3/4"" leaks"')).toEqual(['Pipe 3/4" leaks']);
});

test("a repeated line is kept once, as first written", () => {
  expect(newLines(["Hall", "Bath", "HALL"])).toEqual(["Hall", "Bath"]);
});

test("a line that is known already is left out", () => {
  expect(newLines(["hall", "Bath"], ["Hall"])).toEqual(["Bath"]);
});
