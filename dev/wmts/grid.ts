import type { LatLng, Point, Rectangle } from "@plumbmark/shared";

// The Web Mercator grid, which is one tile at zoom 0 and halves at each zoom after it.
export const HALF_WORLD = 20_037_508.342_789_2;
export const TILE_PIXELS = 256;
export const ZOOMS = [12, 13, 14, 15, 16, 17, 18, 19, 20, 21];

const DEGREE = Math.PI / 180;

export interface TileNumber {
  zoom: number;
  row: number;
  column: number;
}

export function tileSpan(zoom: number): number {
  return (2 * HALF_WORLD) / 2 ** zoom;
}

/** From the world's top left corner. */
function onGrid({ lat, lng }: LatLng): Point {
  const north = Math.asinh(Math.tan(lat * DEGREE)) / Math.PI;
  return { x: (1 + lng / 180) * HALF_WORLD, y: (1 - north) * HALF_WORLD };
}

/** The ground that a tile covers, in metres east and south of a position near it. */
export function groundOf({ zoom, row, column }: TileNumber, from: LatLng): Rectangle {
  const metresPerUnit = Math.cos(from.lat * DEGREE);
  const origin = onGrid(from);
  const span = tileSpan(zoom);
  return {
    x: (column * span - origin.x) * metresPerUnit,
    y: (row * span - origin.y) * metresPerUnit,
    width: span * metresPerUnit,
    height: span * metresPerUnit,
  };
}
