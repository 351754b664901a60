import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChecklistScreen } from "../../../../../src/screens/checklists/ChecklistScreen";

export default function ChecklistRoute(): ReactNode {
  const params = useLocalSearchParams<{ checklistId: string }>();
  return <ChecklistScreen {...params} />;
}
