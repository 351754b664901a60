import type { WebpOptions } from "sharp";

/** More effort than this takes three times as long, for tiles only a sixth smaller. */
export const TILE_FORMATS = {
  lineWork: { lossless: true, effort: 1, quality: 20 },
  scan: { lossless: false, effort: 2, quality: 80 },
} satisfies Record<string, WebpOptions>;
