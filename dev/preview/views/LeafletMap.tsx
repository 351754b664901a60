import type { MapProps, Stop, TileLayer } from "@plumbmark/mobile/src/device";
import * as leaflet from "leaflet";
import "leaflet/dist/leaflet.css";
import { type ReactElement, useEffect, useEffectEvent, useRef, useSyncExternalStore } from "react";
import type { Controls } from "../switches";
import {
  CLOSEST_ZOOM,
  listenForLongPress,
  markerOf,
  positionDotOf,
  shapesOf,
  tilesOf,
} from "./mapLayers";

function show(map: leaflet.Map | null, layers: leaflet.Layer[]): Stop {
  const group = leaflet.layerGroup(layers);
  map?.addLayer(group);
  return () => group.remove();
}

/** Has no base map, since that would come from an outside service. */
export function LeafletMap({
  controls,
  ...props
}: MapProps & { controls: Controls }): ReactElement {
  const { bounds, shapeLayers, pins, ownPosition } = props;
  const holder = useRef<HTMLDivElement>(null);
  const map = useRef<leaflet.Map>(null);
  const pressPin = useEffectEvent(props.onPressPin);
  const longPress = useEffectEvent(props.onLongPress);
  const move = useEffectEvent(props.onMove);
  const { airplaneMode } = useSyncExternalStore(controls.onChange, controls.get);
  // As text, so that an equal list doesn't load the tiles again.
  const tileLayersJson = JSON.stringify(airplaneMode ? [] : props.tileLayers);

  useEffect(() => {
    if (!holder.current) return;
    const created = leaflet.map(holder.current, {
      attributionControl: false,
      zoomControl: false,
      zoomAnimation: false,
      maxZoom: CLOSEST_ZOOM,
    });
    const resizing = new ResizeObserver(() => created.invalidateSize());
    resizing.observe(holder.current);
    listenForLongPress(created, (position) => longPress(position));
    created.on("moveend", () => move(created.getCenter()));
    map.current = created;
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    map.current?.fitBounds(leaflet.latLngBounds(bounds.southWest, bounds.northEast));
  }, [bounds]);

  useEffect(() => {
    const tileLayers: TileLayer[] = JSON.parse(tileLayersJson);
    return show(map.current, tileLayers.map(tilesOf));
  }, [tileLayersJson]);

  useEffect(() => show(map.current, shapeLayers.map(shapesOf)), [shapeLayers]);

  useEffect(() => {
    const markers = pins.map((pin) => markerOf(pin).on("click", () => pressPin(pin.id)));
    return show(map.current, markers);
  }, [pins]);

  useEffect(
    () => show(map.current, ownPosition ? [positionDotOf(ownPosition)] : []),
    [ownPosition],
  );

  return <div ref={holder} className="fills-parent map" data-testid="map" />;
}
