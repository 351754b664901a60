import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Rgb } from "./marks";

const PALEST_INK = 135;
const SHORTEST_DASH_PATTERN_PIXELS = 6;

/** CAD colours are chosen for a black screen, so pale ones are darkened to read on paper. */
export function inkOf(colour: Rgb): Rgb {
  const brightness = Math.hypot(...colour);
  if (brightness <= PALEST_INK) return colour;
  return colour.map((channel) => (channel * PALEST_INK) / brightness);
}

/** The colour for the canvas, mixed with white where its strength is under 1. */
export function css(colour: Rgb, strength = 1): string {
  return `rgb(${colour.map((channel) => Math.round(255 - (255 - channel) * strength)).join()})`;
}

export function patternLength(dashes: number[]): number {
  return dashes.reduce((sum, length) => sum + Math.abs(length), 0);
}

/** Sets a CAD dash pattern, given in pixels. One too fine to see becomes a full line. */
export function setDashes(canvas: SKRSContext2D, dashes: number[]): void {
  // The canvas wants dash and gap in turn, a dash first. CAD has them in any order.
  const pairs: { dash: number; gap: number }[] = [];
  let leadingGap = 0;
  for (const length of dashes) {
    const last = pairs.at(-1);
    if (length >= 0) pairs.push({ dash: length, gap: 0 });
    else if (last) last.gap -= length;
    else leadingGap -= length;
  }
  const last = pairs.at(-1);
  if (last) last.gap += leadingGap;

  const isVisible = patternLength(dashes) >= SHORTEST_DASH_PATTERN_PIXELS;
  canvas.setLineDash(isVisible ? pairs.flatMap(({ dash, gap }) => [dash, gap]) : []);
  canvas.lineDashOffset = -leadingGap;
}
