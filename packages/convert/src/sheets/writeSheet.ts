import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { deepestLevel, tilesCovering } from "@plumbmark/shared/tiles";
import { zipSync } from "fflate";
import type { Sheet } from "../conversion";
import { halve, type Raster } from "./raster";
import { type TileEncoder, tileEncoder } from "./tileEncoder";

interface SheetOptions {
  outputDir: string;
  page?: number;
  /** A scan's grain would make lossless tiles large. */
  isScan?: boolean;
}

type Entry = [path: string, webp: Buffer];

/**
 * Cuts a picture into the tiles of every level, and writes them as one zip. It has finished
 * reading the picture when it returns its promise, so the caller may free it at once.
 */
export async function writeSheet(
  raster: Raster,
  { outputDir, page = 1, isScan = false }: SheetOptions,
): Promise<Sheet> {
  const entries = await Promise.all(tileLevels(raster, tileEncoder(isScan)));
  const archivePath = join(outputDir, `page-${page}.zip`);
  await writeFile(archivePath, zipSync(Object.fromEntries(entries), { level: 0 }));
  return { width: raster.width, height: raster.height, archivePath, warnings: [] };
}

/** The tiles of the picture's deepest level, and then those of a picture half its size. */
function tileLevels(raster: Raster, encode: TileEncoder): Promise<Entry>[] {
  const level = deepestLevel(raster);
  const tiles = tilesCovering(raster, level, { ...raster, x: 0, y: 0 });
  const entries = tiles.map(async (tile): Promise<Entry> => [
    tile.path,
    await encode(raster, tile),
  ]);
  return level === 0 ? entries : [...entries, ...tileLevels(halve(raster), encode)];
}
