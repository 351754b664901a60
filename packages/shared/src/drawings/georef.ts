import type { Georef } from "../entities";
import type { Point, Size } from "./tiles";

export interface LatLng {
  lat: number;
  lng: number;
}

/** A GPS position places a task only if it is at least this accurate. */
const WORST_ACCURACY_METRES = 30;

export function isAccurate({ accuracy }: { accuracy: number | null }): boolean {
  return accuracy !== null && accuracy <= WORST_ACCURACY_METRES;
}

const DEGREE = Math.PI / 180;

// On the WGS84 ellipsoid. A site is small enough to be flat.
function metresPerDegree(lat: number): LatLng {
  return {
    lat: 111_132.92 - 559.82 * Math.cos(2 * lat * DEGREE),
    lng: 111_412.84 * Math.cos(lat * DEGREE) - 93.5 * Math.cos(3 * lat * DEGREE),
  };
}

/** In metres east and south, so that y runs downwards as it does on a sheet. */
export function offsetBetween(from: LatLng, to: LatLng): Point {
  const metres = metresPerDegree(from.lat);
  return { x: (to.lng - from.lng) * metres.lng, y: (from.lat - to.lat) * metres.lat };
}

function movedBy(from: LatLng, offset: Point): LatLng {
  const metres = metresPerDegree(from.lat);
  return { lat: from.lat - offset.y / metres.lat, lng: from.lng + offset.x / metres.lng };
}

function turnedClockwise({ x, y }: Point, degrees: number): Point {
  const cos = Math.cos(degrees * DEGREE);
  const sin = Math.sin(degrees * DEGREE);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** A pin's two fractions in one unit: the sheet's width. */
function inSheetWidths(pin: Point, sheet: Size): Point {
  return { x: pin.x, y: (pin.y * sheet.height) / sheet.width };
}

export function pinToGround(georef: Georef, sheet: Size, pin: Point): LatLng {
  const { x, y } = turnedClockwise(inSheetWidths(pin, sheet), georef.rotation);
  return movedBy(georef, { x: x * georef.scale, y: y * georef.scale });
}

/** A position off the sheet gives fractions outside 0 to 1. */
export function groundToPin(georef: Georef, sheet: Size, position: LatLng): Point {
  const { x, y } = turnedClockwise(offsetBetween(georef, position), -georef.rotation);
  return { x: x / georef.scale, y: (y / georef.scale) * (sheet.width / sheet.height) };
}

export function isOnSheet({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** One spot, both on the sheet and on the ground. */
export interface ControlPoint {
  pin: Point;
  position: LatLng;
}

const LEAST_METRES_APART = 2;
const LEAST_SHEET_WIDTHS_APART = 0.05;

/** Null when the two points are too close together to give a direction and a scale. */
export function georefFrom(sheet: Size, first: ControlPoint, second: ControlPoint): Georef | null {
  const onGround = offsetBetween(first.position, second.position);
  const onSheet = inSheetWidths(
    { x: second.pin.x - first.pin.x, y: second.pin.y - first.pin.y },
    sheet,
  );
  const metres = Math.hypot(onGround.x, onGround.y);
  const sheetWidths = Math.hypot(onSheet.x, onSheet.y);
  if (metres < LEAST_METRES_APART || sheetWidths < LEAST_SHEET_WIDTHS_APART) return null;

  const scale = metres / sheetWidths;
  const rotation = (Math.atan2(onGround.y, onGround.x) - Math.atan2(onSheet.y, onSheet.x)) / DEGREE;
  const backToCorner = { x: -first.pin.x, y: -first.pin.y };
  return {
    ...pinToGround({ ...first.position, rotation, scale }, sheet, backToCorner),
    rotation,
    scale,
  };
}
