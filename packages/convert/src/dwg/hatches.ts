import {
  type Hatch,
  HatchBoundaryPathArc,
  type HatchBoundaryPathEdge,
  HatchBoundaryPathEllipse,
  type HatchPatternLine,
  Polyline,
} from "@node-projects/acad-ts";
import type { Point } from "@plumbmark/shared/tiles";
import { angleOf, ellipsePoints } from "./curves";
import type { Fill, LineFamily } from "./marks";
import {
  fillInside,
  inPlane,
  movedTo,
  type Placement,
  placePoint,
  placeVector,
  within,
} from "./placement";
import { segmentsOf } from "./polylines";
import { wireframeOf } from "./wireframes";

export function traceHatch(hatch: Hatch, outer: Placement): Fill {
  const elevation = movedTo({ x: 0, y: 0, z: hatch.elevation });
  const placement = within(inPlane(outer, hatch.normal), elevation);
  const loops = hatch.paths.map((path) => path.edges.flatMap(pointsOfEdge));
  const lines = hatch.isSolid ? [] : hatch.pattern.lines;
  const pattern = lines.map((line) => placeFamily(line, placement));
  return { ...fillInside(loops, placement), pattern };
}

function pointsOfEdge(edge: HatchBoundaryPathEdge): Point[] {
  if (edge instanceof HatchBoundaryPathArc) return pointsOfArc(edge, { x: edge.radius, y: 0 }, 1);
  if (edge instanceof HatchBoundaryPathEllipse) {
    return pointsOfArc(edge, edge.majorAxisEndPoint, edge.minorToMajorRatio);
  }
  const entity = edge.toEntity();
  if (entity instanceof Polyline) return segmentsOf(entity).flatMap(({ points }) => points);
  return wireframeOf(entity)?.flat() ?? [];
}

/** A clockwise edge measures its angles clockwise too. */
function pointsOfArc(
  edge: HatchBoundaryPathArc | HatchBoundaryPathEllipse,
  major: Point,
  ratio: number,
): Point[] {
  const sideways = edge.counterClockWise ? ratio : -ratio;
  const minor = { x: -major.y * sideways, y: major.x * sideways };
  return ellipsePoints(edge.center, major, minor, edge.startAngle, edge.endAngle);
}

/** The file holds the pattern with the hatch's own angle and scale already applied. */
function placeFamily(line: HatchPatternLine, placement: Placement): LineFamily {
  const direction = placeVector({ x: Math.cos(line.angle), y: Math.sin(line.angle) }, placement);
  const stretch = Math.hypot(direction.x, direction.y);
  return {
    base: placePoint(line.basePoint, placement),
    angle: angleOf(direction),
    step: placeVector(line.offset, placement),
    dashes: line.dashLengths.map((length) => length * stretch),
  };
}
