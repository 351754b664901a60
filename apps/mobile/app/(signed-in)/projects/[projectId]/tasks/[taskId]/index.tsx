import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TaskScreen } from "../../../../../../src/screens/tasks/detail/TaskScreen";

export default function TaskRoute(): ReactNode {
  const params = useLocalSearchParams<{ taskId: string }>();
  return <TaskScreen {...params} />;
}
