import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DrawingScreen } from "../../../../../../src/screens/drawings/viewer/DrawingScreen";

export default function DrawingRoute(): ReactNode {
  const params = useLocalSearchParams<{
    drawingId: string;
    areaId?: string;
    taskId?: string;
    version?: string;
  }>();
  return <DrawingScreen {...params} />;
}
