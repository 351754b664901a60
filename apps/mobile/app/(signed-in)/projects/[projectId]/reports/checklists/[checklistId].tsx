import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChecklistReportScreen } from "../../../../../../src/screens/reports/ReportScreen";

export default function ChecklistReportRoute(): ReactNode {
  const params = useLocalSearchParams<{ checklistId: string }>();
  return <ChecklistReportScreen {...params} />;
}
