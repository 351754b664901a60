import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { createCanvas, GlobalFonts, loadImage, Path2D, type SKRSContext2D } from "@napi-rs/canvas";
import {
  layOutMarkup,
  MARKUP_EDGE,
  MARKUP_INK,
  readMarkup,
  type MarkupDrawing,
} from "@plumbmark/shared";

const LONG_EDGE = 560;

// A server may have no fonts of its own.
const FONT_FILE = "@expo-google-fonts/arimo/700Bold/Arimo_700Bold.ttf";
const FONT_FAMILY = "Markup";
GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_FILE), FONT_FAMILY);

/** A photo with its red-line markup drawn on, as a small JPEG. */
export async function drawMarkedPhoto(path: string, markupJson: string | null): Promise<Buffer> {
  const photo = await loadImage(await readFile(path));
  const scale = Math.min(1, LONG_EDGE / Math.max(photo.width, photo.height));
  const size = { width: Math.ceil(photo.width * scale), height: Math.ceil(photo.height * scale) };

  const canvas = createCanvas(size.width, size.height);
  const context = canvas.getContext("2d");
  context.imageSmoothingQuality = "medium";
  context.drawImage(photo, 0, 0, size.width, size.height);
  drawMarkup(context, layOutMarkup(readMarkup(markupJson), size));
  return canvas.encode("jpeg", 80);
}

function drawMarkup(
  context: SKRSContext2D,
  { paths, labels, inkWidth, edgeWidth, fontSize }: MarkupDrawing,
): void {
  const lines = new Path2D(paths.join(""));
  Object.assign(context, {
    lineCap: "round",
    lineJoin: "round",
    strokeStyle: MARKUP_EDGE,
    lineWidth: edgeWidth,
  });
  context.stroke(lines);
  Object.assign(context, { strokeStyle: MARKUP_INK, lineWidth: inkWidth });
  context.stroke(lines);

  context.font = `bold ${fontSize}px ${FONT_FAMILY}, sans-serif`;
  Object.assign(context, { textAlign: "center", strokeStyle: MARKUP_EDGE, fillStyle: MARKUP_INK });
  for (const { text, x, y } of labels) {
    context.strokeText(text, x, y);
    context.fillText(text, x, y);
  }
}
