import type { Fix, MapPin, MapProps, TileLayer } from "@plumbmark/mobile/src/device";
import type { LatLng } from "@plumbmark/shared";
import { PALETTE, PIN, pinSvg, STATUS_COLOURS } from "@plumbmark/shared";
import * as leaflet from "leaflet";

export const CLOSEST_ZOOM = 22;
const LONG_PRESS_MS = 500;

export function tilesOf({ template, minZoom, maxZoom }: TileLayer): leaflet.Layer {
  return leaflet.tileLayer(template, { minZoom, maxNativeZoom: maxZoom, maxZoom: CLOSEST_ZOOM });
}

export function shapesOf({ geoJson }: MapProps["shapeLayers"][number]): leaflet.Layer {
  return leaflet.geoJSON(geoJson, {
    interactive: false,
    style: { color: PALETTE.primary, weight: 2, fillOpacity: 0.12 },
    pointToLayer: (_feature, position) => leaflet.circleMarker(position, { radius: 5 }),
  });
}

export function markerOf(pin: MapPin): leaflet.Layer {
  const icon = leaflet.divIcon({
    html: pinSvg(pin.status, 1).markup,
    className: "",
    iconSize: [PIN.width, PIN.height],
    iconAnchor: [PIN.width / 2, PIN.height],
  });
  return leaflet.marker(pin, { icon, title: pin.label });
}

export function positionDotOf(fix: Fix): leaflet.Layer {
  const colour = STATUS_COLOURS.open.pin;
  return leaflet.layerGroup([
    leaflet.circle(fix, { radius: fix.accuracy ?? 0, color: colour, weight: 1 }),
    leaflet.circleMarker(fix, {
      radius: 8,
      fillColor: colour,
      fillOpacity: 1,
      color: PALETTE.surface,
    }),
  ]);
}

/** A held finger, a held mouse button or a right click. */
export function listenForLongPress(map: leaflet.Map, listener: (position: LatLng) => void): void {
  let timer: number | undefined;
  map.on("mouseup mouseout movestart contextmenu unload", () => window.clearTimeout(timer));
  map.on("contextmenu", ({ latlng: { lat, lng } }) => listener({ lat, lng }));
  map.on("mousedown", ({ latlng: { lat, lng } }) => {
    timer = window.setTimeout(() => listener({ lat, lng }), LONG_PRESS_MS);
  });
}
