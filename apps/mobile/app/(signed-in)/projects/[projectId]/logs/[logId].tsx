import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DailyLogScreen } from "../../../../../src/screens/dailyLogs/DailyLogScreen";

export default function DailyLogRoute(): ReactNode {
  const params = useLocalSearchParams<{ logId: string }>();
  return <DailyLogScreen {...params} />;
}
