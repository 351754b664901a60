import { expect, test } from "vitest";
import { aDrawing } from "../../../../test/support/builders";
import type { Phone } from "../../../../test/support/phone";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { findUpload, retryUploads } from "../db/uploads";

const BYTES = Uint8Array.of(1, 2, 3);

async function syncTimes(phone: Phone, times: number) {
  for (let round = 0; round < times; round += 1) await phone.sync();
}

/** A phone with one photo waiting, that has used none of its tries. */
async function withWaitingPhoto() {
  const scene = await phoneOnFake();
  scene.backend.setMode("offline");
  const photo = await scene.phone.addPhoto(scene.task, BYTES);
  await scene.phone.settled();
  return { ...scene, photo };
}

async function withDrawing() {
  const { backend, site, phone } = await phoneOnFake("admin");
  const drawing = backend.put("drawing", aDrawing({ areaId: site.floor.id }));
  await phone.sync();
  async function pickVersion(version: number) {
    await phone.device.files.write(`plan${version}.pdf`, Uint8Array.of(version));
    await phone.edit((editor) => editor.attachFile("drawing", drawing.id, `plan${version}.pdf`));
    await phone.settled();
  }
  return { backend, phone, pickVersion };
}

test("a saved photo reaches the server unasked", async () => {
  const { backend, task, phone } = await phoneOnFake();

  await phone.addPhoto(task, BYTES);
  await phone.settled();

  expect([...backend.files.values()]).toEqual([BYTES]);
});

test("the phone learns a sent photo's address without waiting for the next poll", async () => {
  const { task, phone } = await phoneOnFake();

  const photo = await phone.addPhoto(task, BYTES);
  await phone.settled();

  expect((await phone.row("photo", photo.id))?.remoteUrl).toMatch(/^\/media\//);
});

test("the phone keeps its own photo after sending it", async () => {
  const { task, phone } = await phoneOnFake();

  const photo = await phone.addPhoto(task, BYTES);
  await phone.settled();

  const upload = await findUpload(phone.db(), photo.id);
  expect(await phone.device.files.exists(String(upload?.path))).toBe(true);
});

test("a photo still waits after four failed tries", async () => {
  const { backend, phone } = await withWaitingPhoto();
  backend.setMode("500", "POST /media");

  await syncTimes(phone, 4);

  expect(await phone.unsentFiles()).toMatchObject([{ state: "pending", attempts: 4 }]);
});

test("a photo is marked failed on its fifth failed try", async () => {
  const { backend, phone } = await withWaitingPhoto();
  backend.setMode("500", "POST /media");

  await syncTimes(phone, 7);

  expect(await phone.unsentFiles()).toMatchObject([{ state: "failed", attempts: 5 }]);
});

test("a failed photo is sent once the person retries it", async () => {
  const { backend, phone } = await withWaitingPhoto();
  backend.setMode("500", "POST /media");
  await syncTimes(phone, 5);
  backend.setMode("normal");

  await retryUploads(phone.db(), await phone.unsentFiles());
  await phone.sync();

  expect([...backend.files.values()]).toEqual([BYTES]);
});

test("time without signal uses none of a photo's tries", async () => {
  const { phone } = await withWaitingPhoto();

  await syncTimes(phone, 6);

  expect(await phone.unsentFiles()).toMatchObject([{ state: "pending", attempts: 0 }]);
});

test("a broken connection ends the pass, so it costs only one photo a try", async () => {
  const { backend, task, phone } = await withWaitingPhoto();
  await phone.addPhoto(task, BYTES);
  backend.setMode("offline", "POST /media");

  await phone.sync();

  expect(await phone.unsentFiles()).toMatchObject([{ attempts: 1 }, { attempts: 0 }]);
});

test("a round that ended before the connection broke starts no further pass", async () => {
  const { backend, phone } = await withWaitingPhoto();
  const rounds = [phone.account().sync.syncNow];
  backend.setMode(async () => {
    await rounds.pop()?.();
    return "offline" as const;
  }, "POST /media");

  await phone.sync();

  expect(await phone.unsentFiles()).toMatchObject([{ attempts: 1 }]);
});

test("a file that the server refuses fails at once, with the server's message", async () => {
  const { backend, phone } = await withWaitingPhoto();
  backend.setMode("400", "POST /media");

  await phone.sync();

  expect(await phone.unsentFiles()).toMatchObject([
    { state: "failed", message: "The request can't be read." },
  ]);
});

test("a Wi-Fi login page's 200 doesn't count as a photo having arrived", async () => {
  const { backend, phone } = await withWaitingPhoto();
  backend.setMode("loginPage", "POST /media");

  await phone.sync();

  expect(await phone.unsentFiles()).toMatchObject([{ state: "pending" }]);
});

test("a file that has gone from the phone doesn't hold up the next", async () => {
  const { backend, task, phone, photo } = await withWaitingPhoto();
  await phone.addPhoto(task, BYTES);
  const { files } = phone.device;
  await files.remove(files.uriOf(String((await findUpload(phone.db(), photo.id))?.path)));
  backend.setMode("normal");

  await phone.sync();

  expect(await phone.unsentFiles()).toMatchObject([
    { entityId: photo.id, state: "failed", message: "The file is no longer on this phone." },
  ]);
});

test("the bytes of a photo whose row was refused stay on the phone", async () => {
  const { backend, site, phone } = await withWaitingPhoto();
  backend.put("project", { ...site.project, archived: true });
  backend.setMode("normal");

  await phone.sync();

  expect(await phone.unsentFiles()).toMatchObject([{ state: "pending", attempts: 0 }]);
});

test("two versions of a drawing arrive in the order they were picked, though the first failed once", async () => {
  const { backend, pickVersion } = await withDrawing();
  backend.setMode("500", "POST /media");
  await pickVersion(1);
  backend.setMode("normal");

  await pickVersion(2);

  expect([...backend.files.values()]).toEqual([Uint8Array.of(1), Uint8Array.of(2)]);
});

test("a failed version can't be retried over a newer one that has arrived", async () => {
  const { backend, phone, pickVersion } = await withDrawing();
  backend.setMode("400", "POST /media");
  await pickVersion(1);
  backend.setMode("normal");

  await pickVersion(2);

  expect(await phone.unsentFiles()).toEqual([]);
});
