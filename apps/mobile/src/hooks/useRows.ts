import { canSee, entityRow, type EntityName, type RootEntity, type Rows } from "@plumbmark/shared";
import { getRows, listRows } from "../db/rows";
import { useProject } from "../providers/ProjectProvider";
import { useLocalQuery, useRow } from "./useLocalQuery";

/** The open project's live rows of one entity, oldest first. Not for tasks, which are paged. */
export function useRows<E extends EntityName>(entity: E): Rows[E][] | undefined {
  const { project } = useProject();
  return useLocalQuery(["rows", project.id, entity], (db) => listRows(db, project.id, entity));
}

/** A task, checklist, log or walk. Null when it is missing, deleted, or not this person's today. */
export function useVisibleRoot<E extends RootEntity>(
  entity: E,
  id: string | null,
): Rows[E] | null | undefined {
  const { access, project } = useProject();
  const row = useRow(entity, id);
  if (!row) return row;
  const isVisible =
    row.projectId === project.id && canSee(access, entityRow<RootEntity>(entity, row));
  return isVisible && !row.deleted ? row : null;
}

/** Looks up the names of a few members. A project may have thousands. */
export function useMemberNames(ids: (string | null)[]): (id: string | null) => string {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  const members = useLocalQuery(["members", wanted], (db) => getRows(db, "member", wanted), {
    keepsPrevious: true,
  });
  return (id) => members?.find((member) => member.id === id)?.name ?? "";
}
