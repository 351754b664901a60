import { randomUUID } from "node:crypto";
import { inTransaction, tables, type Connection, type StoredInvitation } from "@plumbmark/db";
import { addHours } from "date-fns/addHours";
import { and, eq, gt, type SQL } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { queueMails } from "../mail/queueMails";
import { INVITATION_DAYS, invitationLink } from "./links";
import { hashToken, newToken } from "./tokens";

const { invitation, mail } = tables;

type Offer = Omit<typeof invitation.$inferInsert, "tokenHash" | "expiresAt">;

/** Invites an account that may create projects, and gives the link that is mailed to it. */
export async function inviteFirstAdmin(dependencies: Dependencies, email: string): Promise<string> {
  const { token } = await inTransaction(dependencies.db, (tx) =>
    issueInvitation(dependencies, tx, { email }),
  );
  return invitationLink(dependencies.settings, token);
}

/** Stores an invitation with a new link, in place of the one with its id, and queues its mail. */
export async function issueInvitation(
  dependencies: Dependencies,
  tx: Connection,
  { id = randomUUID(), ...offer }: Offer,
): Promise<{ id: string; token: string; expiresAt: Date }> {
  const token = newToken();
  const expiresAt = addHours(dependencies.clock(), INVITATION_DAYS * 24);
  const values = { ...offer, tokenHash: hashToken(token), expiresAt };
  await tx
    .insert(invitation)
    .values({ id, ...values })
    .onConflictDoUpdate({ target: invitation.id, set: values });

  await tx
    .update(mail)
    .set({ state: "dropped" })
    .where(and(eq(mail.invitationId, id), eq(mail.state, "failed")));
  await queueMails(dependencies, tx, [
    {
      id: randomUUID(),
      kind: "invitation",
      to: offer.email,
      projectId: offer.projectId,
      invitationId: id,
      token,
    },
  ]);
  return { id, token, expiresAt };
}

export function isUsableInvitation(token: string, now: Date): SQL | undefined {
  return and(
    eq(invitation.tokenHash, hashToken(token)),
    eq(invitation.state, "open"),
    gt(invitation.expiresAt, now),
  );
}

export async function findUsableInvitation(
  { db, clock }: Dependencies,
  token: string,
): Promise<StoredInvitation | undefined> {
  const [found] = await db.select().from(invitation).where(isUsableInvitation(token, clock()));
  return found;
}
