import { findAccess, findVisible, isAdmin, notFound, Refusal, t } from "@plumbmark/shared";
import type { Access, EntityName, Member, Rows } from "@plumbmark/shared";
import type { ProjectView } from "./transactions";

/** Who asks, and about which project. */
export interface Caller {
  userId: string;
  projectId: string;
}

/** The user's member row, even a deactivated one. To anyone else the project doesn't exist. */
export async function needMember({ source, ledger }: ProjectView, userId: string): Promise<Member> {
  const [member] = await source.find("member", "userId", [userId]);
  if (!member) throw notFound("project");
  ledger.remember({ entity: "member", row: member });
  return member;
}

export async function accessOf(project: ProjectView, userId: string): Promise<Access> {
  const member = await needMember(project, userId);
  return findAccess(project.ledger, member.id, project.now);
}

export async function needActiveAccess(project: ProjectView, userId: string): Promise<Access> {
  const access = await accessOf(project, userId);
  if (access.grants.length === 0) throw notFound("project");
  return access;
}

export async function needAdmin(project: ProjectView, userId: string): Promise<Access> {
  const access = await needActiveAccess(project, userId);
  if (!isAdmin(access)) throw new Refusal("forbidden", t("rules.forbidden"));
  return access;
}

export async function needVisible<E extends EntityName>(
  project: ProjectView,
  userId: string,
  entity: E,
  id: string,
): Promise<Rows[E]> {
  const row = await findVisible(project.ledger, await accessOf(project, userId), entity, id);
  if (!row) throw notFound(entity);
  return row;
}

export async function checkNotArchived({ ledger, projectId }: ProjectView): Promise<void> {
  const { archived } = await ledger.need("project", projectId);
  if (archived) throw new Refusal("readOnly", t("rules.archived"));
}
