import type { Point, Rectangle } from "@plumbmark/shared";

// The building, in metres from its north-west corner. Four mirrored flats lie along a corridor.

export const BUILDING = { width: 24, height: 16 };

/** The sheet, in the same metres. */
export const SHEET: Rectangle = { x: -3, y: -3, width: 30, height: 24 };

export const FLOORS = [1, 2, 3];
export const FLATS = [1, 2, 3, 4];

/** The rooms of flat 1. */
export const ROOMS = {
  "Bedroom 1": { x: 0, y: 0, width: 4, height: 3.8 },
  "Bedroom 2": { x: 0, y: 3.8, width: 4, height: 3.2 },
  "Living room": { x: 4, y: 0, width: 5, height: 4.4 },
  Kitchen: { x: 9, y: 0, width: 3, height: 4.4 },
  Hall: { x: 4, y: 4.4, width: 5, height: 2.6 },
  Bathroom: { x: 9, y: 4.4, width: 3, height: 2.6 },
} satisfies Record<string, Rectangle>;
export type Room = keyof typeof ROOMS;

/** Where a spot of flat 1 lies in another flat. */
export function inFlat(flat: number, { x, y }: Point): Point {
  return { x: flat % 2 === 0 ? BUILDING.width - x : x, y: flat > 2 ? BUILDING.height - y : y };
}

export function flatName(floor: number, flat: number): string {
  return `Flat ${floor}.0${flat}`;
}
