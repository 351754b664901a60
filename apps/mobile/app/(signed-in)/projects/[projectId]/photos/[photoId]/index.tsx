import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PhotoScreen } from "../../../../../../src/screens/photos/PhotoScreen";

export default function PhotoRoute(): ReactNode {
  const params = useLocalSearchParams<{ photoId: string }>();
  return <PhotoScreen {...params} />;
}
