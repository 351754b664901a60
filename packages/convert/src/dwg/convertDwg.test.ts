import { ACadVersion, BlockRecord, XLine } from "@node-projects/acad-ts";
import { expect, test } from "vitest";
import { aJob } from "../../../../test/support/conversionJob";
import { aBlock, aDwg, aLine, anInsert, at } from "../../../../test/support/dwgFiles";
import { colourAt } from "../../../../test/support/sheetPictures";
import { convert } from "../convert";

function aWall(x = 0, y = 0) {
  return aLine(at(x, y), at(x + 10, y), { lineWeight: 100 });
}

async function converted(bytes) {
  return convert(await aJob(bytes));
}

test.each(["AC1015", "AC1018", "AC1032"])("a wall in a %s file is drawn black", async (name) => {
  const { sheets } = await converted(aDwg([aWall()], { version: ACadVersion[name] }));

  expect(await colourAt(sheets[0], 0.5, 0.5)).toEqual([0, 0, 0]);
});

test("a wall at survey coordinates is drawn in its place", async () => {
  const { sheets } = await converted(aDwg([aWall(674_000_000.3, 6_580_000_000.7)]));

  expect(await colourAt(sheets[0], 0.5, 0.5)).toEqual([0, 0, 0]);
});

test("the layout is drawn when model space is empty", async () => {
  const { sheets } = await converted(aDwg([], { paperSpace: [aWall()] }));

  expect(await colourAt(sheets[0], 0.5, 0.5)).toEqual([0, 0, 0]);
});

test("what isn't drawn is counted in a warning", async () => {
  const { sheets } = await converted(
    aDwg([aWall(), Object.assign(new XLine(), { direction: at(1, 0) })]),
  );

  expect(sheets[0].warnings).toEqual(["1 construction line, symbol or other object isn't shown."]);
});

test("a file with only an external reference is refused with its name", async () => {
  const { message } = await converted(aDwg([anInsert(new BlockRecord("Walls", "walls.dwg"))]));

  expect(message).toContain("The external reference Walls isn't shown.");
});

test("an empty drawing is refused", async () => {
  expect((await converted(aDwg([]))).message).toContain("nothing that can be drawn");
});

test.each(["AC1015", "AC1032"])("a cut-off %s file is refused", async (name) => {
  const whole = aDwg([aWall()], { version: ACadVersion[name] });

  const { message } = await converted(whole.subarray(0, whole.length / 2));

  expect(message).toContain("damaged or cut off");
});

test("a file from before R13 is refused by its version", async () => {
  expect((await converted("AC1009".padEnd(200, "\0"))).message).toContain("older than R13");
});

test("a file marked as encrypted is refused as locked", async () => {
  const bytes = aDwg([aWall()]).fill(1, 0x18, 0x19);

  expect((await converted(bytes)).message).toContain("locked with a password");
});

test("blocks that multiply into too many objects are refused", async () => {
  const grid = { rowCount: 100, columnCount: 100 };
  const floor = aBlock("Floor", [anInsert(aBlock("Tile", [aWall()]), grid)]);

  const { message } = await converted(aDwg([anInsert(floor, grid)]));

  expect(message).toContain("more than 2,000,000 objects");
});
