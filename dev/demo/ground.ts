import { pinToGround, type Georef, type LatLng, type Point } from "@plumbmark/shared";
import { SHEET } from "./layout";

/** Puts the middle of the building at 59.9075, 10.7531, where the preview's GPS starts. */
export const GEOREF: Georef = { lat: 59.9076, lng: 10.75283, rotation: 0, scale: SHEET.width };

/** Where a spot lies, given in metres east and south of the building's north-west corner. */
export function onGround({ x, y }: Point): LatLng {
  return pinToGround(GEOREF, SHEET, {
    x: (x - SHEET.x) / SHEET.width,
    y: (y - SHEET.y) / SHEET.height,
  });
}
