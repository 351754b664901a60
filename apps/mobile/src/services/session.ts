import { sessionResponseSchema, t, type SessionResponse, type User } from "@plumbmark/shared";
import type { CoreDevice, HttpAnswer } from "../device";
import { ApiError, isRefusal, readAnswer, sendJson, type Headers } from "./http";

const SESSION_KEY = "plumbmark.session";
// The iOS keychain outlives an uninstall, and this file doesn't.
const INSTALL_MARKER = "installed";

export async function readStoredTokens({
  secrets,
  files,
}: CoreDevice): Promise<SessionResponse | null> {
  const stored = (await files.exists(INSTALL_MARKER)) ? await secrets.get(SESSION_KEY) : null;
  if (stored === null) return null;
  // What an older version stored in another shape means signing in again, not a failed start.
  return sessionResponseSchema.safeParse(JSON.parse(stored)).data ?? null;
}

export async function storeTokens(
  { secrets, files }: CoreDevice,
  tokens: SessionResponse,
): Promise<void> {
  await secrets.set(SESSION_KEY, JSON.stringify(tokens));
  if (!(await files.exists(INSTALL_MARKER))) await files.write(INSTALL_MARKER, "");
}

type Send = (headers: Headers) => Promise<HttpAnswer>;

function signedOut(): ApiError {
  return new ApiError("signedOut", t("account.expired"));
}

/** One sign-in of one person. Once it has ended it sends nothing more, whoever signs in next. */
export interface Session {
  user: User;
  /** Sends with the access token. After a 401 it refreshes once and sends again. */
  authorize(send: Send): Promise<HttpAnswer>;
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
    if (!tokens) throw signedOut();
    return tokens;
  }

  async function expire(): Promise<void> {
    if (!tokens) return;
    tokens = null;
    await device.secrets.remove(SESSION_KEY);
    onExpired();
  }

  async function refresh(): Promise<void> {
    const { refreshToken } = current();
    const answer = await sendJson(device, "/auth/refresh", { refreshToken });
    if (isRefusal(answer)) await expire();
    if (!tokens) return;
    tokens = readAnswer(sessionResponseSchema, answer);
    await storeTokens(device, tokens);
  }

  async function sendSignedIn(send: Send): Promise<HttpAnswer> {
    const answer = await send({ authorization: `Bearer ${current().accessToken}` });
    // An answer that comes after sign-out is dropped: the next sign-in may be syncing by now.
    if (!tokens) throw signedOut();
    return answer;
  }

  async function authorize(send: Send): Promise<HttpAnswer> {
    const used = tokens;
    const answer = await sendSignedIn(send);
    if (answer.status !== 401) return answer;
    if (tokens !== used) return authorize(send);

    // All callers that were refused with the same token share one refresh.
    refreshing ??= refresh().finally(() => (refreshing = null));
    await refreshing;
    const secondAnswer = await sendSignedIn(send);
    if (secondAnswer.status !== 401 || !isRefusal(secondAnswer)) return secondAnswer;
    await expire();
    throw signedOut();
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
