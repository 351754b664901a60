import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { aJpeg, aSite, create, fix, photoOn, remove } from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
const site = await aSite(server);
const { admin, tiler } = site;

async function mailToTiler(action: () => Promise<unknown>) {
  const [mail] = (await server.mailsFrom(action)).filter(({ to }) => to === tiler.email);
  return mail;
}

/** Which of red, green and blue is strongest at a place, given as fractions of the picture. */
async function hueAt(picture: Buffer, x: number, y: number) {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const start =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  const pixel = [...data.subarray(start, start + 3)];
  return ["red", "green", "blue"][pixel.indexOf(Math.max(...pixel))];
}

async function addPhoto(taskId: string, colour: string, fields?: object) {
  const photo = photoOn(taskId, fields);
  await server.idle();
  await tiler.save(photo);
  await tiler.upload("photo", photo.entityId, await aJpeg({ colour }));
  return photo.entityId;
}

describe("the crop of the drawing", async () => {
  const plan = create("drawing", { areaId: site.floorId, name: "Floor 2 plan" });
  await admin.save(plan);
  for (const colour of ["green", "red"]) {
    await admin.upload("drawing", plan.entityId, await aJpeg({ colour }));
    await server.idle();
  }
  const pin = { drawingId: plan.entityId, drawingVersion: 1, pinX: 0.5, pinY: 0.5 };

  test("shows the version that the pin was placed on", async () => {
    const { pictures } = await mailToTiler(() => site.openTask(pin));

    expect(await hueAt(pictures[0].content, 0.2, 0.5)).toBe("green");
  });

  test("has the pin standing on its middle", async () => {
    const { pictures } = await mailToTiler(() => site.openTask(pin));

    expect(await hueAt(pictures[0].content, 0.5, 0.46)).toBe("blue");
  });

  test("is shown inline", async () => {
    const { html } = await mailToTiler(() => site.openTask(pin));

    expect(html).toMatch(/<img\s+src="data:image\/jpeg[^"]+"\s+alt="Pinned on Floor 2 plan"/);
  });

  test("is left out of a mail that still goes when its tiles can't be read", async () => {
    const { body: drawing } = await admin.call(`/drawings/${plan.entityId}`);
    await writeFile(server.dependencies.storage.pathOf(drawing.tilesUrl), "not a zip");

    const mail = await mailToTiler(() => site.openTask({ ...pin, drawingVersion: 2 }));

    expect(mail.pictures).toEqual([]);
  });
});

describe("the photos", () => {
  test("are the latest four, the latest first", async () => {
    const taskId = await site.openTask();
    for (const colour of ["red", "green", "green", "green", "blue"]) await addPhoto(taskId, colour);

    const { pictures } = await mailToTiler(() => tiler.save(fix(taskId)));

    const hues = await Promise.all(pictures.map(({ content }) => hueAt(content, 0.5, 0.5)));
    expect(hues).toEqual(["blue", "green", "green", "green"]);
  });

  test("leave out a deleted one", async () => {
    const taskId = await site.openTask();
    await tiler.save(remove("photo", await addPhoto(taskId, "red")));

    expect((await mailToTiler(() => tiler.save(fix(taskId)))).pictures).toEqual([]);
  });

  test.each([
    {
      tool: "pen",
      points: [
        [0.1, 0.28],
        [0.4, 0.28],
      ],
    },
    { tool: "text", at: [0.25, 0.3], text: "█" },
  ])("show $tool markup where it was drawn", async (shape) => {
    const taskId = await site.openTask();
    await addPhoto(taskId, "green", { markupJson: JSON.stringify([shape]) });

    const [{ content }] = (await mailToTiler(() => tiler.save(fix(taskId)))).pictures;

    expect([await hueAt(content, 0.25, 0.28), await hueAt(content, 0.75, 0.72)]).toEqual([
      "red",
      "green",
    ]);
  });
});

describe("while a photo is still uploading", () => {
  async function fixWithTwoPhotoRows() {
    const taskId = await site.openTask();
    const photos = [photoOn(taskId), photoOn(taskId)];
    await server.idle();
    await tiler.save(...photos, fix(taskId));
    return { taskId, photoIds: photos.map((photo) => photo.entityId) };
  }

  async function fixedMail(taskId: string) {
    await server.skipDelays();
    return server.sink.mails.find(
      ({ subject, text }) => subject.includes("Fixed") && text.includes(taskId),
    );
  }

  test("the mail is still held after 44 seconds", async () => {
    server.clock.freeze(new Date());
    const { taskId } = await fixWithTwoPhotoRows();

    server.clock.advance(44_000);

    expect(await fixedMail(taskId)).toBeUndefined();
  });

  test("the mail goes with the photos once they have come", async () => {
    const { taskId, photoIds } = await fixWithTwoPhotoRows();

    for (const photoId of photoIds) await tiler.upload("photo", photoId, await aJpeg());

    expect((await fixedMail(taskId))?.pictures).toHaveLength(2);
  });

  test("after 45 seconds the mail says how many are to come", async () => {
    const { taskId } = await fixWithTwoPhotoRows();

    server.clock.advance(45_000);

    expect((await fixedMail(taskId))?.text).toContain("2 photos are still uploading.");
  });
});
