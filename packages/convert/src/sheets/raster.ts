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

export function bytesOf(pixels: Int32Array): Buffer {
  return Buffer.from(pixels.buffer, pixels.byteOffset, pixels.byteLength);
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

export function cropInto(target: Int32Array, source: Raster, region: Rectangle): Raster {
  const { x, y, width, height } = region;
  for (let row = 0; row < height; row++) {
    target.set(rowOf(source, y + row).subarray(x, x + width), row * width);
  }
  return { width, height, pixels: target.subarray(0, width * height) };
}

/** Half the width and height, rounded up. */
export function halve(source: Raster): Raster {
  const width = Math.ceil(source.width / 2);
  const height = Math.ceil(source.height / 2);
  const half = { width, height, pixels: new Int32Array(width * height) };
  for (let y = 0; y < height; y++) {
    const lower = rowOf(source, Math.min(2 * y + 1, source.height - 1));
    halveRows(rowOf(source, 2 * y), lower, rowOf(half, y));
  }
  return half;
}

function halveRows(upper: Int32Array, lower: Int32Array, target: Int32Array): void {
  const last = upper.length - 1;
  for (let left = 0; left <= last; left += 2) {
    const right = left < last ? left + 1 : last;
    const first = upper[left] ?? 0;
    const isFlat = first === upper[right] && first === lower[left] && first === lower[right];
    target[left >> 1] = isFlat ? first : blend(first, upper[right], lower[left], lower[right]);
  }
}

function rowOf({ pixels, width }: Raster, y: number): Int32Array {
  return pixels.subarray(y * width, (y + 1) * width);
}

// The darkest of the four counts twice. A plain average fades thin lines out of the overview.
function blend(first = 0, second = 0, third = 0, fourth = 0): number {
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
