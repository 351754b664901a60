import type { Account } from "@plumbmark/db";
import { Refusal, t, type LoginRequest, type SessionResponse } from "@plumbmark/shared";
import type { Dependencies } from "../../dependencies";
import { findAccountByEmail, hashPassword, isPasswordOf } from "./accounts";
import { countAttempt, forgiveAttempts, type Attempt } from "./attempts";
import { startSession } from "./sessions";

export async function signIn(
  dependencies: Dependencies,
  login: LoginRequest,
  ip: string,
): Promise<SessionResponse> {
  const account = await findAccountByPassword(dependencies, login, ip);
  if (!account) throw new Refusal("wrongPassword", t("server.wrongLogin"));
  return startSession(dependencies, dependencies.db, account);
}

/** The account, if the password is its own. Only wrong passwords use up attempts. */
export function findAccountByPassword(
  { db, clock, turns }: Dependencies,
  { email, password }: LoginRequest,
  ip: string,
): Promise<Account | undefined> {
  // Narrowest first: one person who is past their own limit doesn't use up their office's.
  const attempts: Attempt[] = [
    { limit: "wrongPasswordsForAccountFromAddress", who: `${email} ${ip}` },
    { limit: "wrongPasswordsForAccount", who: email },
    { limit: "wrongPasswordsFromAddress", who: ip },
  ];

  // A try counts until it is proved right, so many right ones at once must not add up.
  return turns(`sign in ${email}`, 1, async () => {
    for (const attempt of attempts) await countAttempt(db, clock(), attempt);
    const account = await findAccountByEmail(db, email);
    if (!account) {
      // Takes as long as a real check, so that the answer's timing doesn't tell who has an account.
      await hashPassword(password);
      return undefined;
    }
    if (!(await isPasswordOf(account, password))) return undefined;
    await forgiveAttempts(db, attempts);
    return account;
  });
}
