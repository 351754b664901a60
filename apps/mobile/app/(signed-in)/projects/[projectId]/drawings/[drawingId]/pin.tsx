import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlacePinScreen } from "../../../../../../src/screens/drawings/viewer/PlacePinScreen";

export default function PlacePinRoute(): ReactNode {
  const params = useLocalSearchParams<{ drawingId: string; taskId: string }>();
  return <PlacePinScreen {...params} />;
}
