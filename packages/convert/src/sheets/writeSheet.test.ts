import sharp from "sharp";
import { expect, test } from "vitest";
import { aJob } from "../../../../test/support/conversionJob";
import {
  archiveOf,
  colourAt,
  darkestInk,
  tileNames,
  tilesAskedFor,
} from "../../../../test/support/sheetPictures";
import { rasterOf } from "./raster";
import { writeSheet } from "./writeSheet";

const SIZES = [
  [1, 1],
  [3, 700],
  [512, 512],
  [513, 511],
  [1024, 1024],
  [1025, 3],
  [2048, 512],
  [2051, 1029],
];

/** A white sheet with some rows in one grey. */
async function aSheet(width, height, { from = 0, to = 0, grey = 0 } = {}) {
  const bytes = new Uint8Array(width * height * 4).fill(255);
  bytes.fill(grey, from * width * 4, to * width * 4);
  return writeSheet(rasterOf({ width, height }, bytes), await aJob(""));
}

test.each(SIZES)(
  "a sheet of %i × %i holds just the tiles that the viewer asks for",
  async (width, height) => {
    const sheet = await aSheet(width, height);

    expect(tileNames(sheet)).toEqual(
      tilesAskedFor(sheet)
        .map((tile) => tile.path)
        .sort(),
    );
  },
);

test.each(SIZES)(
  "each tile of a %i × %i sheet has the size of what it covers",
  async (width, height) => {
    const sheet = await aSheet(width, height);
    const archive = archiveOf(sheet);

    for (const tile of tilesAskedFor(sheet)) {
      expect(await sharp(archive[tile.path]).metadata()).toMatchObject({
        format: "webp",
        width: Math.ceil(tile.width / tile.shrink),
        height: Math.ceil(tile.height / tile.shrink),
      });
    }
  },
);

test("a pale area keeps its exact colour", async () => {
  const sheet = await aSheet(1000, 1000, { from: 600, to: 800, grey: 245 });

  expect(await colourAt(sheet, 0.9, 0.7)).toEqual([245, 245, 245]);
});

test("a line one pixel thick still shows in an overview an eighth the size", async () => {
  const sheet = await aSheet(4096, 64, { from: 30, to: 31 });

  expect(await darkestInk(sheet)).toBeGreaterThan(50);
});
