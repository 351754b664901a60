import { Matrix4 } from "three";
import { expect, test } from "vitest";
import { intoBatches } from "./batches";

function aShape(vertices: number) {
  return { positions: new Float32Array(vertices * 3) };
}

function aPart(fields = {}) {
  return { shape: aShape(8), colour: [0, 0, 0, 255], placement: new Matrix4(), ...fields };
}

function batchesOf(parts) {
  return intoBatches(parts).map((batch) => `${batch.parts.length} ${batch.kind}`);
}

test("a light repeat is merged with the rest", () => {
  const shape = aShape(8);

  expect(batchesOf([aPart({ shape }), aPart({ shape }), aPart()])).toEqual(["3 merged"]);
});

test("glass is drawn apart from solid parts", () => {
  const parts = [aPart(), aPart({ colour: [0, 0, 0, 128] }), aPart()];

  expect(batchesOf(parts)).toEqual(["2 merged", "1 merged"]);
});

test("a full chunk starts another", () => {
  const parts = [30_000, 30_000, 30_000].map((vertices) => aPart({ shape: aShape(vertices) }));

  expect(batchesOf(parts)).toEqual(["2 merged", "1 merged"]);
});

test("a heavy repeat in another colour isn't instanced with the others", () => {
  const shape = aShape(20_000);
  const parts = [aPart({ shape }), aPart({ shape }), aPart({ shape, colour: [255, 0, 0, 255] })];

  expect(batchesOf(parts)).toEqual(["2 instanced", "1 merged"]);
});

test("a skewed repeat is merged, since an instance would lose the skew", () => {
  const shape = aShape(20_000);
  const skewed = aPart({ shape, placement: new Matrix4().makeShear(0.5, 0, 0, 0, 0, 0) });

  expect(batchesOf([aPart({ shape }), aPart({ shape }), skewed])).toEqual([
    "2 instanced",
    "1 merged",
  ]);
});
