import { readFile } from "node:fs/promises";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { cropAroundPin, PALETTE, pinSvg, sheetSizeOf } from "@plumbmark/shared";
import type { DrawingVersion, Point, TaskStatus } from "@plumbmark/shared";
import { unzipSync } from "fflate";
import type { Storage } from "../../media/storage";

const FRAME = { width: 800, height: 440 };
const PIN_SCALE = 2;

/** The part of a sheet around a pin, as a JPEG. Null while the sheet has no tiles. */
export async function drawPinCrop(
  storage: Storage,
  version: DrawingVersion,
  pin: Point,
  status: TaskStatus,
): Promise<Buffer | null> {
  const sheet = sheetSizeOf(version);
  if (sheet === null || version.tilesUrl === null) return null;

  const crop = cropAroundPin(sheet, pin, FRAME);
  const files = unzipSync(await readFile(storage.pathOf(version.tilesUrl)), {
    filter: ({ name }) => crop.tiles.some((tile) => tile.path === name),
  });

  const canvas = createCanvas(FRAME.width, FRAME.height);
  const context = canvas.getContext("2d");
  context.fillStyle = PALETTE.detailPage;
  context.fillRect(0, 0, FRAME.width, FRAME.height);
  context.imageSmoothingQuality = "medium";

  for (const { path, x, y, width, height } of crop.tiles) {
    const file = files[path];
    if (!file) throw new Error(`The sheet's archive lacks ${path}`);
    // Whole pixels, or a seam shows between two tiles.
    const [left, top] = [Math.round(x), Math.round(y)];
    context.drawImage(
      await loadImage(file),
      left,
      top,
      Math.round(x + width) - left,
      Math.round(y + height) - top,
    );
  }

  const marker = await loadImage(Buffer.from(pinSvg(status, PIN_SCALE).markup));
  context.drawImage(marker, crop.pin.x - marker.width / 2, crop.pin.y - marker.height);
  return canvas.encode("jpeg", 85);
}
