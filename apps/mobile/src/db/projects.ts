import { accessOn, dayIn, findStanding, openLedger } from "@plumbmark/shared";
import type { Access, Area, CalendarDay, Company, Project, Standing } from "@plumbmark/shared";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { alphabetically } from "../services/alphabetically";
import type { Db } from "./database";
import { findOwnMember } from "./members";
import type { Memo } from "./memos";
import { getPull, reckonServerTime } from "./pulls";
import { getRow, listRows, rowSource } from "./rows";
import { setupRevisions } from "./schema";

export const lastProjectMemo: Memo<string> = { key: "lastProject", schema: z.string() };

/** Who is looking, at which project, on which day: what every query for tasks is scoped by. */
export interface Viewpoint {
  project: Project;
  access: Access;
  today: CalendarDay;
}

export interface Membership {
  project: Project;
  standing: Standing;
}

/** Null until the first download is whole, and once the person has left the project. */
export async function findMembership(
  db: Db,
  projectId: string,
  userId: string,
): Promise<Membership | null> {
  const pull = await getPull(db, projectId);
  const project = await getRow(db, "project", projectId);
  const member = await findOwnMember(db, projectId, userId);
  if (!pull?.completedAt || !project || !member?.active) return null;
  const ledger = openLedger(projectId, rowSource(db, projectId));
  return { project, standing: await findStanding(ledger, member.id) };
}

export async function findToday(db: Db, project: Project, phoneTime: Date): Promise<CalendarDay> {
  return dayIn(project.timeZone, reckonServerTime(await getPull(db, project.id), phoneTime));
}

export function viewpointOf({ project, standing }: Membership, today: CalendarDay): Viewpoint {
  return { project, today, access: accessOn(today, standing) };
}

/** The rows that nearly every screen needs. */
export interface ProjectBasics extends Membership {
  areas: Area[];
  companies: Company[];
  setupRevision: number;
}

/** Given its last answer, it reads the thousands of areas again only if they have changed. */
export async function findProjectBasics(
  db: Db,
  projectId: string,
  userId: string,
  last?: ProjectBasics | null,
): Promise<ProjectBasics | null> {
  const membership = await findMembership(db, projectId, userId);
  if (!membership) return null;
  const setupRevision = await findSetupRevision(db, projectId);
  if (last?.project.id === projectId && last.setupRevision === setupRevision)
    return { ...last, ...membership };

  const companies = await listRows(db, projectId, "company");
  return {
    ...membership,
    areas: await listRows(db, projectId, "area"),
    companies: companies.sort((a, b) => alphabetically(a.name, b.name)),
    setupRevision,
  };
}

async function findSetupRevision(db: Db, projectId: string): Promise<number> {
  const [found] = await db
    .select()
    .from(setupRevisions)
    .where(eq(setupRevisions.projectId, projectId));
  return found?.revision ?? 0;
}
