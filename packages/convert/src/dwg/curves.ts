import type { Spline } from "@node-projects/acad-ts";
import type { Point } from "@plumbmark/shared/tiles";
import { CatmullRomCurve3, MathUtils, Vector3, Vector4 } from "three";
import { NURBSCurve } from "three/addons/curves/NURBSCurve.js";
import type { Position } from "./placement";

const FULL_TURN = 2 * Math.PI;
const STEPS_PER_TURN = 144;
const STEPS_PER_SPLINE_POINT = 12;

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function angleOf(to: Point, from: Point = { x: 0, y: 0 }): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function along(start: Position, direction: Position, length: number): Position {
  return {
    x: start.x + direction.x * length,
    y: start.y + direction.y * length,
    z: (start.z ?? 0) + (direction.z ?? 0) * length,
  };
}

export function closed<Corner>(corners: Corner[]): Corner[] {
  return [...corners, ...corners.slice(0, 1)];
}

export function rectangle(from: Point, to: Point): Point[] {
  return [from, { x: from.x, y: to.y }, to, { x: to.x, y: from.y }];
}

/** A boundary of only two points is the rectangle between them. */
export function boundaryThrough(points: Point[]): Point[] {
  const [from, to] = points;
  return from && to && points.length === 2 ? rectangle(from, to) : points;
}

/** Runs from the major axis towards the minor one. Equal angles make a whole ellipse. */
export function ellipsePoints(
  centre: Position,
  major: Position,
  minor: Position,
  start: number,
  end: number,
): Position[] {
  const partOfTurn = MathUtils.euclideanModulo(end - start, FULL_TURN);
  const sweep = partOfTurn < 1e-9 ? FULL_TURN : partOfTurn;
  // A short arc may belong to a huge circle, such as a road's bend, so it gets steps enough too.
  const steps = Math.max(16, Math.ceil((sweep / FULL_TURN) * STEPS_PER_TURN));
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = start + (sweep * step) / steps;
    return along(along(centre, major, Math.cos(angle)), minor, Math.sin(angle));
  });
}

export function arcPoints(centre: Position, radius: number, start = 0, end = 0): Position[] {
  return ellipsePoints(centre, { x: radius, y: 0 }, { x: 0, y: radius }, start, end);
}

/** A bulge is the tangent of a quarter of the arc's angle, and negative for a clockwise arc. */
export function bulgePoints(from: Point, to: Point, bulge: number): Point[] {
  if (Math.abs(bulge) < 1e-6) return [from, to];
  if (bulge < 0) return bulgePoints(to, from, -bulge).reverse();
  const sideways = (1 - bulge ** 2) / (4 * bulge);
  const centre = {
    x: (from.x + to.x) / 2 - (to.y - from.y) * sideways,
    y: (from.y + to.y) / 2 + (to.x - from.x) * sideways,
  };
  return arcPoints(centre, distance(centre, from), angleOf(from, centre), angleOf(to, centre));
}

export function splinePoints(spline: Spline): Position[] {
  const { degree, knots, weights, controlPoints, fitPoints } = spline;
  if (controlPoints.length > degree && knots.length === controlPoints.length + degree + 1) {
    const weighted = controlPoints.map(({ x, y, z }, at) => new Vector4(x, y, z, weights[at] ?? 1));
    const curve = new NURBSCurve(degree, knots, weighted, degree, controlPoints.length);
    return curve.getPoints(controlPoints.length * STEPS_PER_SPLINE_POINT);
  }

  const points = fitPoints.length > 0 ? fitPoints : controlPoints;
  if (points.length < 3) return points;
  const vectors = points.map((point) => new Vector3().copy(point));
  const curve = new CatmullRomCurve3(vectors, spline.isClosed, "chordal");
  return curve.getPoints(points.length * STEPS_PER_SPLINE_POINT);
}
