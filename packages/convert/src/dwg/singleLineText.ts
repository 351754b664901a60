import {
  type TextEntity,
  TextHorizontalAlignment as Horizontal,
  TextMirrorFlag,
  TextVerticalAlignmentType as Vertical,
} from "@node-projects/acad-ts";
import { Matrix4 } from "three";
import { angleOf, distance } from "./curves";
import { formatOf, letter, widthOf } from "./lettering";
import type { Mark } from "./marks";
import { inPlane, movedTo, type Placement, scaledBy, turnedBy, within } from "./placement";
import { decodeCharacters } from "./textCodes";

/** How far along the text its anchor lies, in widths. */
const ANCHOR_ALONG: Partial<Record<Horizontal, number>> = {
  [Horizontal.Center]: 0.5,
  [Horizontal.Middle]: 0.5,
  [Horizontal.Right]: 1,
};

/** How far above the baseline the anchor lies, in heights. */
const ANCHOR_ABOVE: Partial<Record<Vertical, number>> = {
  [Vertical.Bottom]: -0.3,
  [Vertical.Middle]: 0.5,
  [Vertical.Top]: 1,
};

export function traceText(text: TextEntity, outer: Placement, value = text.value): Mark[] {
  if (!(text.height > 0)) return [];
  const spans = [{ ...formatOf(text.style, text.height), text: decodeCharacters(value) }];
  const width = widthOf(spans);
  const isStretched = [Horizontal.Aligned, Horizontal.Fit].includes(text.horizontalAlignment);
  const steps = isStretched ? stretchedBetweenPoints(text, width) : hungOnAnchor(text, width);
  const slant = new Matrix4().makeShear(0, 0, Math.tan(text.obliqueAngle), 0, 0, 0);
  return letter(spans, within(inPlane(outer, text.normal), ...steps, slant));
}

function stretchedBetweenPoints(text: TextEntity, width: number): Matrix4[] {
  const stretch = distance(text.insertPoint, text.alignmentPoint) / width;
  return [
    movedTo(text.insertPoint),
    turnedBy(angleOf(text.alignmentPoint, text.insertPoint)),
    scaledBy(stretch, text.horizontalAlignment === Horizontal.Fit ? 1 : stretch),
  ];
}

function hungOnAnchor(text: TextEntity, width: number): Matrix4[] {
  const isMiddle = text.horizontalAlignment === Horizontal.Middle;
  const along = ANCHOR_ALONG[text.horizontalAlignment] ?? 0;
  const above = ANCHOR_ABOVE[isMiddle ? Vertical.Middle : text.verticalAlignment] ?? 0;
  const flipX = text.mirror & TextMirrorFlag.Backward ? -1 : 1;
  const flipY = text.mirror & TextMirrorFlag.UpsideDown ? -1 : 1;
  return [
    movedTo(along === 0 && above === 0 ? text.insertPoint : text.alignmentPoint),
    turnedBy(text.rotation),
    scaledBy(flipX * (text.widthFactor || 1), flipY),
    movedTo({ x: -along * width, y: -above * text.height }),
  ];
}
