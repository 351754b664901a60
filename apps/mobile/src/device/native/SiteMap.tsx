import { Directory, Paths } from "expo-file-system";
import { memo, type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Geojson, UrlTile } from "react-native-maps";
import { colours } from "../../theme";
import type { MapProps } from "../views";
import { toPosition, toRegion } from "./mapGeometry";
import { OwnPositionMarker, TaskMarker } from "./MapMarkers";

const CLOSEST_ZOOM = 22;
const TILE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;

// A layer may hold thousands of shapes, and each new fix renders the map.
const Shapes = memo(Geojson);

export function SiteMap(props: MapProps): ReactNode {
  const { bounds, tileLayers, shapeLayers, pins, ownPosition, onPressPin, onLongPress } = props;
  const map = useRef<MapView>(null);
  const [firstBounds] = useState(bounds);
  const shownBounds = useRef(bounds);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A map that isn't ready ignores the move.
    if (!isReady || bounds === shownBounds.current) return;
    shownBounds.current = bounds;
    map.current?.animateToRegion(toRegion(bounds));
  }, [bounds, isReady]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(firstBounds)}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onLongPress={(event) => onLongPress(toPosition(event.nativeEvent.coordinate))}
      onRegionChangeComplete={(region) => props.onMove(toPosition(region))}
    >
      {tileLayers.map((layer, index) => (
        <UrlTile
          key={layer.id}
          urlTemplate={layer.template}
          minimumZ={layer.minZoom}
          maximumNativeZ={layer.maxZoom}
          maximumZ={CLOSEST_ZOOM}
          tileCachePath={new Directory(Paths.cache, "map-tiles", layer.id).uri}
          tileCacheMaxAge={TILE_MAX_AGE_SECONDS}
          // In their order, and all under the shapes at 0.
          zIndex={index - tileLayers.length}
        />
      ))}
      {shapeLayers.map((layer) => (
        <Shapes
          key={layer.id}
          geojson={layer.geoJson}
          color={colours.primary}
          strokeColor={colours.primary}
          strokeWidth={2}
          fillColor={colours.accuracyFill}
        />
      ))}
      {pins.map((pin) => (
        <TaskMarker key={pin.id} pin={pin} onPress={() => onPressPin(pin.id)} />
      ))}
      {ownPosition && <OwnPositionMarker fix={ownPosition} />}
    </MapView>
  );
}
