import { tilePath } from "@plumbmark/shared";
import { zipSync } from "fflate";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { aDrawing, aPhoto, onTask } from "../../../../../test/support/builders";
import type { Phone } from "../../../../../test/support/phone";
import { offlinePhone, phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { putPhoto, reporterOn } from "../../../../../test/support/reports";
import { tinyJpeg } from "../../../../../test/support/tinyJpeg";
import type { BuildOptions } from "./buildReport";

const INLINE_PHOTO = "data:image/jpeg;base64,";

async function reportOnEveryTask(phone: Phone, options?: Partial<BuildOptions>) {
  const reporter = await reporterOn(phone);
  return reporter.build(await reporter.outlineTasks(await phone.rows("task")), options);
}

const occurrences = (pages: string[], text: string) => pages.join().split(text).length - 1;

describe("photos", () => {
  /** The phone doesn't fetch a closed task's photos unasked. */
  async function closedTaskWithPhotos(count: number, bytes: Uint8Array = tinyJpeg()) {
    const scene = await phoneOnFake();
    const { backend, task, phone } = scene;
    backend.put("task", { ...task, status: "closed" });
    for (let index = 0; index < count; index++) putPhoto(backend, onTask(task), bytes);
    await phone.sync();
    return scene;
  }

  test("that were taken offline are in the report", async () => {
    const { phone, task } = await offlinePhone();
    await phone.addPhoto(task, tinyJpeg());

    expect(occurrences((await reportOnEveryTask(phone)).pages, INLINE_PHOTO)).toBe(1);
  });

  test("that aren't on the phone are fetched", async () => {
    const { phone } = await closedTaskWithPhotos(2);

    expect(occurrences((await reportOnEveryTask(phone)).pages, INLINE_PHOTO)).toBe(2);
  });

  test("that can't be fetched are named as missing", async () => {
    const { phone } = await closedTaskWithPhotos(2);
    phone.controls.setAirplaneMode(true);

    expect(occurrences((await reportOnEveryTask(phone)).pages, "This photo is missing")).toBe(2);
  });

  test("that another phone has yet to upload are counted as missing", async () => {
    const { backend, phone, task } = await phoneOnFake();
    backend.put("photo", aPhoto(onTask(task)));

    expect((await reportOnEveryTask(phone)).report?.missingPictures).toBe(1);
  });

  test("are no longer asked for once the server has failed to answer", async () => {
    const { backend, phone } = await closedTaskWithPhotos(5);
    backend.setMode("offline", "GET /media");

    await reportOnEveryTask(phone);

    expect(backend.requestsTo("GET /media")).toHaveLength(1);
  });

  test("that make a part too large go on in the next", async () => {
    // Noise hardly compresses, so each of these takes several times a real photo's room.
    const noise = { type: "gaussian", mean: 128, sigma: 80 } as const;
    const picture = sharp({
      create: { width: 800, height: 800, channels: 3, background: "grey", noise },
    });
    const { phone } = await closedTaskWithPhotos(26, await picture.jpeg().toBuffer());

    const { pages } = await reportOnEveryTask(phone);

    expect(pages.map((page) => occurrences([page], INLINE_PHOTO))).toEqual([24, 2]);
  });
});

test("a logo that was chosen offline is in the report", async () => {
  const { phone, site } = await offlinePhone("admin");
  await phone.device.files.write("logo.png", "logo");
  await phone.edit((editor) => editor.attachFile("project", site.project.id, "logo.png"));

  expect((await reportOnEveryTask(phone)).pages[0]).toContain("data:image/png;base64,bG9nbw==");
});

test("a tile that several tasks show is in a part once", async () => {
  const { backend, site, phone } = await phoneOnFake();
  const drawing = backend.put(
    "drawing",
    aDrawing({ areaId: site.floor.id, width: 500, height: 400 }),
  );
  const tilesUrl = backend.putFile(
    "drawing",
    drawing.id,
    zipSync({ [tilePath(0, 0, 0)]: Buffer.from("tile") }),
  );
  backend.put("drawing", { ...drawing, tilesUrl });
  for (const pinX of [0.2, 0.5, 0.8])
    backend.put("task", site.aTask({ drawingId: drawing.id, drawingVersion: 1, pinX, pinY: 0.5 }));

  expect(
    occurrences((await reportOnEveryTask(phone)).pages, "data:image/webp;base64,dGlsZQ=="),
  ).toBe(1);
});

test("a small report is one file, named for its project and day", async () => {
  const { phone } = await phoneOnFake();

  expect((await reportOnEveryTask(phone)).report?.files).toMatchObject([
    { name: "Harbour-Yard-Task-report-2027-03-01.pdf", extent: "1 task" },
  ]);
});

test("900 tasks come out as numbered parts", async () => {
  const { backend, site, phone } = await phoneOnFake();
  for (let count = 1; count < 900; count++) backend.put("task", site.aTask());

  expect((await reportOnEveryTask(phone)).report?.files).toMatchObject([
    { name: "Harbour-Yard-Task-report-2027-03-01-Part-01.pdf", extent: "Tasks 1–500 of 900" },
    { name: "Harbour-Yard-Task-report-2027-03-01-Part-02.pdf", extent: "Tasks 501–900 of 900" },
  ]);
});

test("progress is told after each task", async () => {
  const { backend, site, phone } = await phoneOnFake();
  backend.put("task", site.aTask());
  const fractions: number[] = [];

  await reportOnEveryTask(phone, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([0.5, 1]);
});

test("a report that is called off prints nothing more", async () => {
  const { backend, site, phone } = await phoneOnFake();
  backend.put("task", site.aTask());
  const controller = new AbortController();

  const built = await reportOnEveryTask(phone, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(built).toEqual({ report: null, pages: [] });
});

test("a new report takes the last one's room on the phone", async () => {
  const { backend, site, phone } = await phoneOnFake();
  const { report } = await reportOnEveryTask(phone);
  backend.put("project", { ...site.project, name: "Quay House" });

  await reportOnEveryTask(phone);

  expect(await phone.device.files.exists(`${report?.files[0]?.path}`)).toBe(false);
});
