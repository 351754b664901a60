import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { FontFlags, type TextStyle } from "@node-projects/acad-ts";
import { FONT_STYLES, fontPath } from "../sheets/font";
import { rectangle } from "./curves";
import type { TextLine, TextRun } from "./marks";
import { type Placement, placePoints, scaledBy, within } from "./placement";
import type { Span, TextFormat } from "./textCodes";

/** A CAD text's height is that of its capitals. This is their share of Arial's font size. */
const CAP_HEIGHT = 0.716;
/** Text is measured and drawn this high and then scaled, since a drawing's unit may be a mile. */
const LAYOUT_HEIGHT = 100;

for (const { bold, italic } of FONT_STYLES) {
  GlobalFonts.registerFromPath(fontPath({ bold, italic }), "Arimo", {
    weight: bold ? "bold" : "normal",
    style: italic ? "italic" : "normal",
  });
}
const ruler = createCanvas(1, 1).getContext("2d");

export function formatOf(style: TextStyle | null, height: number): TextFormat {
  const flags = style?.trueType ?? FontFlags.Regular;
  return { height, bold: (flags & FontFlags.Bold) !== 0, italic: (flags & FontFlags.Italic) !== 0 };
}

/** In drawing units. */
export function widthOf(spans: Span[]): number {
  const widths = spans.map(
    (span) => (runOf(span, span.height).width * span.height) / LAYOUT_HEIGHT,
  );
  return widths.reduce((sum, width) => sum + width, 0);
}

export function heightOf(spans: Span[]): number {
  return spans.reduce((tallest, span) => Math.max(tallest, span.height), 0);
}

/** One line of text whose baseline starts at the placement's origin, or none if it is blank. */
export function letter(spans: Span[], baseline: Placement): TextLine[] {
  const height = heightOf(spans);
  if (!(height > 0) || spans.every((span) => span.text.trim() === "")) return [];
  const capitals = rectangle({ x: 0, y: 0 }, { x: widthOf(spans), y: height });
  const scale = height / LAYOUT_HEIGHT;
  return [
    {
      kind: "text",
      points: placePoints(capitals, baseline),
      runs: spans.map((span) => runOf(span, height)),
      transform: within(baseline, scaledBy(scale, scale)).transform,
      colour: baseline.pen.colour,
    },
  ];
}

function runOf({ text, height, bold, italic }: Span, lineHeight: number): TextRun {
  const size = ((height / lineHeight) * LAYOUT_HEIGHT) / CAP_HEIGHT;
  const font = `${italic ? "italic " : ""}${bold ? "bold " : ""}${size.toFixed(2)}px Arimo`;
  ruler.font = font;
  return { text, font, width: ruler.measureText(text).width };
}
