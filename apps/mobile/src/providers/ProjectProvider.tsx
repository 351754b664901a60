import {
  buildAreaTree,
  canRecord,
  isAdmin,
  type AreaTree,
  type CalendarDay,
  type Project,
} from "@plumbmark/shared";
import { createContext, useEffect, useMemo, type ReactNode } from "react";
import { findToday, viewpointOf, type ProjectBasics, type Viewpoint } from "../db/projects";
import { useLocalQuery } from "../hooks/useLocalQuery";
import { useNow } from "../hooks/useNow";
import { useDevice } from "./DeviceContext";
import { useProvided } from "./useProvided";

export interface OpenProject extends ProjectBasics, Viewpoint {
  areaTree: AreaTree;
  /** Differs whenever the areas, the access or the day do: for the key of a query that uses them. */
  revision: string;
  /** May create and edit tasks, checklists, walks and logs. False in an archived project. */
  mayRecord: boolean;
  /** May change drawings, areas, people and lists. False in an archived project. */
  maySetUp: boolean;
  /** The start of this project's routes: `${home}/tasks`. */
  home: string;
  areaName: (id: string | null) => string | undefined;
  companyName: (id: string | null) => string | undefined;
}

const ProjectContext = createContext<OpenProject | null>(null);

export function useProject(): OpenProject {
  return useProvided(ProjectContext, "project");
}

/** It turns at the site's midnight with no signal too, and an ended substitution goes with it. */
function useToday(project: Project): CalendarDay | undefined {
  const { clock } = useDevice();
  const minute = useNow();
  return useLocalQuery(
    ["today", project.id, project.timeZone, minute],
    (db) => findToday(db, project, clock.now()),
    {
      topic: "pulls",
      keepsPrevious: true,
    },
  );
}

function openProject(basics: ProjectBasics, today: CalendarDay, revision: string): OpenProject {
  const viewpoint = viewpointOf(basics, today);
  const { project, access } = viewpoint;
  const areaTree = buildAreaTree(basics.areas);
  return {
    ...basics,
    ...viewpoint,
    areaTree,
    revision,
    mayRecord: canRecord(access) && !project.archived,
    maySetUp: isAdmin(access) && !project.archived,
    home: `/projects/${project.id}`,
    areaName: (id) => areaTree.get(id ?? "")?.area.name,
    companyName: (id) => basics.companies.find((company) => company.id === id)?.name,
  };
}

export function ProjectProvider({
  basics,
  children,
}: {
  basics: ProjectBasics;
  children: ReactNode;
}): ReactNode {
  const { crashReporter, newId } = useDevice();
  const projectId = basics.project.id;
  const today = useToday(basics.project);
  const value = useMemo(
    () => (today ? openProject(basics, today, newId()) : null),
    [basics, today, newId],
  );

  useEffect(() => {
    crashReporter.tagProject(projectId);
    return () => crashReporter.tagProject(null);
  }, [crashReporter, projectId]);

  return value && <ProjectContext value={value}>{children}</ProjectContext>;
}
