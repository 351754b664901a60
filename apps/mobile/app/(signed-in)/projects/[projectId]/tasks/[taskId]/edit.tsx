import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TaskEditorScreen } from "../../../../../../src/screens/tasks/editor/TaskEditorScreen";

export default function TaskEditorRoute(): ReactNode {
  const params = useLocalSearchParams<{ taskId: string }>();
  return <TaskEditorScreen {...params} />;
}
