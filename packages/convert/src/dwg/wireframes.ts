import {
  Ellipse,
  type Entity,
  Face3D,
  Line,
  Mesh,
  MLine,
  MLineFlags,
  Point,
  PolyfaceMesh,
  Polyline3D,
  Spline,
} from "@node-projects/acad-ts";
import { Vector3 } from "three";
import { along, closed, ellipsePoints, splinePoints } from "./curves";
import type { Position } from "./placement";
import { verticesOf } from "./polylines";

/** The lines of an entity that is only lines in space, or null for any other. */
export function wireframeOf(entity: Entity): Position[][] | null {
  if (entity instanceof Line) return [[entity.startPoint, entity.endPoint]];
  if (entity instanceof Point) return [[entity.location, entity.location]];
  if (entity instanceof Ellipse) return [pointsOfEllipse(entity)];
  if (entity instanceof Spline) return [splinePoints(entity)];
  if (entity instanceof MLine) return parallelLines(entity);
  if (entity instanceof Face3D) return edgesOfFace(entity);
  if (entity instanceof PolyfaceMesh) return edgesOfPolyface(entity);
  if (entity instanceof Mesh) {
    return entity.faces.map((face) =>
      closed(face.flatMap((index) => entity.vertices[index] ?? [])),
    );
  }
  if (entity instanceof Polyline3D) {
    const points = verticesOf(entity).map((vertex) => vertex.location);
    return [entity.isClosed ? closed(points) : points];
  }
  return null;
}

function pointsOfEllipse(ellipse: Ellipse): Position[] {
  const major = ellipse.majorAxisEndPoint;
  const normal = new Vector3().copy(ellipse.normal).normalize();
  const minor = normal.cross(major).multiplyScalar(ellipse.radiusRatio);
  return ellipsePoints(ellipse.center, major, minor, ellipse.startParameter, ellipse.endParameter);
}

/** Each corner of a multiline says how far along its mitre each of the lines passes. */
function parallelLines({ vertices, flags }: MLine): Position[][] {
  return (vertices[0]?.segments ?? []).map((_, line) => {
    const points = vertices.map(({ position, miter, segments }) =>
      along(position, miter, segments[line]?.parameters[0] ?? 0),
    );
    return flags & MLineFlags.Closed ? closed(points) : points;
  });
}

function edgesOfFace(face: Face3D): Position[][] {
  const corners = [face.firstCorner, face.secondCorner, face.thirdCorner, face.fourthCorner];
  return edgesAround(corners).filter((_, edge) => (face.flags & (1 << edge)) === 0);
}

/** Corners count from 1. A negative number hides the edge that starts there. */
function edgesOfPolyface(mesh: PolyfaceMesh): Position[][] {
  const vertices = verticesOf(mesh);
  return mesh.faces.flatMap(({ index1, index2, index3, index4 }) => {
    const numbers = [index1, index2, index3, index4];
    const corners = numbers.flatMap((number) => vertices[Math.abs(number) - 1]?.location ?? []);
    return edgesAround(corners).filter((_, edge) => (numbers[edge] ?? 0) > 0);
  });
}

function edgesAround(corners: Position[]): Position[][] {
  const route = closed(corners);
  return corners.map((_, index) => route.slice(index, index + 2));
}
