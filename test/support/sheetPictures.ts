import { readFileSync } from "node:fs";
import type { Sheet } from "@plumbmark/convert";
import { deepestLevel, type Tile, tilePath, tilesCovering } from "@plumbmark/shared/tiles";
import { unzipSync } from "fflate";
import sharp from "sharp";

export function archiveOf(sheet: Sheet): Record<string, Uint8Array> {
  return unzipSync(readFileSync(sheet.archivePath));
}

export function tileNames(sheet: Sheet): string[] {
  return Object.keys(archiveOf(sheet)).sort();
}

/** Every tile that the viewer can ask for, with how many sheet pixels one of its own stands for. */
export function tilesAskedFor(sheet: Sheet): (Tile & { shrink: number })[] {
  const deepest = deepestLevel(sheet);
  return Array.from({ length: deepest + 1 }).flatMap((_, level) =>
    tilesCovering(sheet, level, { ...sheet, x: 0, y: 0 }).map((tile) => ({
      ...tile,
      shrink: 2 ** (deepest - level),
    })),
  );
}

/** Red, green and blue at full size, at these fractions of the sheet's width and height. */
export async function colourAt(sheet: Sheet, across: number, down: number): Promise<number[]> {
  const [x, y] = [Math.floor(across * sheet.width), Math.floor(down * sheet.height)];
  const [tile] = tilesCovering(sheet, deepestLevel(sheet), { x, y, width: 1, height: 1 });
  const pixel = { left: x - tile.x, top: y - tile.y, width: 1, height: 1 };
  return [...(await sharp(archiveOf(sheet)[tile.path]).extract(pixel).raw().toBuffer())];
}

/** How dark the darkest pixel of the overview is, from 0 on bare paper to 255. */
export async function darkestInk(sheet: Sheet): Promise<number> {
  const { channels } = await sharp(archiveOf(sheet)[tilePath(0, 0, 0)]).stats();
  return 255 - Math.min(...channels.map((channel) => channel.min));
}
