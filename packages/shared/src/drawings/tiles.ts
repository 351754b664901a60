export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & Size;

export const TILE_SIZE = 512;

/** One picture in a sheet's archive, and the part of the sheet that it covers, in sheet pixels. */
export interface Tile extends Rectangle {
  path: string;
}

/** Level 0 shows the whole sheet in one tile. Each level doubles it, up to this one at full size. */
export function deepestLevel(sheet: Size): number {
  return Math.max(0, Math.ceil(Math.log2(Math.max(sheet.width, sheet.height) / TILE_SIZE)));
}

/** The first level that is sharp when one sheet pixel is drawn on `scale` screen pixels. */
export function levelForScale(sheet: Size, scale: number): number {
  const deepest = deepestLevel(sheet);
  return Math.min(deepest, Math.max(0, deepest + Math.ceil(Math.log2(scale))));
}

export function tilePath(level: number, column: number, row: number): string {
  return `tiles_files/${level}/${column}_${row}.webp`;
}

/** The tiles of one level that a region of the sheet touches. */
export function tilesCovering(sheet: Size, level: number, region: Rectangle): Tile[] {
  const span = TILE_SIZE * 2 ** (deepestLevel(sheet) - level);
  const right = Math.min(sheet.width, region.x + region.width);
  const bottom = Math.min(sheet.height, region.y + region.height);
  const tiles: Tile[] = [];
  for (let row = Math.max(0, Math.floor(region.y / span)); row * span < bottom; row++) {
    for (let column = Math.max(0, Math.floor(region.x / span)); column * span < right; column++) {
      const x = column * span;
      const y = row * span;
      const width = Math.min(span, sheet.width - x);
      const height = Math.min(span, sheet.height - y);
      tiles.push({ path: tilePath(level, column, row), x, y, width, height });
    }
  }
  return tiles;
}
