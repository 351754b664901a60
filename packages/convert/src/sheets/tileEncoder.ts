import { type Rectangle, TILE_SIZE } from "@plumbmark/shared/tiles";
import sharp, { type WebpOptions } from "sharp";
import { isPhotograph, withPlainerEdges } from "./lineWork";
import { bytesOf, cropInto, type Raster } from "./raster";
import { TILE_FORMATS } from "./tileFormats";

export type TileEncoder = (raster: Raster, region: Rectangle) => Promise<Buffer>;

/** Much of a sheet is bare paper, so blank tiles of one colour and size are encoded once. */
export function tileEncoder(isScan: boolean): TileEncoder {
  const blanks = new Map<string, Promise<Buffer>>();
  const scratch = new Int32Array(TILE_SIZE * TILE_SIZE);
  return (raster, region) => {
    const tile = cropInto(scratch, raster, region);
    if (!isBlank(tile)) return encode(tile, isScan);
    const key = `${tile.pixels[0]} ${tile.width} ${tile.height}`;
    const blank = blanks.get(key) ?? encode(tile, isScan);
    blanks.set(key, blank);
    return blank;
  };
}

/** Every pixel equals the next one. */
function isBlank({ pixels }: Raster): boolean {
  return bytesOf(pixels.subarray(1)).equals(bytesOf(pixels.subarray(0, -1)));
}

/** sharp reads its pixels later, on another thread, so it always gets a copy. */
function encode(tile: Raster, isScan: boolean): Promise<Buffer> {
  if (isScan || isPhotograph(tile)) {
    return toWebp({ ...tile, pixels: tile.pixels.slice() }, TILE_FORMATS.scan);
  }
  return toWebp(withPlainerEdges(tile), TILE_FORMATS.lineWork);
}

function toWebp({ width, height, pixels }: Raster, format: WebpOptions): Promise<Buffer> {
  return sharp(bytesOf(pixels), { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp(format)
    .toBuffer();
}
