import { Matrix4, Quaternion, Vector3 } from "three";
import type { Part } from "./model";

/** Repeats are instanced once copying them would cost this many vertices. */
const MIN_INSTANCED_VERTICES = 10_000;
const MAX_CHUNK_VERTICES = 65_000;
/** Neighbours share a chunk, so that drawing and tapping can skip most chunks. */
const NEIGHBOURHOOD_METRES = 16;

/** What the phone draws in one call: parts merged into one mesh, or one part and its repeats. */
export type Batch =
  { kind: "merged"; parts: Part[] } | { kind: "instanced"; original: Part; parts: Part[] };

export function intoBatches(parts: Part[]): Batch[] {
  const instanced = instancedBatches(parts);
  const repeats = new Set(instanced.flatMap((batch) => batch.parts));
  const others = byNeighbourhood(parts.filter((part) => !repeats.has(part)));
  return [
    ...instanced,
    ...mergedBatches(others.filter((part) => !isSeeThrough(part))),
    ...mergedBatches(others.filter(isSeeThrough)),
  ];
}

export function isSeeThrough(part: Part): boolean {
  return part.colour[3] < 255;
}

export function vertexCount(part: Part): number {
  return part.shape.positions.length / 3;
}

export function decompose(placement: Matrix4): [Vector3, Quaternion, Vector3] {
  const [position, rotation, scale] = [new Vector3(), new Quaternion(), new Vector3()];
  placement.decompose(position, rotation, scale);
  return [position, rotation, scale];
}

function instancedBatches(parts: Part[]): Batch[] {
  return groupBy(parts, (part) => part.shape)
    .filter(isWorthInstancing)
    .flatMap((group) => groupBy(group.filter(isUnskewed), (part) => part.colour.join()))
    .filter(isWorthInstancing)
    .map((group) => ({ kind: "instanced", original: group[0], parts: group }));
}

function isWorthInstancing(group: Group): boolean {
  return (group.length - 1) * vertexCount(group[0]) >= MIN_INSTANCED_VERTICES;
}

/** glTF places an instance by position, rotation and scale, which can't express a skew. */
function isUnskewed({ placement }: Part): boolean {
  const { elements } = new Matrix4().compose(...decompose(placement));
  return elements.every(
    (value, index) => Math.abs(value - (placement.elements[index] ?? 0)) < 1e-7,
  );
}

function byNeighbourhood(parts: Part[]): Part[] {
  const cellOf = ({ placement }: Part): Vector3 =>
    new Vector3().setFromMatrixPosition(placement).divideScalar(NEIGHBOURHOOD_METRES).floor();
  return parts
    .map((part) => ({ part, cell: cellOf(part) }))
    .sort((a, b) => a.cell.x - b.cell.x || a.cell.z - b.cell.z || a.cell.y - b.cell.y)
    .map(({ part }) => part);
}

function mergedBatches(parts: Part[]): Batch[] {
  const batches: Batch[] = [];
  let room = 0;
  for (const part of parts) {
    if (vertexCount(part) > room) {
      batches.push({ kind: "merged", parts: [] });
      room = MAX_CHUNK_VERTICES;
    }
    batches.at(-1)?.parts.push(part);
    room -= vertexCount(part);
  }
  return batches;
}

type Group = [Part, ...Part[]];

function groupBy<Key>(parts: Part[], keyOf: (part: Part) => Key): Group[] {
  const groups = new Map<Key, Group>();
  for (const part of parts) {
    const group = groups.get(keyOf(part));
    if (group) group.push(part);
    else groups.set(keyOf(part), [part]);
  }
  return [...groups.values()];
}
