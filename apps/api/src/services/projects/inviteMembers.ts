import { tables } from "@plumbmark/db";
import {
  invitationSchema,
  Refusal,
  t,
  type Access,
  type Invitation,
  type InvitationRequest,
} from "@plumbmark/shared";
import { and, eq, type SQL } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { countAttempt } from "../auth/attempts";
import { issueInvitation } from "../auth/invitations";
import { checkNotArchived, needAdmin, type Caller } from "./membership";
import { readProject, writeProject, type ProjectView } from "./transactions";

const { invitation } = tables;

/**
 * Those neither accepted nor withdrawn. Expired ones stay listed, so that they can be
 * sent again.
 */
export function listInvitations(
  dependencies: Dependencies,
  { userId, projectId }: Caller,
): Promise<Invitation[]> {
  return readProject(dependencies, projectId, async (project) => {
    await needAdmin(project, userId);
    return findOpenInvitations(project);
  });
}

export function inviteMember(
  dependencies: Dependencies,
  { userId, projectId }: Caller,
  request: InvitationRequest,
): Promise<Invitation> {
  return writeProject(dependencies, projectId, async (project) =>
    sendInvitation(dependencies, project, await needAdmin(project, userId), request),
  );
}

export function resendInvitation(
  dependencies: Dependencies,
  { userId, projectId }: Caller,
  invitationId: string,
): Promise<Invitation> {
  return writeProject(dependencies, projectId, async (project) => {
    const admin = await needAdmin(project, userId);
    return sendInvitation(
      dependencies,
      project,
      admin,
      await needOpenInvitation(project, invitationId),
    );
  });
}

export function withdrawInvitation(
  dependencies: Dependencies,
  { userId, projectId }: Caller,
  invitationId: string,
): Promise<void> {
  return writeProject(dependencies, projectId, async (project) => {
    await needAdmin(project, userId);
    const { id } = await needOpenInvitation(project, invitationId);
    await project.tx.update(invitation).set({ state: "withdrawn" }).where(eq(invitation.id, id));
  });
}

/** An address has one open invitation to a project. Inviting it again replaces that one's link. */
async function sendInvitation(
  dependencies: Dependencies,
  project: ProjectView,
  admin: Access,
  { email, role, companyId }: InvitationRequest,
): Promise<Invitation> {
  const { tx, projectId, now } = project;
  await checkCanJoin(project, email, companyId);
  await countAttempt(tx, now, { limit: "invitationsToPerson", who: `${projectId} ${email}` });
  await countAttempt(tx, now, { limit: "invitationsByAdmin", who: admin.memberId });

  const [earlier] = await findOpenInvitations(project, eq(invitation.email, email));
  const offer = { id: earlier?.id, email, role, companyId, projectId, invitedBy: admin.memberId };
  const { id, expiresAt } = await issueInvitation(dependencies, tx, offer);
  return { id, email, role, companyId, expiresAt: expiresAt.toISOString() };
}

async function checkCanJoin(project: ProjectView, email: string, companyId: string): Promise<void> {
  await checkNotArchived(project);
  const company = await project.ledger.need("company", companyId);
  if (company.deleted) {
    throw new Refusal("invalid", t("rules.deletedCompany", { name: company.name }));
  }
  const [member] = await project.source.find("member", "email", [email]);
  if (member?.active) {
    throw new Refusal("conflict", t("server.invitation.alreadyMember", { email }));
  }
}

async function findOpenInvitations(
  { tx, projectId }: ProjectView,
  condition?: SQL,
): Promise<Invitation[]> {
  const stored = await tx
    .select()
    .from(invitation)
    .where(and(eq(invitation.projectId, projectId), eq(invitation.state, "open"), condition))
    .orderBy(invitation.email);
  return stored.map((row) =>
    invitationSchema.parse({ ...row, expiresAt: row.expiresAt.toISOString() }),
  );
}

async function needOpenInvitation(project: ProjectView, id: string): Promise<Invitation> {
  const [open] = await findOpenInvitations(project, eq(invitation.id, id));
  if (!open) throw new Refusal("notFound", t("server.invitation.notOpen"));
  return open;
}
