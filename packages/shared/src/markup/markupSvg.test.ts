import { expect, test } from "vitest";
import { layOutMarkup, markupSvg } from "./markupSvg";
import type { MarkupShape } from "./shapes";

const size = { width: 1200, height: 600 };
const pathOf = (shape: MarkupShape) => layOutMarkup([shape], size).paths[0];

test("a pen's points are fractions of each side of the photo", () => {
  expect(
    pathOf({
      tool: "pen",
      points: [
        [0, 0],
        [0.5, 0.5],
      ],
    }),
  ).toBe("M0.0 0.0L600.0 300.0l0 0");
});

test("a circle stays round on a photo that isn't square", () => {
  expect(pathOf({ tool: "circle", centre: [0.5, 0.5], edge: [0.5, 1] })).toBe(
    "M600.0 600.0A300.0 300.0 0 0 0 600.0 0.0A300.0 300.0 0 0 0 600.0 600.0",
  );
});

test("an arrow's head is where the finger lifted", () => {
  expect(pathOf({ tool: "arrow", from: [0, 0.5], to: [0.5, 0.5] })).toBe(
    "M0.0 300.0L600.0 300.0l0 0M548.0 270.0L600.0 300.0L548.0 330.0l0 0",
  );
});

test("a line's width goes by the photo's long side", () => {
  expect(layOutMarkup([], size).inkWidth).toBe(10);
});

test("a line stays visible on a thumbnail", () => {
  expect(layOutMarkup([], { width: 60, height: 45 }).inkWidth).toBe(1.5);
});

test("text on a thumbnail covers no more of it than on the photo", () => {
  expect(layOutMarkup([], { width: 60, height: 45 }).fontSize).toBe(2.75);
});

test("a label's text can't become part of the SVG", () => {
  const { markup } = markupSvg([{ tool: "text", at: [0.5, 0.5], text: "</text><image>" }], size);

  expect(markup).toContain('<text x="600" y="300">&#60;/text&#62;&#60;image&#62;</text>');
});
