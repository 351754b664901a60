import type { Point } from "@plumbmark/shared";
import {
  grayscale,
  LineCapStyle,
  PDFDocument,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from "pdf-lib";
import { BUILDING, FLATS, flatName, inFlat, ROOMS, SHEET } from "./layout";

const POINTS_PER_METRE = 36;

/** A line's corners: x, y, x, y and so on. */
type Corners = number[];

// The gaps in the walls are doors and windows.
const OUTER_WALLS: Corners[] = [
  [0, 4.6, 0, 0, 1, 0],
  [3, 0, 5, 0],
  [8, 0, 9.7, 0],
  [11.3, 0, 12, 0, 12, 7, 7.6, 7],
  [6.4, 7, 0, 7, 0, 6.2],
];
const INNER_WALLS: Corners[] = [
  [4, 0, 4, 2.7],
  [4, 3.6, 4, 4.7],
  [4, 5.6, 4, 7],
  [0, 3.8, 4, 3.8],
  [6.5, 4.4, 12, 4.4],
  [9, 4.4, 9, 4.8],
  [9, 5.7, 9, 7],
];
const FURNITURE: Corners[] = [
  box(1.1, -0.08, 1.8, 0.16),
  box(5.1, -0.08, 2.8, 0.16),
  box(9.8, -0.08, 1.4, 0.16),
  box(-0.08, 4.7, 0.16, 1.4),
  box(4.8, -1.4, 3.4, 1.3),
  box(0.2, 0.4, 2, 1.2),
  box(0.2, 5.9, 2, 0.9),
  box(4.2, 0.4, 0.8, 2),
  box(7.4, 2.9, 1.6, 0.9),
  box(11.25, 0.15, 0.6, 4.15),
  box(10.1, 6.15, 1.7, 0.7),
];
/** The hinge, the open leaf's end, and the closed leaf's end. */
const DOORS: Corners[] = [
  [4, 3.55, 3.2, 3.55, 4, 2.75],
  [4, 4.75, 3.2, 4.75, 4, 5.55],
  [9, 4.85, 8.2, 4.85, 9, 5.65],
  [7.45, 7, 7.45, 6.1, 6.55, 7],
];

function box(x: number, y: number, width: number, height: number): Corners {
  return [x, y, x + width, y, x + width, y + height, x, y + height, x, y];
}

function toPoints(corners: Corners, flat = 1): Point[] {
  const [x, y, ...rest] = corners;
  return x === undefined || y === undefined
    ? []
    : [inFlat(flat, { x, y }), ...toPoints(rest, flat)];
}

function doorSwing([hinge, open, closed]: Point[]): Point[] {
  if (!hinge || !open || !closed) return [];
  const angles = Array.from({ length: 13 }, (_, step) => (step * Math.PI) / 24);
  const arc = angles.map((angle) => ({
    x: hinge.x + (open.x - hinge.x) * Math.cos(angle) + (closed.x - hinge.x) * Math.sin(angle),
    y: hinge.y + (open.y - hinge.y) * Math.cos(angle) + (closed.y - hinge.y) * Math.sin(angle),
  }));
  return [hinge, ...arc];
}

/** Draws in metres. */
interface Pen {
  line(points: Point[], width: number): void;
  text(text: string, middle: Point, height: number): void;
}

function penOn(page: PDFPage, font: PDFFont): Pen {
  const origin = { x: -SHEET.x * POINTS_PER_METRE, y: (SHEET.height + SHEET.y) * POINTS_PER_METRE };
  return {
    line(points, width) {
      page.drawSvgPath(
        `M${points.map(({ x, y }) => `${x.toFixed(3)},${y.toFixed(3)}`).join("L")}`,
        {
          ...origin,
          scale: POINTS_PER_METRE,
          borderWidth: width,
          borderColor: grayscale(width > 0.05 ? 0.3 : 0.5),
          borderLineCap: LineCapStyle.Projecting,
        },
      );
    },
    text(text, middle, height) {
      const size = height * POINTS_PER_METRE;
      const x = origin.x + middle.x * POINTS_PER_METRE - font.widthOfTextAtSize(text, size) / 2;
      page.drawText(text, {
        x,
        y: origin.y - middle.y * POINTS_PER_METRE - size / 3,
        size,
        font,
        color: grayscale(0.2),
      });
    },
  };
}

function drawFlat(pen: Pen, floor: number, flat: number): void {
  for (const corners of FURNITURE) pen.line(toPoints(corners, flat), 0.02);
  for (const corners of DOORS) pen.line(doorSwing(toPoints(corners, flat)), 0.02);
  for (const corners of INNER_WALLS) pen.line(toPoints(corners, flat), 0.1);
  for (const corners of OUTER_WALLS) pen.line(toPoints(corners, flat), 0.26);
  for (const [name, { x, y, width, height }] of Object.entries(ROOMS)) {
    pen.text(name, inFlat(flat, { x: x + width / 2, y: y + height / 2 }), 0.3);
  }
  pen.text(flatName(floor, flat).toUpperCase(), inFlat(flat, { x: 7, y: 7.5 }), 0.36);
}

function drawFrame(pen: Pen, floor: number): void {
  pen.line(toPoints(box(SHEET.x + 0.5, SHEET.y + 0.5, SHEET.width - 1, SHEET.height - 1)), 0.04);
  pen.line(toPoints(box(14.5, 18.3, 7, 2.2)), 0.04);
  pen.line(toPoints(box(21.5, 18.3, 5, 2.2)), 0.04);
  pen.text("HARBOUR HOUSE", { x: 18, y: 19 }, 0.6);
  pen.text(`12 Quay Street, Building A, floor ${floor}`, { x: 18, y: 19.9 }, 0.34);
  pen.text(`A-10${floor}`, { x: 24, y: 19 }, 0.7);
  pen.text("Floor plan, north is up", { x: 24, y: 19.9 }, 0.34);
}

/** One floor's plan, as a vector PDF. */
export async function floorPlan(floor: number): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const page = document.addPage([SHEET.width * POINTS_PER_METRE, SHEET.height * POINTS_PER_METRE]);
  const pen = penOn(page, await document.embedFont(StandardFonts.Helvetica));

  for (const flat of FLATS) drawFlat(pen, floor, flat);
  pen.line(toPoints(box(0, 0, BUILDING.width, BUILDING.height)), 0.02);
  pen.text("Corridor", { x: BUILDING.width / 2, y: BUILDING.height / 2 }, 0.3);
  drawFrame(pen, floor);
  return document.save();
}
