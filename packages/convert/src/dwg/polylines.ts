import { LwPolyline, type Polyline, Vertex, VertexFlags } from "@node-projects/acad-ts";
import type { Point } from "@plumbmark/shared/tiles";
import { along, angleOf, bulgePoints, closed } from "./curves";
import type { Mark } from "./marks";
import {
  fillInside,
  inPlane,
  movedTo,
  type Placement,
  placeVector,
  strokeThrough,
  within,
} from "./placement";

/** A corner of a polyline. Its bulge and widths shape the segment that starts there. */
interface Corner {
  location: Point;
  bulge: number;
  startWidth: number;
  endWidth: number;
}

interface Segment {
  points: Point[];
  startWidth: number;
  endWidth: number;
}

export function tracePolyline(polyline: LwPolyline | Polyline, outer: Placement): Mark[] {
  const elevation = movedTo({ x: 0, y: 0, z: polyline.elevation });
  const placement = within(inPlane(outer, polyline.normal), elevation);
  const segments = segmentsOf(polyline);
  const centreLine = strokeThrough(
    segments.flatMap(({ points }) => points),
    placement,
  );

  const widths = new Set(segments.flatMap(({ startWidth, endWidth }) => [startWidth, endWidth]));
  if (widths.size > 1) {
    return [centreLine, ...segments.map((segment) => fillInside([ribbonOf(segment)], placement))];
  }
  const [width = 0] = widths;
  const across = placeVector({ x: width, y: 0 }, placement);
  return [{ ...centreLine, width: Math.hypot(across.x, across.y) }];
}

export function segmentsOf(polyline: LwPolyline | Polyline): Segment[] {
  const isLight = polyline instanceof LwPolyline;
  const corners: Corner[] = isLight ? polyline.vertices : verticesOf(polyline);
  const overallWidth = isLight ? polyline.constantWidth : 0;
  const route = polyline.isClosed ? closed(corners) : corners;
  return route.flatMap(({ location, bulge, startWidth, endWidth }, index) => {
    const next = route[index + 1]?.location;
    if (!next) return [];
    return {
      points: bulgePoints(location, next, bulge),
      startWidth: startWidth || overallWidth,
      endWidth: endWidth || overallWidth,
    };
  });
}

/** A smoothed polyline also holds the frame that it was fitted to, which isn't shown. */
export function verticesOf(polyline: Polyline): Vertex[] {
  return [...polyline.vertices]
    .filter((vertex) => vertex instanceof Vertex)
    .filter((vertex) => (vertex.flags & VertexFlags.SplineFrameControlPoint) === 0);
}

/** The outline of a segment that widens or narrows, such as a stair's arrow. */
function ribbonOf({ points, startWidth, endWidth }: Segment): Point[] {
  function edge(side: number): Point[] {
    return points.map((point, index) => {
      const heading = angleOf(points[index + 1] ?? point, points[index - 1] ?? point);
      const width = startWidth + ((endWidth - startWidth) * index) / (points.length - 1);
      return along(point, { x: -Math.sin(heading), y: Math.cos(heading) }, (side * width) / 2);
    });
  }
  return [...edge(1), ...edge(-1).reverse()];
}
