import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { deepestLevel, type Rectangle, tilesCovering } from "@plumbmark/shared/tiles";
import { zipSync } from "fflate";
import sharp, { type WebpOptions } from "sharp";
import type { Sheet } from "../conversion";
import { busyness, halve, type Raster } from "./raster";

const LINE_WORK: WebpOptions = { lossless: true, effort: 1, quality: 20 };
const SCAN: WebpOptions = { quality: 80, effort: 2 };
const BUSIEST_LINE_WORK = 0.35;

/** Cuts a picture into the tiles of every level, and writes them as one zip. */
export async function writeSheet(raster: Raster, outputDir: string, page = 1): Promise<Sheet> {
  const entries: Promise<[string, Buffer]>[] = [];
  const encode = tileEncoder();
  for (const level of levelsOf(raster)) {
    // Each level is the deepest one of a picture of its own size.
    const tiles = tilesCovering(level, deepestLevel(level), { x: 0, y: 0, ...level });
    for (const { path, ...region } of tiles) {
      entries.push(encode(level, region).then((webp) => [path, webp]));
    }
  }
  const files = Object.fromEntries(await Promise.all(entries));
  const archivePath = join(outputDir, `page-${page}.zip`);
  await writeFile(archivePath, zipSync(files, { level: 0 }));
  return { width: raster.width, height: raster.height, archivePath, warnings: [] };
}

function* levelsOf(raster: Raster): Generator<Raster> {
  yield raster;
  if (deepestLevel(raster) > 0) yield* levelsOf(halve(raster));
}

/** Much of a sheet is bare paper, so blank tiles of one colour and size are encoded once. */
function tileEncoder(): (raster: Raster, region: Rectangle) => Promise<Buffer> {
  const blanks = new Map<string, Promise<Buffer>>();
  return (raster, region) => {
    const busy = busyness(raster, region);
    if (busy > 0) return encodeRegion(raster, region, busy > BUSIEST_LINE_WORK ? SCAN : LINE_WORK);
    const colour = raster.pixels[region.y * raster.width + region.x];
    const key = `${colour} ${region.width} ${region.height}`;
    const blank = blanks.get(key) ?? encodeRegion(raster, region, LINE_WORK);
    blanks.set(key, blank);
    return blank;
  };
}

function encodeRegion(raster: Raster, region: Rectangle, options: WebpOptions): Promise<Buffer> {
  const { width, height, pixels } = raster;
  const bytes = new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  return sharp(bytes, { raw: { width, height, channels: 4 } })
    .extract({ left: region.x, top: region.y, width: region.width, height: region.height })
    .removeAlpha()
    .webp(options)
    .toBuffer();
}
