import { tables } from "@plumbmark/db";
import {
  OPEN_STATUSES,
  seesWholeSite,
  type Access,
  type ProjectsResponse,
  type ProjectSummary,
} from "@plumbmark/shared";
import { and, eq, inArray, not } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { canCreateProjects, needAccount } from "../auth/accounts";
import { needActiveAccess } from "./membership";
import { readProject, type ProjectView } from "./transactions";

const { member, task } = tables;

export async function listProjects(
  dependencies: Dependencies,
  userId: string,
): Promise<ProjectsResponse> {
  const { db } = dependencies;
  const memberships = await db
    .select({ projectId: member.projectId })
    .from(member)
    .where(and(eq(member.userId, userId), member.active));

  const projects: ProjectSummary[] = [];
  for (const { projectId } of memberships) {
    projects.push(
      await readProject(dependencies, projectId, (project) => summariseProject(project, userId)),
    );
  }
  return {
    projects: projects.sort((a, b) => a.name.localeCompare(b.name)),
    canCreateProjects: await canCreateProjects(db, await needAccount(db, userId)),
  };
}

export async function summariseProject(
  project: ProjectView,
  userId: string,
): Promise<ProjectSummary> {
  const access = await needActiveAccess(project, userId);
  const { role } = await project.ledger.need("member", access.memberId);
  return {
    ...(await project.ledger.need("project", project.projectId)),
    role,
    openTaskCount: await countOpenTasks(project, access),
  };
}

function countOpenTasks({ tx, projectId }: ProjectView, access: Access): Promise<number> {
  const companyIds = access.grants.map((grant) => grant.companyId);
  return tx.$count(
    task,
    and(
      eq(task.projectId, projectId),
      inArray(task.status, OPEN_STATUSES),
      not(task.deleted),
      seesWholeSite(access) ? undefined : inArray(task.responsibleCompanyId, companyIds),
    ),
  );
}
