import {
  forgotPasswordRequestSchema,
  loginRequestSchema,
  parseOrRefuse,
  refreshRequestSchema,
  Refusal,
  resetPasswordRequestSchema,
} from "@plumbmark/shared";
import type { SessionResponse, User } from "@plumbmark/shared";
import { anId } from "../support/builders";
import type { Routes } from "./route";

export type Accounts = ReturnType<typeof createAccounts>;

export const signInAgain = () => new Refusal("unauthorized", "Sign in again.");
export const linkExpired = () => new Refusal("linkExpired", "This link has expired or been used.");

export function createAccounts() {
  const byEmail = new Map<string, { user: User; password: string }>();
  const accessTokens = new Map<string, User>();
  const refreshTokens = new Map<string, { user: User; previous?: string }>();
  /** The token of the last link that each address was mailed. */
  const mailedTokens = new Map<string, string>();

  function add(user: User, password: string) {
    byEmail.set(user.email, { user, password });
    return user;
  }

  function checkPassword(email: string, password: string) {
    const account = byEmail.get(email);
    if (account?.password === password) return account.user;
    throw new Refusal("wrongPassword", "Wrong email or password.");
  }

  function startSession(user: User, previous?: string): SessionResponse {
    const session = { accessToken: anId(), refreshToken: anId(), user };
    accessTokens.set(session.accessToken, user);
    refreshTokens.set(session.refreshToken, { user, previous });
    return session;
  }

  function userOf(authorization = "") {
    const user = accessTokens.get(authorization.replace("Bearer ", ""));
    if (!user) throw signInAgain();
    return user;
  }

  const routes: Routes = {
    "POST /auth/login"({ input }) {
      const { email, password } = parseOrRefuse(loginRequestSchema, input);
      return startSession(checkPassword(email, password));
    },
    "POST /auth/refresh"({ input }) {
      const { refreshToken } = parseOrRefuse(refreshRequestSchema, input);
      const session = refreshTokens.get(refreshToken);
      if (!session) throw signInAgain();
      if (session.previous) refreshTokens.delete(session.previous);
      return startSession(session.user, refreshToken);
    },
    "POST /auth/logout"({ input }) {
      refreshTokens.delete(parseOrRefuse(refreshRequestSchema, input).refreshToken);
      return { done: true };
    },
    "POST /auth/password/forgot"({ input }) {
      const { email } = parseOrRefuse(forgotPasswordRequestSchema, input);
      if (byEmail.has(email)) mailedTokens.set(email, anId());
      return { done: true };
    },
    "POST /auth/password/reset"({ input }) {
      const { token, password } = parseOrRefuse(resetPasswordRequestSchema, input);
      const account = [...byEmail.values()].find(
        ({ user }) => mailedTokens.get(user.email) === token,
      );
      if (!account) throw linkExpired();
      mailedTokens.delete(account.user.email);
      return startSession(add(account.user, password));
    },
  };

  return {
    routes,
    mailedTokens,
    add,
    has: (email: string) => byEmail.has(email),
    checkPassword,
    startSession,
    userOf,
    expireAccessTokens: () => accessTokens.clear(),
  };
}
