import { PALETTE, Refusal, t, type Size } from "@plumbmark/shared";
import sharp from "sharp";
import { PICTURE_TYPES } from "./fileTypes";

const SMALL_COPY_EDGE = 1024;
const MAX_MEGAPIXELS = 110;

export interface Picture {
  /** Upright. */
  size: Size;
  smallCopy: Buffer;
}

/** Decodes a photo or a logo from end to end, or refuses it with the cause. */
export async function readPicture(path: string, extension: string): Promise<Picture> {
  if (!PICTURE_TYPES.has(extension)) {
    throw new Refusal("unreadableFile", t("server.media.notPicture"));
  }

  const picture = sharp(path, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { autoOrient: size } = await picture.metadata().catch(refuseBroken);
  if (size.width * size.height > MAX_MEGAPIXELS * 1_000_000) {
    throw new Refusal("tooLarge", t("server.media.tooManyPixels", { megapixels: MAX_MEGAPIXELS }));
  }

  const smallCopy = await picture
    .resize(SMALL_COPY_EDGE, SMALL_COPY_EDGE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: PALETTE.surface })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(refuseBroken);
  return { size, smallCopy };
}

function refuseBroken(): never {
  throw new Refusal("unreadableFile", t("server.media.brokenPicture"));
}
