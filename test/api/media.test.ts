import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  aJpeg,
  aProject,
  aSite,
  create,
  move,
  photoOn,
  update,
  waitFor,
  type Person,
} from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
const site = await aSite(server);
const { admin, supervisor, tiler } = site;
const { admin: stranger } = await aProject(server);
const jpeg = await aJpeg();

async function photoRowBy(author: Person) {
  const taskId = await site.openTask();
  const photo = photoOn(taskId);
  await author.save(photo);
  return { taskId, photoId: photo.entityId };
}

const storedPhoto = async (id: string) =>
  (await admin.rows("photo")).filter((photo) => photo.id === id)[0];

describe("a photo that was taken on its side", async () => {
  const original = await aJpeg({ width: 2048, height: 1536, orientation: 6 });
  const { photoId } = await photoRowBy(tiler);
  const { remoteUrl } = (await tiler.upload("photo", photoId, original)).body;

  test("is served byte for byte", async () => {
    expect((await supervisor.call(remoteUrl)).bytes.equals(original)).toBe(true);
  });

  test("is served as what its content says it is", async () => {
    expect((await supervisor.call(remoteUrl)).headers.get("content-type")).toBe("image/jpeg");
  });

  test("has its upright size in its row", async () => {
    expect(await storedPhoto(photoId)).toMatchObject({ remoteUrl, width: 1536, height: 2048 });
  });

  test("has an upright copy of 1024 px", async () => {
    const { bytes } = await supervisor.call(`${(await storedPhoto(photoId)).smallUrl}`);

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 768, height: 1024 });
  });

  test("can't be replaced", async () => {
    expect((await tiler.upload("photo", photoId, jpeg)).status).toBe(409);
  });

  test.each([
    ["another company's contractor", site.painter],
    ["another project's admin", stranger],
  ])("is a 404 to %s", async (_name, person) => {
    expect((await person.call(remoteUrl)).status).toBe(404);
  });

  test("can't be reached from the folder of a row that everyone sees", async () => {
    const wayOut = encodeURIComponent(`../../photo/${remoteUrl.split("/photo/")[1]}`);

    expect((await site.painter.call(`/media/${site.id}/project/${site.id}/${wayOut}`)).status).toBe(
      400,
    );
  });

  test("has no neighbour of another name", async () => {
    expect((await tiler.call(remoteUrl.replace(".jpg", ".png"))).status).toBe(404);
  });
});

test("the same bytes twice at once give the same address", async () => {
  const { photoId } = await photoRowBy(tiler);

  const answers = await Promise.all([1, 2].map(() => tiler.upload("photo", photoId, jpeg)));

  const { remoteUrl } = await storedPhoto(photoId);
  expect(answers.map(({ body }) => body)).toEqual([{ remoteUrl }, { remoteUrl }]);
});

test("of two different files for one photo at once, one is taken", async () => {
  const { photoId } = await photoRowBy(tiler);
  const files = [jpeg, await aJpeg({ colour: "red" })];

  const answers = await Promise.all(files.map((file) => tiler.upload("photo", photoId, file)));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  ["empty", Buffer.alloc(0), "This file is not a JPEG, PNG or WebP picture."],
  [
    "an SVG",
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    "This file is not a JPEG, PNG or WebP picture.",
  ],
  ["cut short", jpeg.subarray(0, jpeg.length - 500), "This picture is damaged and can't be read."],
  ["over the limit", Buffer.alloc(25 * 1024 * 1024 + 1), "This file is larger than 25 MB."],
])("a photo that is %s is refused with the cause", async (_name, content, message) => {
  const { photoId } = await photoRowBy(tiler);

  expect((await tiler.upload("photo", photoId, content)).body.message).toBe(message);
});

describe("the bytes of someone else's photo", () => {
  test.each([
    ["a viewer", site.viewer, 403],
    ["a contractor on that task", tiler, 403],
    ["another company's contractor", site.painter, 404],
    ["another project's admin", stranger, 404],
  ])("are refused from %s", async (_name, person, status) => {
    const { photoId } = await photoRowBy(supervisor);

    expect((await person.upload("photo", photoId, jpeg)).status).toBe(status);
  });
});

describe("the author may send a photo's first bytes", () => {
  test("after the task went to another company", async () => {
    const { taskId, photoId } = await photoRowBy(tiler);
    await admin.save(
      update("task", taskId, {
        responsibleCompanyId: { from: tiler.companyId, to: site.painter.companyId },
      }),
    );

    expect((await tiler.upload("photo", photoId, jpeg)).status).toBe(200);
  });

  test("after being deactivated", async () => {
    const dan = await site.addPerson("Dan Ford", "supervisor");
    const { photoId } = await photoRowBy(dan);
    await admin.save(update("member", dan.memberId, { active: { from: true, to: false } }));

    expect((await dan.upload("photo", photoId, jpeg)).status).toBe(200);
  });

  test("after submitting the log", async () => {
    const log = create("dailyLog", { date: "2027-01-14" });
    const photo = photoOn(log.entityId, { parentType: "dailyLog" });
    await supervisor.save(
      log,
      photo,
      move(log.entityId, { from: "draft", to: "submitted" }, "dailyLog"),
    );

    expect((await supervisor.upload("photo", photo.entityId, jpeg)).status).toBe(200);
  });
});

test("a file for a row that hasn't been pushed is a 404", async () => {
  expect((await tiler.upload("photo", randomUUID(), jpeg)).status).toBe(404);
});

test("a request that is no form says what to send", async () => {
  expect(await tiler.call("/media", {})).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining("multipart form") },
  });
});

describe("a voice note", async () => {
  const walk = create("siteWalk", { startedAt: "2027-01-14T09:00:00Z" });
  const note = create("voiceNote", {
    siteWalkId: walk.entityId,
    recordingId: randomUUID(),
    recordedAt: "2027-01-14T09:01:00Z",
    durationMs: 4000,
  });
  await supervisor.save(walk, note);

  test("that is no sound is refused", async () => {
    expect((await supervisor.upload("voiceNote", note.entityId, jpeg)).status).toBe(422);
  });

  test("is served as sound from its row's address", async () => {
    await supervisor.upload("voiceNote", note.entityId, "\0\0\0\x18ftypM4A \0\0\0\0M4A mp42");

    const [{ remoteUrl }] = await site.viewer.rows("voiceNote");

    expect((await site.viewer.call(`${remoteUrl}`)).headers.get("content-type")).toBe("audio/mp4");
  });
});

describe("the project's logo", () => {
  test("is replaced by a new one", async () => {
    await admin.upload("project", site.id, jpeg);

    const { body } = await admin.upload("project", site.id, await sharp(jpeg).png().toBuffer());

    expect(await tiler.rows("project")).toMatchObject([{ logoUrl: body.remoteUrl }]);
  });

  test("has its sender in history", async () => {
    await admin.upload("project", site.id, await aJpeg({ width: 90, height: 30 }));

    expect((await admin.rows("historyEntry")).at(-1)).toMatchObject({
      entityType: "project",
      action: "update",
      actorId: admin.memberId,
    });
  });

  test("can be removed", async () => {
    const { body } = await admin.upload("project", site.id, jpeg);

    await admin.save(update("project", site.id, { logoUrl: { from: body.remoteUrl, to: null } }));

    expect(await tiler.rows("project")).toMatchObject([{ logoUrl: null }]);
  });

  test("can't be given an address by an edit", async () => {
    const pointing = update("project", site.id, { logoUrl: { from: null, to: "/media/other" } });

    await expect(admin.save(pointing)).rejects.toThrow("Report logo");
  });

  test("is shrunk to 1024 px", async () => {
    const { body } = await admin.upload(
      "project",
      site.id,
      await aJpeg({ width: 4096, height: 1024 }),
    );

    const { bytes } = await tiler.call(body.remoteUrl);

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 1024, height: 256 });
  });

  test("is not a supervisor's to set", async () => {
    expect((await supervisor.upload("project", site.id, jpeg)).status).toBe(403);
  });
});

describe("on a phone's own connection", () => {
  /** Sends a form up to the first byte of its file. */
  function beginUpload(accessToken: string, photoId: string) {
    const upload = request(`${server.url}/media`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${accessToken}`,
        "content-type": "multipart/form-data; boundary=cut",
      },
    });
    for (const [name, value] of Object.entries({
      projectId: site.id,
      entity: "photo",
      entityId: photoId,
    })) {
      upload.write(`--cut\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`);
    }
    upload.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    return upload;
  }

  const scratchFolders = async () =>
    (await readdir(join(server.environment.MEDIA_DIR, "scratch"))).length;

  test.each([
    ["unauthorized", "expired"],
    ["forbidden", site.viewer.accessToken()],
    ["tooLarge", tiler.accessToken()],
  ])("a large upload that is refused as %s is read to its end", async (code, accessToken) => {
    const upload = beginUpload(accessToken, (await photoRowBy(tiler)).photoId);
    upload.write(Buffer.alloc(40 * 1024 * 1024));

    const [[response]] = await Promise.all([
      once(upload, "response"),
      once(upload.end("\r\n--cut--\r\n"), "finish"),
    ]);

    expect(await json(response)).toMatchObject({ code });
  });

  test("a form without its end is refused", async () => {
    const upload = beginUpload(tiler.accessToken(), (await photoRowBy(tiler)).photoId);

    const [response] = await once(upload.end(jpeg), "response");

    expect(await json(response)).toEqual({
      code: "invalid",
      message: "Only part of the file arrived. Send it again.",
    });
  });

  test("an upload that breaks off leaves nothing behind", async () => {
    const { photoId } = await photoRowBy(tiler);
    const upload = beginUpload(tiler.accessToken(), photoId);
    upload.write(jpeg);
    await waitFor("the upload to begin", async () => (await scratchFolders()) === 1);

    await once(upload.destroy(), "error");

    await waitFor("the half file to go", async () => (await scratchFolders()) === 0);
    expect((await storedPhoto(photoId)).remoteUrl).toBeNull();
  });
});
