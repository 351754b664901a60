import { sessionResponseSchema, t, type SessionResponse, type User } from "@plumbmark/shared";
import type { CoreDevice, HttpAnswer } from "../device";
import { ApiError, isUnauthorized, readAnswer, sendJson, type Headers } from "./http";

const SESSION_KEY = "plumbmark.session";
// The iOS keychain outlives an uninstall, and this file doesn't.
const INSTALL_MARKER = "installed";

export async function readStoredTokens({
  secrets,
  files,
}: CoreDevice): Promise<SessionResponse | null> {
  const stored = (await files.exists(INSTALL_MARKER)) ? await secrets.get(SESSION_KEY) : null;
  return stored === null ? null : sessionResponseSchema.parse(JSON.parse(stored));
}

export async function storeTokens(
  { secrets, files }: CoreDevice,
  tokens: SessionResponse,
): Promise<void> {
  await secrets.set(SESSION_KEY, JSON.stringify(tokens));
  if (!(await files.exists(INSTALL_MARKER))) await files.write(INSTALL_MARKER, "");
}

/** One sign-in of one person. Once it has ended it sends nothing more, whoever signs in next. */
export interface Session {
  user: User;
  /** Sends with the access token. After a 401 it refreshes once and sends again. */
  authorize(send: (headers: Headers) => Promise<HttpAnswer>): Promise<HttpAnswer>;
  /** Removes the tokens and nothing else. */
  end(): Promise<void>;
}

export function createSession(
  device: CoreDevice,
  first: SessionResponse,
  onExpired: () => void,
): Session {
  let tokens: SessionResponse | null = first;
  let refreshing: Promise<void> | null = null;

  function current(): SessionResponse {
    if (!tokens) throw new ApiError("signedOut", t("account.expired"));
    return tokens;
  }

  async function expire(): Promise<void> {
    if (!tokens) return;
    tokens = null;
    await device.secrets.remove(SESSION_KEY);
    onExpired();
  }

  async function refresh(): Promise<void> {
    const answer = await sendJson(device, "/auth/refresh", {
      refreshToken: current().refreshToken,
    });
    if (isUnauthorized(answer)) await expire();
    if (!tokens) return;
    tokens = readAnswer(sessionResponseSchema, answer);
    await storeTokens(device, tokens);
  }

  async function authorize(send: (headers: Headers) => Promise<HttpAnswer>): Promise<HttpAnswer> {
    const used = current();
    const answer = await send({ authorization: `Bearer ${used.accessToken}` });
    if (answer.status !== 401) return answer;

    // All callers that were refused with the same token share one refresh.
    if (tokens === used) refreshing ??= refresh().finally(() => (refreshing = null));
    await refreshing;
    const secondAnswer = await send({ authorization: `Bearer ${current().accessToken}` });
    if (!isUnauthorized(secondAnswer)) return secondAnswer;
    await expire();
    throw new ApiError("signedOut", t("account.expired"));
  }

  async function end(): Promise<void> {
    if (!tokens) return;
    const { refreshToken } = tokens;
    tokens = null;
    await device.secrets.remove(SESSION_KEY);
    // Signing out works without signal too. The server's copy then runs out by itself.
    void Promise.allSettled([sendJson(device, "/auth/logout", { refreshToken })]);
  }

  return { user: first.user, authorize, end };
}
