import { hashPassword, needAccount } from "@plumbmark/api/services/auth/accounts";
import { startSession } from "@plumbmark/api/services/auth/sessions";
import { writeProject } from "@plumbmark/api/services/projects/transactions";
import { parseSettings } from "@plumbmark/api/settings";
import { startServer } from "@plumbmark/api/startServer";
import { projectSource, tables } from "@plumbmark/db";
import type { EntityName, Member } from "@plumbmark/shared";
import { readFile } from "node:fs/promises";
import { createLine } from "../fake-backend";
import { anId } from "./builders";
import type { TestServer } from "./server";
import { aSite, NOW, PASSWORD } from "./site";

const passwordHash = await hashPassword(PASSWORD);

export type RealBackend = Awaited<ReturnType<typeof siteOnServer>>["backend"];

/** Puts the fake backend's site on a real server, as a new project, and stops the clock at NOW. */
export async function siteOnServer({ url, clock, dependencies }: TestServer) {
  const { db, storage } = dependencies;
  const projectId = anId();
  const site = aSite({ projectId, mailDomain: `${projectId}.example.com` });
  const accounts = site.members.map(({ userId, name, email }) => ({
    id: userId,
    name,
    email,
    passwordHash,
  }));

  clock.freeze(NOW);
  await db.insert(tables.account).values(accounts);
  await db.insert(tables.projectCounter).values({ projectId });
  await writeProject(dependencies, projectId, (project) => project.save(site.rows));

  const backend = {
    ...createLine(),
    url,
    now: clock.now,
    sessionOf: async ({ userId }: Member) =>
      startSession(dependencies, db, await needAccount(db, userId)),
    /** Straight from PostgreSQL, in change order. */
    rows: <E extends EntityName>(entity: E) =>
      projectSource(db, projectId).find(entity, "projectId", [projectId]),
    readFile: (address: string | null) => readFile(storage.pathOf(String(address))),
  };
  return { backend, site, clock };
}

/** One server lets a project's writers take turns by itself. It takes two to try the database's lock. */
export function startSecondServer({ environment, clock }: TestServer) {
  return startServer(parseSettings({ ...environment, RUN_JOBS: "false" }), { clock: clock.now });
}
