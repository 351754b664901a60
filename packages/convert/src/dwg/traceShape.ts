import {
  Arc,
  AttributeBase,
  AttributeDefinition,
  AttributeFlags,
  Circle,
  type Entity,
  Hatch,
  Leader,
  LwPolyline,
  MText,
  MultiLeader,
  Polyline2D,
  Solid,
  TextEntity,
  Viewport,
  Wipeout,
} from "@node-projects/acad-ts";
import { along, arcPoints, boundaryThrough } from "./curves";
import { traceHatch } from "./hatches";
import { traceLeader, traceMultiLeader } from "./leaders";
import type { Mark } from "./marks";
import { traceMultilineText } from "./multilineText";
import { fillInside, inPlane, type Placement, placePoints, strokeThrough } from "./placement";
import { tracePolyline } from "./polylines";
import { traceText } from "./singleLineText";
import { wireframeOf } from "./wireframes";

/** The marks that an entity makes itself, without any block. Null for a kind that isn't drawn. */
export function traceShape(entity: Entity, placement: Placement): Mark[] | null {
  const wireframe = wireframeOf(entity);
  if (wireframe) return wireframe.map((points) => strokeThrough(points, placement));
  if (entity instanceof Circle) return [traceCircle(entity, placement)];
  if (entity instanceof LwPolyline) return tracePolyline(entity, placement);
  if (entity instanceof Polyline2D) return tracePolyline(entity, placement);
  if (entity instanceof Hatch) return [traceHatch(entity, placement)];
  if (entity instanceof AttributeBase) return traceAttribute(entity, placement);
  if (entity instanceof TextEntity) return traceText(entity, placement);
  if (entity instanceof MText) return traceMultilineText(entity, placement);
  if (entity instanceof Leader) return traceLeader(entity, placement);
  if (entity instanceof MultiLeader) return traceMultiLeader(entity, placement);
  if (entity instanceof Solid) return [traceSolid(entity, placement)];
  if (entity instanceof Wipeout) return [traceWipeout(entity, placement)];
  // A layout is drawn only when model space is empty, so its viewports have nothing to show.
  if (entity instanceof Viewport) return [];
  return null;
}

function traceCircle(circle: Circle, placement: Placement): Mark {
  const points =
    circle instanceof Arc
      ? arcPoints(circle.center, circle.radius, circle.startAngle, circle.endAngle)
      : arcPoints(circle.center, circle.radius);
  return strokeThrough(points, inPlane(placement, circle.normal));
}

/** A definition is only a blank for each insert to fill in, unless its value is constant. */
function traceAttribute(attribute: AttributeBase, placement: Placement): Mark[] {
  const isBlank =
    attribute instanceof AttributeDefinition && !(attribute.flags & AttributeFlags.Constant);
  if (isBlank || attribute.flags & AttributeFlags.Hidden) return [];
  if (attribute.mText) return traceMultilineText(attribute.mText, placement);
  return traceText(attribute, placement);
}

/** A solid's corners are stored in a zigzag. */
function traceSolid(solid: Solid, placement: Placement): Mark {
  const corners = [solid.firstCorner, solid.secondCorner, solid.fourthCorner, solid.thirdCorner];
  return fillInside([corners], inPlane(placement, solid.normal));
}

/** A wipeout is stored as a picture: its boundary counts down from the middle of the top pixel. */
function traceWipeout(wipeout: Wipeout, placement: Placement): Mark {
  const { insertPoint, uVector, vVector, size } = wipeout;
  const corners = boundaryThrough(wipeout.clipBoundaryVertices).map(({ x, y }) =>
    along(along(insertPoint, uVector, x + 0.5), vVector, size.y - y - 0.5),
  );
  return { kind: "mask", points: placePoints(corners, placement) };
}
