import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ModelScreen } from "../../../../src/screens/drawings/model/ModelScreen";

export default function ModelRoute(): ReactNode {
  const params = useLocalSearchParams<{ taskId?: string }>();
  return <ModelScreen {...params} />;
}
