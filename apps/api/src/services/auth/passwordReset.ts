import { randomUUID } from "node:crypto";
import { inTransaction, tables } from "@plumbmark/db";
import { Refusal, t, type ResetPasswordRequest, type SessionResponse } from "@plumbmark/shared";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, type SQL } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { queueMails } from "../mail/queueMails";
import { hashPassword } from "./accounts";
import { countAttempt } from "./attempts";
import { RESET_MINUTES } from "./links";
import { startSession } from "./sessions";
import { hashToken, newToken } from "./tokens";

const { account, passwordReset, session } = tables;

/**
 * Does the same work for every address, so that neither the answer nor its timing tells who has
 * an account. The worker drops the mail of an address that has none.
 */
export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
  ip: string,
): Promise<void> {
  const now = dependencies.clock();
  const token = newToken();
  await inTransaction(dependencies.db, async (tx) => {
    await countAttempt(tx, now, { limit: "resetsForAccount", who: email });
    await countAttempt(tx, now, { limit: "resetsFromAddress", who: ip });
    await tx
      .insert(passwordReset)
      .values({ tokenHash: hashToken(token), email, expiresAt: addMinutes(now, RESET_MINUTES) });
    await queueMails(dependencies, tx, [
      { id: randomUUID(), kind: "passwordReset", to: email, token },
    ]);
  });
}

export async function isUsableReset({ db, clock }: Dependencies, token: string): Promise<boolean> {
  return (await db.$count(passwordReset, isUsable(token, clock()))) > 0;
}

/** Sets the password, ends every session and every other link, and starts a new session. */
export function resetPassword(
  dependencies: Dependencies,
  { token, password }: ResetPasswordRequest,
): Promise<SessionResponse> {
  return inTransaction(dependencies.db, async (tx) => {
    const [used] = await tx
      .delete(passwordReset)
      .where(isUsable(token, dependencies.clock()))
      .returning();
    if (!used) throw expired();

    const passwordHash = await hashPassword(password);
    const [changed] = await tx
      .update(account)
      .set({ passwordHash })
      .where(eq(account.email, used.email))
      .returning();
    if (!changed) throw expired();

    await tx.delete(passwordReset).where(eq(passwordReset.email, used.email));
    await tx.delete(session).where(eq(session.userId, changed.id));
    return startSession(dependencies, tx, changed);
  });
}

function isUsable(token: string, now: Date): SQL | undefined {
  return and(eq(passwordReset.tokenHash, hashToken(token)), gt(passwordReset.expiresAt, now));
}

function expired(): Refusal {
  return new Refusal("linkExpired", t("server.resetExpired"));
}
