import { tables } from "@plumbmark/db";
import {
  Refusal,
  t,
  type CreateProjectRequest,
  type Project,
  type ProjectSummary,
} from "@plumbmark/shared";
import type { Dependencies } from "../../dependencies";
import { canCreateProjects, needAccount } from "../auth/accounts";
import { summariseProject } from "./listProjects";
import { newMember, newServerRow } from "./newRows";
import { writeProject, type LockedProject } from "./transactions";

/** Its creator may send the same request again, as a phone does when an answer is lost. */
export async function createProject(
  dependencies: Dependencies,
  userId: string,
  request: CreateProjectRequest,
): Promise<ProjectSummary> {
  const { db } = dependencies;
  if (!(await canCreateProjects(db, await needAccount(db, userId)))) {
    throw new Refusal("forbidden", t("server.cannotCreateProjects"));
  }

  await db.insert(tables.projectCounter).values({ projectId: request.id }).onConflictDoNothing();
  return writeProject(dependencies, request.id, async (project) => {
    const existing = await project.ledger.get("project", request.id);
    if (existing) await checkIsCreator(project, existing, userId);
    else await saveFirstRows(project, userId, request);
    return summariseProject(project, userId);
  });
}

async function checkIsCreator(
  { source }: LockedProject,
  existing: Project,
  userId: string,
): Promise<void> {
  const [member] = await source.find("member", "userId", [userId]);
  if (member?.id === existing.createdBy) return;
  throw new Refusal("conflict", t("rules.alreadyExists", { entity: t("words.entity.project") }));
}

async function saveFirstRows(
  project: LockedProject,
  userId: string,
  { companyName, ...fields }: CreateProjectRequest,
): Promise<void> {
  const account = await needAccount(project.tx, userId);
  const company = { ...newServerRow(project), name: companyName };
  const admin = newMember(project, account, { role: "admin", companyId: company.id });
  const row: Project = {
    ...newServerRow(project),
    ...fields,
    createdBy: admin.id,
    handoverDate: null,
    archived: false,
    logoUrl: null,
  };
  await project.save([
    { entity: "project", row },
    { entity: "company", row: company },
    { entity: "member", row: admin },
  ]);
}
