import { BackgroundFillFlags, type MText } from "@node-projects/acad-ts";
import type { Point } from "@plumbmark/shared/tiles";
import { Matrix4, Vector3 } from "three";
import { rectangle } from "./curves";
import { formatOf, heightOf, letter, widthOf } from "./lettering";
import type { Mark } from "./marks";
import { movedTo, type Placement, placePoints, scaledBy, within } from "./placement";
import { parseParagraphs, type Span } from "./textCodes";

/** From one baseline to the next, in heights. */
const LINE_PITCH = 5 / 3;
/** Our font may be wider than the author's. A line this much too long is squeezed, not wrapped. */
const MAX_SQUEEZE = 1.15;
const HAS_BACKGROUND =
  BackgroundFillFlags.UseBackgroundFillColor | BackgroundFillFlags.UseDrawingWindowColor;

interface Row {
  spans: Span[];
  /** From the top of the text down to this row's baseline. */
  depth: number;
}

export function traceMultilineText(text: MText, outer: Placement): Mark[] {
  if (!(text.height > 0)) return [];
  const widthFactor = text.style.width || 1;
  const boxWidth = text.rectangleWidth > 0 ? text.rectangleWidth / widthFactor : Infinity;
  const rows = rowsOf(text, boxWidth * MAX_SQUEEZE);
  // The nine attachment points count row by row from 1, at the top left.
  const across = ((text.attachmentPoint - 1) % 3) / 2;
  const down = Math.floor((text.attachmentPoint - 1) / 3) / 2;
  const top = down * (rows.at(-1)?.depth ?? 0);
  const frame = within(outer, movedTo(text.insertPoint), axesOf(text), scaledBy(widthFactor, 1));

  const masks: Mark[] = [];
  const lines = rows.flatMap(({ spans, depth }) => {
    const width = widthOf(spans);
    const fitsSqueezed = width > boxWidth && width <= boxWidth * MAX_SQUEEZE;
    const squeeze = scaledBy(fitsSqueezed ? boxWidth / width : 1, 1);
    const baseline = within(frame, squeeze, movedTo({ x: -across * width, y: top - depth }));
    masks.push({ kind: "mask", points: placePoints(backdrop(width, heightOf(spans)), baseline) });
    return letter(spans, baseline);
  });
  return text.backgroundFillFlags & HAS_BACKGROUND ? [...masks, ...lines] : lines;
}

function rowsOf(text: MText, maxWidth: number): Row[] {
  const paragraphs = parseParagraphs(text.value, formatOf(text.style, text.height));
  const pitch = LINE_PITCH * (text.lineSpacing || 1);
  let depth = 0;
  return paragraphs
    .flatMap((paragraph) => wrap(paragraph, maxWidth))
    .map((spans, index) => {
      depth += (heightOf(spans) || text.height) * (index === 0 ? 1 : pitch);
      return { spans, depth };
    });
}

function wrap(paragraph: Span[], maxWidth: number): Span[][] {
  if (widthOf(paragraph) <= maxWidth) return [paragraph];
  const rows: Span[][] = [];
  for (const { gap, letters } of wordsOf(paragraph)) {
    const row = rows.at(-1);
    if (row && widthOf([...row, ...gap, ...letters]) <= maxWidth) row.push(...gap, ...letters);
    else rows.push(letters);
  }
  return rows;
}

/** Each word with the spaces before it. A word may change format halfway. */
function wordsOf(paragraph: Span[]): { gap: Span[]; letters: Span[] }[] {
  const pieces = paragraph.flatMap((span) =>
    span.text.split(/( +)/).map((text) => ({ ...span, text })),
  );
  const words: { gap: Span[]; letters: Span[] }[] = [{ gap: [], letters: [] }];
  for (const piece of pieces) {
    if (piece.text.startsWith(" ")) words.push({ gap: [piece], letters: [] });
    else words.at(-1)?.letters.push(piece);
  }
  return words;
}

/** What acad-ts calls a multiline text's alignment point is the direction that it reads in. */
function axesOf(text: MText): Matrix4 {
  const xAxis = new Vector3().copy(text.alignmentPoint).normalize();
  if (xAxis.length() === 0) xAxis.setX(1);
  const zAxis = new Vector3().copy(text.normal).normalize();
  return new Matrix4().makeBasis(xAxis, new Vector3().crossVectors(zAxis, xAxis), zAxis);
}

function backdrop(width: number, height: number): Point[] {
  const border = height / 4;
  return rectangle({ x: -border, y: -border }, { x: width + border, y: height + border });
}
