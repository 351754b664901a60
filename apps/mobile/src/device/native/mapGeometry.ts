import type { LatLng as Position } from "@plumbmark/shared";
import type { LatLng, Region } from "react-native-maps";
import type { MapBounds } from "../views";

/** In degrees, about 50 m. Bounds around a single pin have no size of their own. */
const SMALLEST_SPAN = 0.0005;

export function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

export function toRegion({ southWest, northEast }: MapBounds): Region {
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    latitudeDelta: Math.max(northEast.lat - southWest.lat, SMALLEST_SPAN),
    longitudeDelta: Math.max(northEast.lng - southWest.lng, SMALLEST_SPAN),
  };
}
