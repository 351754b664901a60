import sharp from "sharp";

const grey = await sharp({ create: { width: 8, height: 6, channels: 3, background: "grey" } })
  .jpeg()
  .toBuffer();

/** A real JPEG whose bytes differ by `mark`, which follows the picture's end. */
export function tinyJpeg(mark: string | number = ""): Buffer {
  return Buffer.concat([grey, Buffer.from(String(mark))]);
}
