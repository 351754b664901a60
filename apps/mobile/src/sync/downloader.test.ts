import type { Drawing, TaskStatus } from "@plumbmark/shared";
import { zipSync } from "fflate";
import { describe, expect, test, vi } from "vitest";
import type { FakeBackend } from "../../../../test/fake-backend";
import { aDrawing, anId, aPhoto, onTask } from "../../../../test/support/builders";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { copyOf, countWanted, listDownloaded, tilesOf } from "../db/downloads";
import type { Download } from "../db/schema";

const BYTES = Uint8Array.of(1, 2, 3);

function putDrawing(backend: FakeBackend, archive: Uint8Array, values: Partial<Drawing> = {}) {
  const id = values.id ?? anId();
  const tilesUrl = backend.putFile("drawing", id, archive);
  return backend.put("drawing", aDrawing({ ...values, id, tilesUrl }));
}

/** The server has a photo on the task. The phone has yet to hear of it. */
async function withNewPhoto() {
  const scene = await phoneOnFake("tiler");
  const id = anId();
  const smallUrl = scene.backend.putFile("photo", id, BYTES);
  const photo = scene.backend.put("photo", aPhoto({ ...onTask(scene.task), id, smallUrl }));
  const isDownloaded = async () => (await listDownloaded(scene.phone.db(), [smallUrl])).length > 0;
  const { downloader, downloadProblem } = scene.phone.account().sync.transfers;
  const open = () => downloader.fetch(copyOf(photo, "small") as Download);
  return { ...scene, photo, isDownloaded, open, downloadProblem };
}

test("a drawing's tiles are unpacked on the phone before anyone opens it", async () => {
  const { backend, phone } = await phoneOnFake();
  const drawing = putDrawing(backend, zipSync({ "0/0_0.webp": BYTES }));
  await phone.sync();
  backend.setMode("offline");

  const folder = await phone
    .account()
    .sync.transfers.downloader.fetch(tilesOf(drawing) as Download);

  expect(await phone.device.files.exists(`${folder}/0/0_0.webp`)).toBe(true);
});

test("an archive can't write outside its own folder", async () => {
  const { backend, phone } = await phoneOnFake();
  putDrawing(backend, zipSync({ "../../outside.webp": BYTES }));

  await phone.sync();

  expect(await phone.device.files.exists(`${phone.account().folder}/outside.webp`)).toBe(false);
});

test("a version that was replaced before it came is not downloaded", async () => {
  const { backend, phone } = await phoneOnFake();
  backend.setMode("offline", "GET /media");
  const first = putDrawing(backend, zipSync({ "0/0_0.webp": BYTES }));
  await phone.sync();

  putDrawing(backend, zipSync({}), { id: first.id, version: 2, earlierVersions: [first] });
  await phone.sync();

  expect(await countWanted(phone.db())).toBe(1);
});

test("the photo of an open task comes unasked", async () => {
  const { phone, isDownloaded } = await withNewPhoto();

  await phone.sync();

  expect(await isDownloaded()).toBe(true);
});

test("the photo of a closed task waits until it is opened", async () => {
  const { backend, phone, task, isDownloaded } = await withNewPhoto();
  backend.put("task", { ...task, status: "closed" });

  await phone.sync();

  expect(await isDownloaded()).toBe(false);
});

test("the photo of a reopened task comes unasked", async () => {
  const { backend, phone, task, isDownloaded } = await withNewPhoto();
  backend.put("task", { ...task, status: "closed" });
  await phone.sync();

  backend.put("task", { ...task, status: "open" });
  await phone.sync();

  expect(await isDownloaded()).toBe(true);
});

test("a photo that was taken on this phone isn't fetched back", async () => {
  const { backend, phone, task } = await phoneOnFake();

  await phone.addPhoto(task, BYTES);
  await phone.settled();

  expect(backend.requestsTo("GET /media")).toEqual([]);
});

test("two screens that ask for one file share its download", async () => {
  const { backend, open } = await withNewPhoto();

  await Promise.all([open(), open()]);

  expect(backend.requestsTo("GET /media")).toHaveLength(1);
});

test.each(["loginPage", "proxyBlock", "lostAnswer", "500"] as const)(
  "a download that meets %s doesn't count as the file",
  async (mode) => {
    const { backend, phone, isDownloaded } = await withNewPhoto();
    backend.setMode(mode, "GET /media");

    await phone.sync();

    expect(await isDownloaded()).toBe(false);
  },
);

test("a download that failed is tried again after the next round, though that brings nothing", async () => {
  const { backend, phone, isDownloaded } = await withNewPhoto();
  backend.setMode("offline", "GET /media");
  await phone.sync();
  backend.setMode("normal");

  await phone.sync();

  expect(await isDownloaded()).toBe(true);
});

test("a full disk is told as the reason that files are missing", async () => {
  const { phone, downloadProblem } = await withNewPhoto();
  phone.controls.setDiskFull(true);

  await phone.sync();

  expect(downloadProblem.get()).toBe("diskFull");
});

test("a damaged drawing doesn't keep the photos from the phone", async () => {
  const { backend, phone, isDownloaded } = await withNewPhoto();
  putDrawing(backend, BYTES);

  await phone.sync();

  expect(await isDownloaded()).toBe(true);
});

test.each(["@other.invalid/media/a", ".other.invalid/media/a", "/projects", "/media/../projects"])(
  "the token isn't sent to the file address %s",
  async (smallUrl) => {
    const { backend, phone, photo } = await withNewPhoto();
    backend.put("photo", { ...photo, smallUrl });

    await phone.sync();

    expect(backend.requests.map(({ route }) => route)).toEqual(["GET /sync/pull"]);
  },
);

test("a photo's file leaves the phone with its task", async () => {
  const { backend, phone, site, task, open } = await withNewPhoto();
  await phone.sync();
  const path = await open();

  backend.put("task", { ...task, responsibleCompanyId: site.painters.id });
  await phone.sync();

  expect(await phone.device.files.exists(path)).toBe(false);
});

test("a model is downloaded without being read into memory", async () => {
  const { backend, phone } = await phoneOnFake();
  const id = anId();
  const modelUrl = backend.putFile("drawing", id, BYTES);
  backend.put("drawing", aDrawing({ id, modelUrl }));
  vi.spyOn(phone.device.files, "readBytes").mockRejectedValue(new Error("Out of memory"));

  await phone.sync();

  expect(await listDownloaded(phone.db(), [modelUrl])).toEqual([modelUrl]);
});

describe("a drawing's earlier version", () => {
  async function withRevisedDrawing() {
    const { backend, phone, site } = await phoneOnFake("supervisor", { pageSize: 1 });
    const first = putDrawing(backend, zipSync({ "0/0_0.webp": BYTES }));
    const revise = () =>
      putDrawing(backend, zipSync({}), { id: first.id, version: 2, earlierVersions: [first] });
    const place = { drawingId: first.id, drawingVersion: 1, pinX: 0.5, pinY: 0.5 };
    const pinTask = (status: TaskStatus) => backend.put("task", site.aTask({ ...place, status }));
    const isDownloaded = async () =>
      (await listDownloaded(phone.db(), [String(first.tilesUrl)])).length > 0;
    revise();
    return { phone, pinTask, revise, isDownloaded };
  }

  test.each([
    ["open", true],
    ["closed", false],
  ] as const)("with the pin of a task that is %s comes unasked: %s", async (status, comes) => {
    const { phone, pinTask, isDownloaded } = await withRevisedDrawing();
    pinTask(status);

    await phone.sync();

    expect(await isDownloaded()).toBe(comes);
  });

  test("comes too when the task is pulled before its drawing", async () => {
    const { phone, pinTask, revise, isDownloaded } = await withRevisedDrawing();
    pinTask("open");
    revise();

    await phone.sync();

    expect(await isDownloaded()).toBe(true);
  });
});
