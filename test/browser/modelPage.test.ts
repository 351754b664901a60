import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { modelScript } from "@plumbmark/model-viewer";
import { afterAll, beforeAll, expect, test } from "vitest";
import { globalIdOf } from "../../dev/demo/modelIfc";
import { launchChromium } from "../support/chromium";
import { MIDDLE, openModelPage, writeDiscipline } from "./modelPageHost";

const NEAR_THE_EDGE = { x: 295, y: MIDDLE.y };

let browser, folder, walls, columns, piles, elsewhere;

/** Red, and on survey coordinates as real models are. */
function anElement(ifcClass, name, [east, north, up], size) {
  return {
    ifcClass,
    name,
    colour: [1, 0, 0],
    corner: [600_000 + east, 6_640_000 + north, up],
    size,
  };
}

// The page first looks down from the south-east. From there the south wall hides the column.
beforeAll(async () => {
  browser = await launchChromium();
  folder = await mkdtemp(join(tmpdir(), "plumbmark-models-"));
  walls = await writeDiscipline(folder, "walls", [
    anElement("WALL", "South wall", [0, 0, 0], [8, 0.2, 12]),
    anElement("WALL", "North wall", [0, 7.8, 0], [8, 0.2, 12]),
  ]);
  columns = await writeDiscipline(folder, "columns", [
    anElement("COLUMN", "Column", [3, 3, 0], [2, 2, 12]),
  ]);
  // So many that they are instanced.
  const pileAt = (index) => anElement("COLUMN", `Pile ${index}`, [index * 3, 0, 0], [1, 1, 1]);
  piles = await writeDiscipline(
    folder,
    "piles",
    Array.from({ length: 1300 }, (_, index) => pileAt(index)),
  );
  elsewhere = await writeDiscipline(folder, "elsewhere", [
    anElement("SLAB", "Slab", [-600_000, -6_640_000, 0], [8, 8, 1]),
  ]);
});

afterAll(async () => {
  await browser?.close();
  if (folder) await rm(folder, { recursive: true });
});

async function pageShowing(...disciplines) {
  const page = await openModelPage(browser, folder);
  await page.show(...disciplines);
  return page;
}

test("a tap on a wall gives its GlobalId", async () => {
  const page = await pageShowing(columns, walls);

  expect(await page.tap()).toEqual({
    globalId: "0NjzujcZciHVo4FIKF9DlM",
    name: "South wall",
    disciplineId: "walls",
  });
});

test("a tap turns the element blue", async () => {
  const page = await pageShowing(walls);
  expect(await page.strongestColourInMiddle()).toBe("red");

  await page.tap();

  expect(await page.strongestColourInMiddle()).toBe("blue");
});

test("a tap beside the model selects nothing", async () => {
  const page = await pageShowing(walls);

  expect(await page.tap(NEAR_THE_EDGE)).toBeNull();
});

test("a tap passes through a hidden discipline", async () => {
  const page = await pageShowing(walls, columns);

  await page.show(columns);

  expect(await page.tap()).toMatchObject({ name: "Column" });
});

test("a tap passes through what is cut away", async () => {
  const page = await pageShowing(walls, columns);

  await page.send({ type: "cut", height: 0.65 });

  expect(await page.tap()).toMatchObject({ name: "Column" });
});

test("what is cut away isn't drawn", async () => {
  const page = await pageShowing(walls, columns);
  await page.tap();

  await page.send({ type: "cut", height: 0.65 });

  expect(await page.strongestColourInMiddle()).toBe("red");
});

test("hiding its discipline drops the selection", async () => {
  const page = await pageShowing(walls, columns);
  await page.tap();

  await page.show(columns);

  expect(page.unread).toEqual([{ type: "selected", element: null }]);
});

test("one finger turns the model", async () => {
  const page = await pageShowing(walls);

  await page.slide({ from: 50, to: 250 });

  expect(await page.tap()).toMatchObject({ name: "North wall" });
});

test("spreading two fingers zooms in", async () => {
  const page = await pageShowing(columns);

  await page.slide({ from: 140, to: 50 }, { from: 160, to: 250 });

  expect(await page.tap(NEAR_THE_EDGE)).toMatchObject({ name: "Column" });
});

test("two fingers move the model sideways", async () => {
  const page = await pageShowing(columns);

  await page.slide({ from: 50, to: 130 }, { from: 200, to: 280 });

  expect(await page.tap({ x: 230, y: MIDDLE.y })).toMatchObject({ name: "Column" });
});

test("an element that the app selects comes to the middle", async () => {
  const page = await pageShowing(walls);

  await page.select(globalIdOf("North wall"));

  expect(await page.tap()).toMatchObject({ name: "North wall" });
});

test("one of many repeats can be reached", async () => {
  const page = await pageShowing(piles);

  await page.select(globalIdOf("Pile 1000"));

  expect(await page.tap()).toMatchObject({ name: "Pile 1000" });
});

test("a selection sent while the model loads waits for it", async () => {
  const page = await openModelPage(browser, folder);

  const [, element] = await Promise.all([page.show(walls), page.select(globalIdOf("North wall"))]);

  expect(element).toMatchObject({ name: "North wall" });
});

test("an element that is no longer in the model selects nothing", async () => {
  const page = await pageShowing(walls);

  expect(await page.select(globalIdOf("Demolished wall"))).toBeNull();
});

test("a discipline on other coordinates doesn't push the first out of view", async () => {
  const page = await pageShowing(walls, elsewhere);

  expect(await page.tap()).toMatchObject({ name: "South wall" });
});

test("a discipline on other coordinates comes into view when shown alone", async () => {
  const page = await pageShowing(walls, elsewhere);

  await page.show(elsewhere);

  expect(await page.tap()).toMatchObject({ name: "Slab" });
});

test("a missing file fails only its own discipline", async () => {
  const page = await pageShowing({ ...columns, scriptFile: "missing.js" }, walls);

  expect(page.unread).toEqual([{ type: "failed", disciplineId: "columns" }]);
  expect(await page.tap()).toMatchObject({ name: "South wall" });
});

test("a damaged file fails its discipline", async () => {
  await writeFile(join(folder, "damaged.js"), modelScript("Z2xURg=="));

  const page = await pageShowing({ ...columns, scriptFile: "damaged.js" });

  expect(page.unread).toEqual([{ type: "failed", disciplineId: "columns" }]);
});
