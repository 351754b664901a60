import { expect, test, vi } from "vitest";
import { nodeImages } from "../../../../../test/support/device/photos";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { aJpeg } from "../../../../../test/support/server/files";
import { importPhoto } from "./localPhoto";

async function importJpeg(picture: Parameters<typeof aJpeg>[0]) {
  const { phone } = await phoneOnFake();
  const images = nodeImages(phone.controls.cacheFile);
  const toJpeg = vi.spyOn(images, "toJpeg");
  const uri = await phone.controls.cacheFile("taken.jpg", await aJpeg(picture));
  return { phone, toJpeg, photo: await importPhoto(phone.account(), images, { uri, exif: {} }) };
}

test("a large photo is shrunk to 2048 px on its long edge", async () => {
  const { photo } = await importJpeg({ width: 4032, height: 3024 });

  expect(photo).toMatchObject({ width: 2048, height: 1536 });
});

test("a photo taken on its side comes out upright", async () => {
  const { photo } = await importJpeg({ width: 4032, height: 3024, orientation: 6 });

  expect(photo).toMatchObject({ width: 1536, height: 2048 });
});

test("a small photo is not enlarged", async () => {
  const { photo } = await importJpeg({ width: 640, height: 480 });

  expect(photo).toMatchObject({ width: 640, height: 480 });
});

test("a photo is compressed at 80%", async () => {
  const { toJpeg } = await importJpeg({});

  expect(toJpeg.mock.calls[0][1].quality).toBe(0.8);
});

test("a photo is moved out of the cache, which the phone may purge", async () => {
  const { phone, photo } = await importJpeg({});

  expect(await phone.device.files.exists(photo.path)).toBe(true);
});
