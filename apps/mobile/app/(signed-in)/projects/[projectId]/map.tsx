import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MapScreen } from "../../../../src/screens/drawings/map/MapScreen";

export default function MapRoute(): ReactNode {
  const params = useLocalSearchParams<{ drawingId?: string }>();
  return <MapScreen {...params} />;
}
