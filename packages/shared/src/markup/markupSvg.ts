import type { Point, Size } from "../drawings";
import { html, type Html } from "../text";
import type { MarkupPoint, MarkupShape } from "./shapes";

export const MARKUP_INK = "#ef4444";
export const MARKUP_EDGE = "#ffffff";

/** Markup laid out on a photo of some size: what the phone, the mail and the report all draw. */
export interface MarkupDrawing {
  paths: string[];
  /** One for each line of text, by the middle of its baseline. */
  labels: (Point & { text: string })[];
  inkWidth: number;
  edgeWidth: number;
  fontSize: number;
}

const ARROW_HEAD_ANGLE = Math.PI / 6;
const THINNEST_INK = 1.5;

export function layOutMarkup(shapes: MarkupShape[], size: Size): MarkupDrawing {
  const unit = Math.max(size.width, size.height) / 120;
  const inkWidth = Math.max(unit, THINNEST_INK);
  const place = ([x, y]: MarkupPoint): Point => ({ x: x * size.width, y: y * size.height });
  const drawing: MarkupDrawing = {
    paths: [],
    labels: [],
    inkWidth,
    edgeWidth: inkWidth * 1.8,
    fontSize: unit * 5.5,
  };

  for (const shape of shapes) {
    if (shape.tool === "pen") drawing.paths.push(linePath(shape.points.map(place)));
    if (shape.tool === "circle")
      drawing.paths.push(circlePath(place(shape.centre), place(shape.edge)));
    if (shape.tool === "arrow")
      drawing.paths.push(arrowPath(place(shape.from), place(shape.to), unit * 6));
    if (shape.tool === "text") drawing.labels.push({ ...place(shape.at), text: shape.text });
  }
  return drawing;
}

function coordinates({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

// The closing line of no length makes a single point show as a dot.
function linePath(points: Point[]): string {
  return `M${points.map(coordinates).join("L")}l0 0`;
}

function circlePath(centre: Point, edge: Point): string {
  const radius = Math.hypot(edge.x - centre.x, edge.y - centre.y).toFixed(1);
  const opposite = { x: 2 * centre.x - edge.x, y: 2 * centre.y - edge.y };
  const halfCircleTo = (end: Point): string => `A${radius} ${radius} 0 0 0 ${coordinates(end)}`;
  return `M${coordinates(edge)}${halfCircleTo(opposite)}${halfCircleTo(edge)}`;
}

function arrowPath(tail: Point, tip: Point, headLength: number): string {
  const backwards = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const barb = (turn: number): Point => ({
    x: tip.x + headLength * Math.cos(backwards + turn),
    y: tip.y + headLength * Math.sin(backwards + turn),
  });
  return linePath([tail, tip]) + linePath([barb(ARROW_HEAD_ANGLE), tip, barb(-ARROW_HEAD_ANGLE)]);
}

/** The markup as an SVG of the photo's size, to lay over it. */
export function markupSvg(shapes: MarkupShape[], size: Size): Html {
  const { paths, labels, inkWidth, edgeWidth, fontSize } = layOutMarkup(shapes, size);
  const lines = paths.join("");
  const words = labels.map(({ x, y, text }) => html`<text x="${x}" y="${y}">${text}</text>`);
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${size.width}"
    height="${size.height}"
    viewBox="0 0 ${size.width} ${size.height}"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path d="${lines}" fill="none" stroke="${MARKUP_EDGE}" stroke-width="${edgeWidth}" />
    <path d="${lines}" fill="none" stroke="${MARKUP_INK}" stroke-width="${inkWidth}" />
    <g font-family="sans-serif" font-weight="bold" font-size="${fontSize}" text-anchor="middle">
      <g stroke="${MARKUP_EDGE}" stroke-width="${inkWidth}">${words}</g>
      <g fill="${MARKUP_INK}">${words}</g>
    </g>
  </svg>`;
}
