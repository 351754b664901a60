import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  attachPhoto,
  fetchPhoto,
  importPhoto,
} from "../../apps/mobile/src/services/photos/localPhoto";
import { nodeImages } from "../support/device/photos";
import { signedInPhone } from "../support/phone";
import { phoneOnFake } from "../support/phoneOnFake";
import { samplesEndingIn, type Sample } from "./samples";

const MARKUP = '[{"tool":"circle","centre":[0.2,0.1],"edge":[0.3,0.1]}]';

/** The photo as a contractor's phone has it, after a supervisor has marked it up. */
async function onSecondPhone(sample: Sample) {
  const { backend, site, task, phone } = await phoneOnFake();
  const uri = await phone.controls.cacheFile("picked.jpg", readFileSync(sample.path));
  const taken = await importPhoto(phone.account(), nodeImages(phone.controls.cacheFile), {
    uri,
    exif: {},
  });
  await phone.edit((editor) =>
    attachPhoto(
      editor,
      { ...taken, markupJson: MARKUP },
      { parentType: "task", parentId: task.id },
    ),
  );
  await phone.sync();

  const second = await signedInPhone(backend, site.tiler);
  const [photo] = await second.rows("photo");
  const path = await fetchPhoto(second.account(), photo, "full");
  return { photo, file: fileURLToPath(second.device.files.uriOf(String(path))) };
}

function thumbprint(picture: sharp.Sharp) {
  return picture.resize(8, 8, { fit: "fill" }).greyscale().raw().toBuffer();
}

// HEIC is left out: the phone decodes it, and the stand-in for its resizer can't.
describe.each(samplesEndingIn(".jpg"))("$name", (sample) => {
  test("arrives upright, with no turn left for the reader to apply", async () => {
    const { file } = await onSecondPhone(sample);

    const upright = await thumbprint(sharp(sample.path).autoOrient());
    const differences = [...(await thumbprint(sharp(file)))].map((grey, index) =>
      Math.abs(grey - upright[index]),
    );
    expect(Math.max(...differences)).toBeLessThan(16);
  });

  test("arrives within 2048 px", async () => {
    const { width, height } = await sharp((await onSecondPhone(sample)).file).metadata();

    expect(Math.max(width, height)).toBeLessThanOrEqual(2048);
  });

  test("has its markup on the same fractions of the same frame", async () => {
    const { photo, file } = await onSecondPhone(sample);

    const { width, height } = await sharp(file).metadata();
    expect(photo).toMatchObject({ width, height, markupJson: MARKUP });
  });
});
