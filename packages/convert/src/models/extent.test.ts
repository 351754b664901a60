import { Matrix4 } from "three";
import { expect, test } from "vitest";
import { mainExtent, moveToOrigin } from "./extent";

function metreCubesAt(eastings: number[]) {
  return eastings.map((east, elementIndex) => ({
    elementIndex,
    shape: { positions: new Float32Array([0, 0, 0, 1, 1, 1]) },
    placement: new Matrix4().makeTranslation(east, 0, 0),
  }));
}

test("a marker left at zero doesn't pull the origin away from the building", () => {
  const parts = metreCubesAt([0, 600_000, 600_010, 600_020, 600_030]);

  expect(moveToOrigin(parts).x).toBe(600_010);
});

test("a far-off marker is left out of the extent", () => {
  const parts = metreCubesAt([-10, -5, 0, 5, 10, 900]);

  expect(mainExtent(parts).max.x).toBe(11);
});

test("a second building is part of the extent", () => {
  const parts = metreCubesAt([-10, -5, 0, 5, 10, 890, 895, 900]);

  expect(mainExtent(parts).max.x).toBe(901);
});
