import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RecorderScreen } from "../../../../../../src/screens/siteWalks/recorder/RecorderScreen";

export default function RecorderRoute(): ReactNode {
  const params = useLocalSearchParams<{ walkId: string }>();
  return <RecorderScreen {...params} />;
}
