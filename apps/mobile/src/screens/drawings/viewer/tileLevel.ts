import { levelForScale, type Size } from "@plumbmark/shared";
import type { Outlook } from "../../../components/zoom/camera";

// Levels double, so this gives 1.5 to 3 pixels a point. Asking for 3 would mount four times the tiles.
const LEAST_PIXELS_A_POINT = 1.5;

export function levelFor(sheet: Size, outlook: Outlook): number {
  return levelForScale(sheet, outlook.scale * LEAST_PIXELS_A_POINT);
}
