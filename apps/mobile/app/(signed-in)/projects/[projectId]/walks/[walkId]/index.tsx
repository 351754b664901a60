import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { WalkScreen } from "../../../../../../src/screens/siteWalks/review/WalkScreen";

export default function WalkRoute(): ReactNode {
  const params = useLocalSearchParams<{ walkId: string }>();
  return <WalkScreen {...params} />;
}
