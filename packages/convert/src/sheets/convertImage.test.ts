import { crc32 } from "node:zlib";
import sharp from "sharp";
import { expect, test } from "vitest";
import { aJob } from "../../../../test/support/conversionJob";
import { colourAt } from "../../../../test/support/sheetPictures";
import { convert } from "../convert";

function aPicture(background, { width = 60, height = 40 } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function sheetOf(picture) {
  const conversion = await convert(await aJob(await picture.toBuffer()));
  return conversion.sheets[0];
}

test("a photographed plan is turned upright", async () => {
  const sheet = await sheetOf(aPicture("white").withMetadata({ orientation: 6 }).jpeg());

  expect(sheet).toMatchObject({ width: 40, height: 60 });
});

test("a transparent ground becomes white paper", async () => {
  const sheet = await sheetOf(aPicture("#00000000").png());

  expect(await colourAt(sheet, 0.5, 0.5)).toEqual([255, 255, 255]);
});

test.each(["b-w", "grey16", "rgb16"])(
  "a PNG in the colour space %s keeps its tone",
  async (space) => {
    const sheet = await sheetOf(aPicture("#808080").toColourspace(space).png());

    expect(await colourAt(sheet, 0.5, 0.5)).toEqual([128, 128, 128]);
  },
);

test("a picture longer than a sheet may be is shrunk in proportion", async () => {
  const sheet = await sheetOf(aPicture("white", { width: 65_536, height: 8 }).png());

  expect(sheet).toMatchObject({ width: 32_768, height: 4 });
});

test.each(["jpeg", "png"])("a cut-off %s is refused", async (format) => {
  const whole = await aPicture("red", { width: 900, height: 900 }).toFormat(format).toBuffer();

  const conversion = await convert(await aJob(whole.subarray(0, whole.length / 2)));

  expect(conversion.message).toContain("damaged or cut off");
});

test("a picture with too many pixels is refused from its header alone", async () => {
  const png = await aPicture("white").png().toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

  const conversion = await convert(await aJob(png));

  expect(conversion.message).toContain("has 900 megapixels, and the limit is 600");
});
