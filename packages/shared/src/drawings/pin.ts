import type { Drawing, DrawingVersion, Task, TaskStatus } from "../entities";
import { STATUS_COLOURS } from "../colours";
import { html, type Html } from "../text";
import { levelForScale, tilesCovering, type Point, type Size, type Tile } from "./tiles";

/** A teardrop whose tip, at the middle of its lower edge, marks the place. */
export const PIN = {
  width: 32,
  height: 40,
  outline: "M16 38.5C11 32 2 25 2 16a14 14 0 0 1 28 0c0 9-9 16-14 22.5z",
} as const;

/** White lines inside the pin, so that status never rests on colour alone. */
export const PIN_SYMBOLS: Record<TaskStatus, string> = {
  draft: "M11 21l1-4 7-7 3 3-7 7z",
  open: "M11.5 16a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0",
  fixed: "M10.5 21.5l5-5M18.5 10a3.8 3.8 0 1 0 3.5 3.5",
  closed: "M10.5 16.5l4 4 7-8",
  rejected: "M11.5 11.5l9 9M20.5 11.5l-9 9",
};

/** The pin as an SVG of its own, for mail and reports. */
export function pinSvg(status: TaskStatus, scale: number): Html {
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${PIN.width * scale}"
    height="${PIN.height * scale}"
    viewBox="0 0 ${PIN.width} ${PIN.height}"
    stroke="white"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path d="${PIN.outline}" fill="${STATUS_COLOURS[status].pin}" stroke-width="2" />
    <path d="${PIN_SYMBOLS[status]}" fill="none" stroke-width="2.5" />
  </svg>`;
}

/** A task's pin as fractions of its sheet, if it has one. */
export function pinOf({ pinX, pinY }: Pick<Task, "pinX" | "pinY">): Point | null {
  return pinX === null || pinY === null ? null : { x: pinX, y: pinY };
}

/** The version of a drawing that a pin was placed on. */
export function versionOf(drawing: Drawing, version: number | null): DrawingVersion {
  return drawing.earlierVersions.find((earlier) => earlier.version === version) ?? drawing;
}

/** The surroundings of a pin, laid out in a frame. All of it is in the frame's own pixels. */
export interface PinCrop {
  tiles: Tile[];
  pin: Point;
}

const SHARE_OF_SHEET_IN_CROP = 0.25;

export function cropAroundPin(sheet: Size, pin: Point, frame: Size): PinCrop {
  const width = Math.max(sheet.width, sheet.height) * SHARE_OF_SHEET_IN_CROP;
  const scale = frame.width / width;
  const height = frame.height / scale;
  const x = pin.x * sheet.width - width / 2;
  const y = pin.y * sheet.height - height / 2;
  const tiles = tilesCovering(sheet, levelForScale(sheet, scale), { x, y, width, height });
  return {
    pin: { x: frame.width / 2, y: frame.height / 2 },
    tiles: tiles.map((tile) => ({
      path: tile.path,
      x: (tile.x - x) * scale,
      y: (tile.y - y) * scale,
      width: tile.width * scale,
      height: tile.height * scale,
    })),
  };
}

/** A version's size in pixels. Null for a model, and for a sheet that has no tiles yet. */
export function sheetSizeOf({ width, height, tilesUrl }: DrawingVersion): Size | null {
  return width === null || height === null || tilesUrl === null ? null : { width, height };
}
