import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { lastProjectMemo } from "../../db/projects";
import { useRemembered } from "../../hooks/useRemembered";

/** Opens the last project, which needs no signal. */
export function StartScreen(): ReactNode {
  const [projectId] = useRemembered(lastProjectMemo);
  if (projectId === undefined) return null;
  return <Redirect href={projectId === null ? "/projects" : `/projects/${projectId}`} />;
}
