import {
  type Leader,
  MText,
  type MultiLeader,
  type MultiLeaderObjectContextData,
  MultiLeaderPathType,
} from "@node-projects/acad-ts";
import { along, angleOf, distance } from "./curves";
import type { Mark } from "./marks";
import { traceMultilineText } from "./multilineText";
import {
  fillInside,
  movedTo,
  type Placement,
  type Position,
  scaledBy,
  strokeThrough,
  turnedBy,
  within,
} from "./placement";

const ARROWHEAD = [
  { x: 0, y: 0 },
  { x: 1, y: 1 / 6 },
  { x: 1, y: -1 / 6 },
];

export function traceLeader(leader: Leader, placement: Placement): Mark[] {
  const size = leader.style.arrowSize * (leader.style.scaleFactor || 1);
  return arrow(leader.vertices, leader.arrowHeadEnabled ? size : 0, placement);
}

/** The arrows and the note. A block at their end is drawn like any other block. */
export function traceMultiLeader(leader: MultiLeader, placement: Placement): Mark[] {
  const content = leader.contextData;
  const roots = leader.pathType === MultiLeaderPathType.Invisible ? [] : content.leaderRoots;
  const arrows = roots.flatMap(({ lines, connectionPoint, direction, landingDistance }) => {
    const landing = along(connectionPoint, direction, leader.enableDogleg ? landingDistance : 0);
    return lines.flatMap(({ points }) =>
      arrow([...points, connectionPoint, landing], content.arrowheadSize, placement),
    );
  });
  const note = content.hasTextContents ? traceMultilineText(noteOf(content), placement) : [];
  return [...arrows, ...note];
}

function noteOf(content: MultiLeaderObjectContextData): MText {
  return Object.assign(new MText(content.textLabel), {
    insertPoint: content.textLocation,
    alignmentPoint: content.direction,
    attachmentPoint: content.textAttachmentPoint,
    height: content.textHeight,
    rectangleWidth: content.boundaryWidth,
    lineSpacing: content.lineSpacingFactor,
  });
}

/** As in AutoCAD, a first segment shorter than two arrowheads gets none. */
function arrow(points: Position[], size: number, placement: Placement): Mark[] {
  const shaft = strokeThrough(points, placement);
  const [tip, next] = points;
  if (!tip || !next || size === 0 || distance(tip, next) < 2 * size) return [shaft];
  const atTip = within(placement, movedTo(tip), turnedBy(angleOf(next, tip)), scaledBy(size, size));
  return [shaft, fillInside([ARROWHEAD], atTip)];
}
