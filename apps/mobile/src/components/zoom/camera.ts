import type { Point, Rectangle, Size } from "@plumbmark/shared";

// These run on the UI thread, during gestures. A worklet must stand above those that call it.

/** Where the content's top left corner is on the screen, and how much it is enlarged. */
export interface Camera extends Point {
  scale: number;
}

const MAX_SCALE = 2;

export function fitScale(content: Size, viewport: Size): number {
  "worklet";
  return Math.min(viewport.width / content.width, viewport.height / content.height);
}

export function maxScale(content: Size, viewport: Size): number {
  "worklet";
  return Math.max(MAX_SCALE, fitScale(content, viewport) * 4);
}

function clamp(value: number, least: number, most: number): number {
  "worklet";
  return Math.min(most, Math.max(least, value));
}

export function toContent(camera: Camera, onScreen: Point): Point {
  "worklet";
  return { x: (onScreen.x - camera.x) / camera.scale, y: (onScreen.y - camera.y) / camera.scale };
}

export function middleOf({ width, height }: Size): Point {
  "worklet";
  return { x: width / 2, y: height / 2 };
}

export function centredOn(point: Point, scale: number, viewport: Size): Camera {
  "worklet";
  return {
    x: viewport.width / 2 - point.x * scale,
    y: viewport.height / 2 - point.y * scale,
    scale,
  };
}

/** The middle of the screen stays on the content, so it is never lost and every corner can be reached. */
export function pannedBy(camera: Camera, by: Point, content: Size, viewport: Size): Camera {
  "worklet";
  const middle = middleOf(viewport);
  const seen = toContent(camera, { x: middle.x - by.x, y: middle.y - by.y });
  return centredOn(
    { x: clamp(seen.x, 0, content.width), y: clamp(seen.y, 0, content.height) },
    camera.scale,
    viewport,
  );
}

/** What lies under `focus` stays under it. */
export function zoomedBy(
  camera: Camera,
  factor: number,
  focus: Point,
  content: Size,
  viewport: Size,
): Camera {
  "worklet";
  const scale = clamp(
    camera.scale * factor,
    fitScale(content, viewport),
    maxScale(content, viewport),
  );
  const held = toContent(camera, focus);
  const zoomed = { x: focus.x - held.x * scale, y: focus.y - held.y * scale, scale };
  return pannedBy(zoomed, { x: 0, y: 0 }, content, viewport);
}

/** The part of the content to mount, and the scale to mount it for. */
export interface Outlook extends Rectangle {
  scale: number;
}

/**
 * A rough form of what the camera sees, with a margin. It changes in steps of a quarter of a
 * screen or half a doubling, so React renders a few times a gesture and not once a frame.
 */
export function outlookOf(camera: Camera, viewport: Size): Outlook {
  "worklet";
  const scale = 2 ** (Math.floor(Math.log2(camera.scale) * 2) / 2);
  const stepX = viewport.width / scale / 4;
  const stepY = viewport.height / scale / 4;
  const corner = toContent(camera, { x: 0, y: 0 });
  return {
    x: (Math.floor(corner.x / stepX) - 1) * stepX,
    y: (Math.floor(corner.y / stepY) - 1) * stepY,
    width: 7 * stepX,
    height: 7 * stepY,
    scale,
  };
}
