import type { Member } from "@plumbmark/shared";
import { searchMembers, type MemberSearch } from "../../../db/memberSearch";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useProject } from "../../../providers/ProjectProvider";

export function useMembers(query: MemberSearch): Member[] | undefined {
  const { project } = useProject();
  return useLocalQuery(
    ["memberSearch", project.id, query],
    (db) => searchMembers(db, project.id, query),
    { keepsPrevious: true },
  );
}
