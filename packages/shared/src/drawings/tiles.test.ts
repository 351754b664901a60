import { expect, test } from "vitest";
import { deepestLevel, levelForScale, tilesCovering } from "./tiles";

const sheet = { width: 2000, height: 1000 };

test.each([
  [1, 0],
  [512, 0],
  [513, 1],
  [4096, 3],
  [4097, 4],
])("a sheet %i pixels long is at full size on level %i", (height, level) => {
  expect(deepestLevel({ width: 1, height })).toBe(level);
});

test.each([
  [0.01, 0],
  [0.5, 1],
  [0.51, 2],
  [8, 2],
])("at a scale of %d the first sharp level is %i", (scale, level) => {
  expect(levelForScale(sheet, scale)).toBe(level);
});

test("a region that ends on a tile's edge doesn't need the next tile", () => {
  const tiles = tilesCovering(sheet, 2, { x: 500, y: 0, width: 524, height: 512 });

  expect(tiles.map((tile) => tile.path)).toEqual([
    "tiles_files/2/0_0.webp",
    "tiles_files/2/1_0.webp",
  ]);
});

test("the last tile ends where the sheet does", () => {
  expect(tilesCovering(sheet, 1, { x: 1500, y: -50, width: 5000, height: 5000 })).toEqual([
    { path: "tiles_files/1/1_0.webp", x: 1024, y: 0, width: 976, height: 1000 },
  ]);
});

test("a region far beside the sheet needs no tiles", () => {
  expect(tilesCovering(sheet, 2, { x: 3000, y: 0, width: 500, height: 500 })).toEqual([]);
});
