import { and, count, eq } from "drizzle-orm";
import { isIn, type Db } from "./database";
import { outbox, uploads, type OutboxItem } from "./schema";

export async function projectsWithUnsentWork(db: Db): Promise<string[]> {
  const withItems = db
    .select({ id: outbox.projectId })
    .from(outbox)
    .where(eq(outbox.state, "waiting"));
  const withFiles = db
    .select({ id: uploads.projectId })
    .from(uploads)
    .where(eq(uploads.state, "pending"));
  return (await withItems.union(withFiles)).map(({ id }) => id);
}

export function listOutbox(db: Db, state: OutboxItem["state"]): Promise<OutboxItem[]> {
  return db.select().from(outbox).where(eq(outbox.state, state)).orderBy(outbox.position);
}

/** The items about one task, checklist, log, walk or other row. */
export function listItemsAbout(
  db: Db,
  subjectId: string,
  state: OutboxItem["state"],
): Promise<OutboxItem[]> {
  return db
    .select()
    .from(outbox)
    .where(and(eq(outbox.subjectId, subjectId), eq(outbox.state, state)))
    .orderBy(outbox.position);
}

/** A new task with its photo rows and its opening is one change, as the person made it. */
export interface UnsentWork {
  changes: number;
  refused: number;
  superseded: number;
  photos: number;
  otherFiles: number;
  failedFiles: number;
}

export async function countUnsentWork(db: Db, projectId?: string): Promise<UnsentWork> {
  const subjects = db
    .selectDistinct({ state: outbox.state, subjectId: outbox.subjectId })
    .from(outbox)
    .where(projectId ? eq(outbox.projectId, projectId) : undefined)
    .as("subjects");
  const items = await db
    .select({ state: subjects.state, count: count() })
    .from(subjects)
    .groupBy(subjects.state);
  const files = await db
    .select({ state: uploads.state, entity: uploads.entity, count: count() })
    .from(uploads)
    .where(
      and(
        isIn(uploads.state, ["pending", "failed"]),
        projectId ? eq(uploads.projectId, projectId) : undefined,
      ),
    )
    .groupBy(uploads.state, uploads.entity);

  const pending = files.filter(({ state }) => state === "pending");
  return {
    changes: total(items.filter(({ state }) => state === "waiting")),
    refused: total(items.filter(({ state }) => state === "refused")),
    superseded: total(items.filter(({ state }) => state === "superseded")),
    photos: total(pending.filter(({ entity }) => entity === "photo")),
    otherFiles: total(pending.filter(({ entity }) => entity !== "photo")),
    failedFiles: total(files.filter(({ state }) => state === "failed")),
  };
}

function total(groups: { count: number }[]): number {
  return groups.reduce((sum, group) => sum + group.count, 0);
}
