import { offsetBetween, type LatLng, type Point, type Size } from "@plumbmark/shared";
import { boundsAround, middleOf } from "../maps/bounds";

/** Closer than this, the scatter of GPS would look like a route. */
const LEAST_METRES_ACROSS = 20;
const SHARE_OF_FRAME = 0.85;

/** Fits some positions into a frame, north up and true to shape. Gives where any position lands. */
export function fitToFrame(positions: LatLng[], frame: Size): (position: LatLng) => Point {
  const bounds = boundsAround(positions);
  const span = offsetBetween(bounds.southWest, bounds.northEast);
  const pixelsPerMetre =
    SHARE_OF_FRAME *
    Math.min(
      frame.width / Math.max(Math.abs(span.x), LEAST_METRES_ACROSS),
      frame.height / Math.max(Math.abs(span.y), LEAST_METRES_ACROSS),
    );

  return (position) => {
    const { x, y } = offsetBetween(middleOf(bounds), position);
    return { x: frame.width / 2 + x * pixelsPerMetre, y: frame.height / 2 + y * pixelsPerMetre };
  };
}
