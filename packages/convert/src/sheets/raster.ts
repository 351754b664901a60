import type { Rectangle, Size } from "@plumbmark/shared/tiles";

/** Row after row. A pixel's four bytes are red, green, blue and one that is ignored. */
export interface Raster extends Size {
  pixels: Int32Array;
}

export const PIXELS_PER_INCH = 200;
const MAX_SHEET_EDGE = 32_768;
const MAX_SHEET_PIXELS = 100_000_000;

export function rasterOf({ width, height }: Size, bytes: Uint8Array): Raster {
  return { width, height, pixels: new Int32Array(bytes.buffer, bytes.byteOffset, width * height) };
}

/** The size in whole pixels, shrunk in proportion if it is more than a sheet may have. */
export function cappedSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    MAX_SHEET_EDGE / Math.max(width, height),
    Math.sqrt(MAX_SHEET_PIXELS / (width * height)),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The share of a region's pixels that differ from the one before: 0 if blank, near 1 in a photo. */
export function busyness({ pixels, width }: Raster, region: Rectangle): number {
  let previous = pixels[region.y * width + region.x];
  let changes = 0;
  for (let row = region.y; row < region.y + region.height; row++) {
    const start = row * width + region.x;
    for (let index = start; index < start + region.width; index++) {
      if (pixels[index] === previous) continue;
      previous = pixels[index];
      changes++;
    }
  }
  return changes / (region.width * region.height);
}

/** Half the width and height, rounded up. */
export function halve(source: Raster): Raster {
  const width = Math.ceil(source.width / 2);
  const height = Math.ceil(source.height / 2);
  const pixels = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    const upper = rowOf(source, 2 * y);
    const lower = rowOf(source, Math.min(2 * y + 1, source.height - 1));
    for (let x = 0; x < width; x++) {
      const left = 2 * x;
      const right = Math.min(left + 1, source.width - 1);
      pixels[y * width + x] = blend(upper[left], upper[right], lower[left], lower[right]);
    }
  }
  return { width, height, pixels };
}

function rowOf({ pixels, width }: Raster, y: number): Int32Array {
  return pixels.subarray(y * width, (y + 1) * width);
}

// The darkest of the four counts twice. A plain average fades thin lines out of the overview.
function blend(first = 0, second = 0, third = 0, fourth = 0): number {
  if (first === second && first === third && first === fourth) return first;
  let blended = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const a = (first >> shift) & 0xff;
    const b = (second >> shift) & 0xff;
    const c = (third >> shift) & 0xff;
    const d = (fourth >> shift) & 0xff;
    blended |= ((a + b + c + d + Math.min(a, b, c, d)) / 5) << shift;
  }
  return blended;
}
