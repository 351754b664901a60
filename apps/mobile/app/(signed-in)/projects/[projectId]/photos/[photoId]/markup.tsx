import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MarkupScreen } from "../../../../../../src/screens/photos/MarkupScreen";

export default function MarkupRoute(): ReactNode {
  const params = useLocalSearchParams<{ photoId: string; tray?: string }>();
  return <MarkupScreen {...params} />;
}
