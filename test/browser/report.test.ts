import { tilePath, type Task } from "@plumbmark/shared";
import { zipSync } from "fflate";
import sharp from "sharp";
import { afterAll, assert, describe, expect, test } from "vitest";
import { createFakeBackend } from "../fake-backend";
import { aDrawing, onTask } from "../support/builders";
import { launchChromium } from "../support/chromium";
import { discardPhones, signedInPhone } from "../support/phone";
import { putPhoto, reporterOn } from "../support/reports";
import { printAndRead, type Rgb } from "./reportPages";

const browser = await launchChromium();
afterAll(() => browser.close());
afterAll(discardPhones);

const GREEN: Rgb = [0, 200, 0];
const RED_INK: Rgb = [239, 68, 68];
const OPEN_PIN: Rgb = [37, 99, 235];

function picture([r, g, b]: Rgb, width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } });
}

function aSiteToReportOn() {
  const backend = createFakeBackend();
  const site = backend.addSite();
  async function print() {
    const reporter = await reporterOn(await signedInPhone(backend, site.supervisor));
    const { pages } = await reporter.build(await reporter.outlineTasks(backend.rows("task")));
    return printAndRead(browser, pages[0]);
  }
  return {
    backend,
    site,
    print,
    addTask: (values?: Partial<Task>) => backend.put("task", site.aTask(values)),
  };
}

describe("the PDF of ten tasks with two photos each", async () => {
  const { backend, site, addTask, print } = aSiteToReportOn();
  const logoUrl = backend.putFile(
    "project",
    site.project.id,
    await picture(GREEN).jpeg().toBuffer(),
  );
  backend.put("project", { ...site.project, logoUrl });
  const numbers = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
  const photoColours = (number: number): Rgb[] => [
    [number * 20, 0, 160],
    [number * 20, 250, 60],
  ];
  for (const number of numbers) {
    const task = addTask({ title: `Crack in room ${number}` });
    for (const colour of photoColours(number))
      putPhoto(backend, onTask(task), await picture(colour).jpeg().toBuffer());
  }
  const pages = await print();

  test("has the logo on its first page", () => {
    expect(pages[0].patchOf(GREEN)).toBeDefined();
  });

  test("has the summary on its first page", () => {
    expect(pages[0].text).toMatch(/10 Open.*0 Fixed.*0 Closed.*0 Rejected/);
  });

  test.each(numbers)("has task %i on one page with its photos", (number) => {
    const page = pages.find(({ text }) => text.match(`#${number} ?Crack in room ${number}`));

    expect(photoColours(number).filter((colour) => page?.patchOf(colour))).toHaveLength(2);
  });
});

describe("the PDF of a task with an upright, marked-up photo", async () => {
  const { backend, addTask, print } = aSiteToReportOn();
  const markupJson = JSON.stringify([{ tool: "circle", centre: [0.3, 0.8], edge: [0.5, 0.8] }]);
  putPhoto(
    backend,
    { ...onTask(addTask()), markupJson },
    await picture(GREEN, 500, 1000).jpeg().toBuffer(),
  );
  const [page] = await print();
  const photo = page.patchOf(GREEN);
  const circle = page.patchOf(RED_INK);

  test("keeps the photo's shape", () => {
    assert(photo);

    expect(photo.width / photo.height).toBeCloseTo(0.5, 1);
  });

  test("has the markup where it was drawn", () => {
    assert(photo && circle);

    expect([(circle.x - photo.left) / photo.width, (circle.y - photo.top) / photo.height]).toEqual([
      expect.closeTo(0.3, 1),
      expect.closeTo(0.8, 1),
    ]);
  });
});

test("a pin's tip is printed on its place in the drawing", async () => {
  const { backend, site, addTask, print } = aSiteToReportOn();
  const greenSquare = { input: await picture(GREEN, 40, 40).png().toBuffer(), left: 80, top: 280 };
  const tile = await picture([255, 255, 255], 500, 400)
    .composite([greenSquare])
    .webp({ lossless: true })
    .toBuffer();
  const drawing = backend.put(
    "drawing",
    aDrawing({ areaId: site.floor.id, width: 500, height: 400 }),
  );
  const tilesUrl = backend.putFile("drawing", drawing.id, zipSync({ [tilePath(0, 0, 0)]: tile }));
  backend.put("drawing", { ...drawing, tilesUrl });
  addTask({ drawingId: drawing.id, drawingVersion: 1, pinX: 0.2, pinY: 0.75 });

  const [page] = await print();

  const [square, pin] = [page.patchOf(GREEN), page.patchOf(OPEN_PIN)];
  assert(square && pin);
  expect(Math.hypot(pin.x - square.x, pin.top + pin.height - square.y)).toBeLessThan(4);
});

describe("typed text", async () => {
  const { addTask, print } = aSiteToReportOn();
  addTask({
    title: `Gap <b>5 mm</b> & "more" <!--`,
    description: "Skjøt på gulv\nТрещина в стене\nΡωγμή στον τοίχο",
  });
  addTask({
    description: Array.from(
      { length: 150 },
      (_, index) => `Line ${index} of a description that is far too long for one page.`,
    ).join("\n"),
  });
  const text = (await print()).map((page) => page.text).join("\n");

  test("stays text", () => {
    expect(text).toContain(`Gap <b>5 mm</b> & "more" <!--`);
  });

  test("keeps its lines, in any script", () => {
    expect(text).toContain("Skjøt på gulv\nТрещина в стене\nΡωγμή στον τοίχο");
  });

  test("runs on over several pages without losing a line", () => {
    expect(text.match(/Line \d+/g)).toHaveLength(150);
  });
});
