import { expect, test } from "vitest";
import { parseParagraphs } from "./textCodes";

const plain = { height: 2, bold: false, italic: false };

test.each([
  ["%%c110 at 45%%D %%p2", ["Ø110 at 45° ±2"]],
  ["\\U+0141azienka", ["Łazienka"]],
  ["Hall\\P\\PStair", ["Hall", "", "Stair"]],
  ["\\A1;\\pxqc;{\\C1;\\W0.8;\\LFire door\\l}", ["Fire door"]],
  ["\\{A\\\\B\\}", ["{A\\B}"]],
  ['3{\\H0.7x;\\S1#2;}"', ['3\u00a01/2"']],
  ["12 m\\S2^ ;", ["12 m²"]],
  ["Cut \\fArial", ["Cut Arial"]],
])("%s reads as %j", (value, lines) => {
  const paragraphs = parseParagraphs(value, plain);

  expect(paragraphs.map((spans) => spans.map((span) => span.text).join(""))).toEqual(lines);
});

test("a format ends with its braces", () => {
  expect(parseParagraphs("{\\fArial|b1|i0;\\H1.5x;Hall} 12", plain)).toEqual([
    [
      { text: "Hall", height: 3, bold: true, italic: false },
      { text: " 12", ...plain },
    ],
  ]);
});
