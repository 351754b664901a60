import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProjectLayout } from "../../../../src/screens/projects/ProjectLayout";

// A task that a link opens gets the tabs under it.
export const unstable_settings = { anchor: "(tabs)" };

export default function ProjectLayoutRoute(): ReactNode {
  const params = useLocalSearchParams<{ projectId: string }>();
  return <ProjectLayout {...params} />;
}
