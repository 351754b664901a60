import type { Project, ProjectsResponse } from "@plumbmark/shared";
import { and, eq, exists, notInArray } from "drizzle-orm";
import { z } from "zod";
import { alphabetically } from "../services/alphabetically";
import type { Db } from "./database";
import { writeMemo, type Memo } from "./memos";
import { countUnsentWork, type UnsentWork } from "./outbox";
import { findMembership, findToday, viewpointOf } from "./projects";
import { getPull } from "./pulls";
import { projectCards, pulls, rows } from "./schema";
import { countOpenTasks } from "./taskCounts";

export const canCreateProjectsMemo: Memo<boolean> = {
  key: "canCreateProjects",
  schema: z.boolean(),
};

export interface ProjectCard {
  project: Project;
  openTaskCount: number;
  syncedAt: string | null;
  unsent: UnsentWork;
}

export async function storeProjectList(
  tx: Db,
  { projects, canCreateProjects }: ProjectsResponse,
): Promise<void> {
  await tx.delete(projectCards);
  for (const summary of projects) await tx.insert(projectCards).values({ id: summary.id, summary });
  await writeMemo(tx, canCreateProjectsMemo, canCreateProjects);
}

/** The projects that are still on this phone, though the server no longer lists them. */
export async function listLostProjects(db: Db): Promise<string[]> {
  const lost = await db
    .select({ id: pulls.projectId })
    .from(pulls)
    .where(
      and(
        notInArray(pulls.projectId, db.select({ id: projectCards.id }).from(projectCards)),
        exists(db.select({ key: rows.key }).from(rows).where(eq(rows.projectId, pulls.projectId))),
      ),
    );
  return lost.map(({ id }) => id);
}

/**
 * `isListFresh` says that the server's list has just arrived. Otherwise, or with unsent changes,
 * a downloaded project's own rows know better than its card.
 */
export async function listProjectCards(
  db: Db,
  userId: string,
  now: Date,
  isListFresh: boolean,
): Promise<ProjectCard[]> {
  const cards: ProjectCard[] = [];
  for (const { id, summary } of await db.select().from(projectCards)) {
    const syncedAt = (await getPull(db, id))?.completedAt ?? null;
    const unsent = await countUnsentWork(db, id);
    const card: ProjectCard = {
      project: summary,
      openTaskCount: summary.openTaskCount,
      syncedAt,
      unsent,
    };

    const membership =
      isListFresh && unsent.changes === 0 ? null : await findMembership(db, id, userId);
    if (membership) {
      const today = await findToday(db, membership.project, now);
      card.project = membership.project;
      card.openTaskCount = await countOpenTasks(db, viewpointOf(membership, today));
    }
    cards.push(card);
  }
  return cards.sort((a, b) => alphabetically(a.project.name, b.project.name));
}
