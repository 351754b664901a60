import { randomUUID } from "node:crypto";
import {
  inTransaction,
  tables,
  type Account,
  type Connection,
  type StoredInvitation,
} from "@plumbmark/db";
import {
  invitationRequestSchema,
  Refusal,
  t,
  updatePayload,
  withAccessCounted,
} from "@plumbmark/shared";
import type {
  AcceptInvitationRequest,
  InvitationPreview,
  SessionResponse,
} from "@plumbmark/shared";
import { eq } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { accessOf } from "../projects/membership";
import { newMember, newUpdateEntry } from "../projects/newRows";
import { writeProject, type LockedProject } from "../projects/transactions";
import { findAccountByEmail, hashPassword } from "./accounts";
import { findUsableInvitation, isUsableInvitation } from "./invitations";
import { startSession } from "./sessions";
import { findAccountByPassword } from "./signIn";

export async function previewInvitation(
  dependencies: Dependencies,
  token: string,
): Promise<InvitationPreview> {
  const { db } = dependencies;
  const { email, role, projectId } = await needUsableInvitation(dependencies, token);
  const [project] = projectId
    ? await db.select().from(tables.project).where(eq(tables.project.id, projectId))
    : [];
  const hasAccount = (await findAccountByEmail(db, email)) !== undefined;
  return { email, role, projectName: project?.name ?? null, hasAccount };
}

export async function acceptInvitation(
  dependencies: Dependencies,
  request: AcceptInvitationRequest,
  ip: string,
): Promise<SessionResponse> {
  const invitation = await needUsableInvitation(dependencies, request.token);
  const account = await identify(dependencies, invitation.email, request, ip);

  if (invitation.projectId === null) {
    const founder = { ...account, invitedByOperator: true };
    return inTransaction(dependencies.db, async (tx) => {
      await useUp(tx, request.token, dependencies.clock());
      await storeIfNew(tx, founder);
      await tx
        .update(tables.account)
        .set({ invitedByOperator: true })
        .where(eq(tables.account.id, founder.id));
      return startSession(dependencies, tx, founder);
    });
  }

  return writeProject(dependencies, invitation.projectId, async (project) => {
    await useUp(project.tx, request.token, project.now);
    await storeIfNew(project.tx, account);
    await join(project, account, invitation);
    return startSession(dependencies, project.tx, account);
  });
}

/**
 * A new account, or the one that the address has: an invitation never changes a name
 * or a password.
 */
async function identify(
  dependencies: Dependencies,
  email: string,
  { name, password }: AcceptInvitationRequest,
  ip: string,
): Promise<Account> {
  if (!(await findAccountByEmail(dependencies.db, email))) {
    const passwordHash = await hashPassword(password);
    return { id: randomUUID(), email, name, passwordHash, invitedByOperator: false };
  }
  const account = await findAccountByPassword(dependencies, { email, password }, ip);
  if (!account) throw needsExistingPassword();
  return account;
}

async function storeIfNew(tx: Connection, account: Account): Promise<void> {
  await tx.insert(tables.account).values(account).onConflictDoNothing();
  // Another invitation to this address may have made the account a moment ago.
  const stored = await findAccountByEmail(tx, account.email);
  if (stored?.id !== account.id) throw needsExistingPassword();
}

async function join(
  project: LockedProject,
  account: Account,
  invitation: StoredInvitation,
): Promise<void> {
  const { role, companyId } = invitationRequestSchema.parse(invitation);
  const company = await project.ledger.need("company", companyId);
  if (company.deleted) throw expired();

  const [earlier] = await project.source.find("member", "userId", [account.id]);
  if (earlier?.active) return;
  if (!earlier) {
    const row = newMember(project, account, { role, companyId });
    await project.save([{ entity: "member", row }]);
    return;
  }

  const changes = { role, companyId, active: true };
  const row = { ...withAccessCounted(earlier, changes), updatedAt: project.now.toISOString() };
  const member = { entity: "member", row } as const;
  const actor = await accessOf(project, account.id);
  const diff = updatePayload(earlier, changes);
  await project.save([member, newUpdateEntry(project, actor, member, diff)]);
}

async function needUsableInvitation(
  dependencies: Dependencies,
  token: string,
): Promise<StoredInvitation> {
  const invitation = await findUsableInvitation(dependencies, token);
  if (!invitation) throw expired();
  return invitation;
}

async function useUp(tx: Connection, token: string, now: Date): Promise<void> {
  const { rowCount } = await tx
    .update(tables.invitation)
    .set({ state: "accepted" })
    .where(isUsableInvitation(token, now));
  if (rowCount === 0) throw expired();
}

function expired(): Refusal {
  return new Refusal("linkExpired", t("server.invitation.expired"));
}

function needsExistingPassword(): Refusal {
  return new Refusal("wrongPassword", t("server.invitation.useExistingPassword"));
}
