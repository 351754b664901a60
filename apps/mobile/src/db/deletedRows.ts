import {
  can,
  ENTITY_NAMES,
  entityRow,
  isRoot,
  type EntityRow,
  type RootRow,
} from "@plumbmark/shared";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { isIn, type Db } from "./database";
import type { Viewpoint } from "./projects";
import { shownField } from "./rows";
import { rows } from "./schema";

// History and mail notices are most of a project's rows, and are never deleted.
const DELETABLE = ENTITY_NAMES.filter((entity) => entity !== "historyEntry" && entity !== "notice");

export interface DeletedRow {
  subject: EntityRow;
  /** The task, checklist, log or walk that it hangs on. */
  root: RootRow | null;
}

/** The deleted rows that a person may restore: all for an admin, an author's own drafts. */
export async function listRestorable(
  db: Db,
  { project, access }: Viewpoint,
): Promise<DeletedRow[]> {
  const deleted = await selectRows(
    db,
    and(eq(rows.projectId, project.id), inArray(rows.entity, DELETABLE), shownField("deleted")),
  );
  const rootIds = deleted.flatMap(({ row }) => row.rootId ?? []);
  const roots = (await selectRows(db, isIn(rows.id, rootIds))).filter(isRoot);
  const rootsById = new Map<string | null, RootRow>(roots.map((root) => [root.row.id, root]));
  return deleted
    .map((subject) => ({ subject, root: rootsById.get(subject.row.rootId) ?? null }))
    .filter(({ subject, root }) =>
      can(access, { op: "restore", subject, root: isRoot(subject) ? subject : root }),
    );
}

async function selectRows(db: Db, condition: SQL | undefined): Promise<EntityRow[]> {
  const found = await db
    .select({ entity: rows.entity, row: rows.shown })
    .from(rows)
    .where(condition);
  return found.map(({ entity, row }) => entityRow(entity, row));
}
