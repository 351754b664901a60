import { Box3, Matrix4, Vector3 } from "three";
import type { Part } from "./model";

/** An element is a stray when it is this many times further out than nine in ten. */
const STRAY_FACTOR = 3;

/** Moves the parts to around zero, and gives what was subtracted. A GPU can't hold map metres. */
export function moveToOrigin(parts: Part[]): Vector3 {
  const centres = parts.map(centreOf);
  const median = (axis: "x" | "y" | "z"): number =>
    quantile(
      centres.map((centre) => centre[axis]),
      0.5,
    );
  const origin = new Vector3(median("x"), median("y"), median("z")).round();

  const shift = new Matrix4().makeTranslation(origin.clone().negate());
  for (const part of parts) part.placement.premultiply(shift);
  return origin;
}

/** The box around parts that were moved to the origin, without strays such as survey markers. */
export function mainExtent(parts: Part[]): Box3 {
  const boxes = elementBoxes(parts);
  const reaches = boxes.map((box) => Math.max(box.min.length(), box.max.length()));
  const maxDistance = quantile(reaches, 0.9) * STRAY_FACTOR;
  return boxes
    .filter((box) => box.distanceToPoint(new Vector3()) <= maxDistance)
    .reduce((extent, box) => extent.union(box), new Box3());
}

function elementBoxes(parts: Part[]): Box3[] {
  const boxes = new Map<number, Box3>();
  for (const { elementIndex, shape, placement } of parts) {
    const box = new Box3().setFromArray(shape.positions).applyMatrix4(placement);
    boxes.set(elementIndex, boxes.get(elementIndex)?.union(box) ?? box);
  }
  return [...boxes.values()];
}

function centreOf(part: Part): Vector3 {
  return new Vector3().setFromMatrixPosition(part.placement);
}

function quantile(values: number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}
