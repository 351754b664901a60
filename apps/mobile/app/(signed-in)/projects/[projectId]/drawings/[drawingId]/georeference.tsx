import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GeoreferenceScreen } from "../../../../../../src/screens/drawings/viewer/GeoreferenceScreen";

export default function GeoreferenceRoute(): ReactNode {
  const params = useLocalSearchParams<{ drawingId: string }>();
  return <GeoreferenceScreen {...params} />;
}
