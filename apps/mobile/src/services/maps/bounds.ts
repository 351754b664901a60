import { offsetBetween, type LatLng } from "@plumbmark/shared";
import type { MapBounds } from "../../device";

/** The smallest bounds that hold the positions, of which there must be at least one. */
export function boundsAround(positions: LatLng[]): MapBounds {
  const southWest = { lat: Infinity, lng: Infinity };
  const northEast = { lat: -Infinity, lng: -Infinity };
  for (const { lat, lng } of positions) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  return { southWest, northEast };
}

export function middleOf({ southWest, northEast }: MapBounds): LatLng {
  return { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
}

export function metresBetween(from: LatLng, to: LatLng): number {
  const { x, y } = offsetBetween(from, to);
  return Math.hypot(x, y);
}

/** At most `count` of the places, in the order that they were given in. */
export function nearestTo<Place extends LatLng>(
  middle: LatLng,
  places: Place[],
  count: number,
): Place[] {
  if (places.length <= count) return places;
  const measured = places.map((place, index) => ({
    place,
    index,
    metres: metresBetween(middle, place),
  }));
  const nearest = measured.sort((a, b) => a.metres - b.metres).slice(0, count);
  return nearest.sort((a, b) => a.index - b.index).map(({ place }) => place);
}
