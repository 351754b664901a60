import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DrawingDetailsScreen } from "../../../../../../src/screens/drawings/list/DrawingDetailsScreen";

export default function DrawingDetailsRoute(): ReactNode {
  const params = useLocalSearchParams<{ drawingId: string }>();
  return <DrawingDetailsScreen {...params} />;
}
