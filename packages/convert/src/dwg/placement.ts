import type { Point } from "@plumbmark/shared/tiles";
import { Matrix4, Vector3, type Vector3Like } from "three";
import type { Fill, Pen, Stroke } from "./marks";

export type Position = Point & { z?: number };

/** Where an entity's own coordinates lie in the drawing, and the pen that draws it. */
export interface Placement {
  transform: Matrix4;
  pen: Pen;
}

/**
 * A flat entity has coordinates in the plane that its normal defines, which is how a mirrored
 * one is stored. The axes follow the "arbitrary axis algorithm" of the DXF reference.
 */
export function inPlane(placement: Placement, normal: Vector3Like): Placement {
  if (normal.x === 0 && normal.y === 0 && normal.z >= 0) return placement;
  const zAxis = new Vector3().copy(normal).normalize();
  const isNearlyVertical = Math.abs(zAxis.x) < 1 / 64 && Math.abs(zAxis.y) < 1 / 64;
  const reference = isNearlyVertical ? new Vector3(0, 1, 0) : new Vector3(0, 0, 1);
  const xAxis = reference.cross(zAxis).normalize();
  const yAxis = new Vector3().crossVectors(zAxis, xAxis);
  return within(placement, new Matrix4().makeBasis(xAxis, yAxis, zAxis));
}

/** The last of the steps is the first to act on a point. */
export function within(placement: Placement, ...steps: Matrix4[]): Placement {
  const transform = placement.transform.clone();
  for (const step of steps) transform.multiply(step);
  return { pen: placement.pen, transform };
}

export function movedTo({ x, y, z = 0 }: Position): Matrix4 {
  return new Matrix4().makeTranslation(x, y, z);
}

export function turnedBy(angle: number): Matrix4 {
  return new Matrix4().makeRotationZ(angle);
}

export function scaledBy(x: number, y: number, z = 1): Matrix4 {
  return new Matrix4().makeScale(x, y, z);
}

export function placePoint({ x, y, z = 0 }: Position, { transform }: Placement): Point {
  const placed = new Vector3(x, y, z).applyMatrix4(transform);
  return { x: placed.x, y: placed.y };
}

export function placePoints(points: Position[], placement: Placement): Point[] {
  return points.map((point) => placePoint(point, placement));
}

/** Turns and scales a direction without moving it. */
export function placeVector(vector: Point, placement: Placement): Point {
  return placePoint(vector, {
    ...placement,
    transform: placement.transform.clone().setPosition(0, 0, 0),
  });
}

export function strokeThrough(points: Position[], placement: Placement): Stroke {
  return { kind: "stroke", points: placePoints(points, placement), pen: placement.pen, width: 0 };
}

export function fillInside(loops: Position[][], placement: Placement): Fill {
  const placed = loops.map((loop) => placePoints(loop, placement));
  return { kind: "fill", loops: placed, colour: placement.pen.colour, pattern: [] };
}
