import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TemplateScreen } from "../../../../../src/screens/checklists/TemplateScreen";

export default function TemplateRoute(): ReactNode {
  const params = useLocalSearchParams<{ templateId: string }>();
  return <TemplateScreen {...params} />;
}
