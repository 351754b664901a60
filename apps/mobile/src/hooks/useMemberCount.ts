import { countActiveMembers } from "../db/memberSearch";
import { useProject } from "../providers/ProjectProvider";
import { useLocalQuery } from "./useLocalQuery";

/** How many active members the open project has. */
export function useMemberCount(): number | undefined {
  const { project } = useProject();
  return useLocalQuery(["memberCount", project.id], async (db) =>
    countActiveMembers(db, project.id),
  );
}
