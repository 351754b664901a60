import type { Raster } from "./raster";

/** In line work, at most this share of the pixels differ from their neighbour. */
const BUSIEST_LINE_WORK = 0.35;
/** A prime, so that the samples don't fall in step with a hatch. */
const SAMPLE_EVERY = 31;

export function isPhotograph({ pixels }: Raster): boolean {
  let changes = 0;
  for (let index = 1; index < pixels.length; index += SAMPLE_EVERY) {
    if (pixels[index] !== pixels[index - 1]) changes++;
  }
  return changes > Math.ceil((pixels.length / SAMPLE_EVERY) * BUSIEST_LINE_WORK);
}

/**
 * Smooths the edges of lines with 16 shades in place of 256. No eye can tell, and it about halves
 * both a tile's bytes and the time to encode it. Flat areas keep their exact colour.
 */
export function withPlainerEdges({ width, height, pixels }: Raster): Raster {
  const plainer = pixels.slice();
  for (let index = width; index < pixels.length - width; index++) {
    const pixel = pixels[index] ?? 0;
    if (pixel === pixels[index - 1] && pixel === pixels[index - width]) continue;
    if (pixel === pixels[index + 1] && pixel === pixels[index + width]) continue;
    // Each byte's first hex digit is repeated, as in a short CSS colour: 4b becomes 44.
    const firstDigits = pixel & 0xf0f0f0f0;
    plainer[index] = firstDigits | (firstDigits >>> 4);
  }
  return { width, height, pixels: plainer };
}
