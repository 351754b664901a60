import { createHmac, randomUUID } from "node:crypto";
import { tables, type Account, type Connection } from "@plumbmark/db";
import { Refusal, t, type SessionResponse } from "@plumbmark/shared";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, or, type SQL } from "drizzle-orm";
import { jwtVerify, SignJWT } from "jose";
import type { Dependencies } from "../../dependencies";
import { canCreateProjects, needAccount } from "./accounts";
import { hashToken, newToken } from "./tokens";

const { session } = tables;

const ACCESS_TOKEN_MINUTES = 15;
const UNUSED_SESSION_DAYS = 180;

export async function startSession(
  dependencies: Dependencies,
  connection: Connection,
  account: Account,
): Promise<SessionResponse> {
  const id = randomUUID();
  const refreshToken = newToken();
  const expiresAt = addDays(dependencies.clock(), UNUSED_SESSION_DAYS);
  await connection
    .insert(session)
    .values({ id, userId: account.id, tokenHash: hashToken(refreshToken), expiresAt });
  return {
    refreshToken,
    accessToken: await signAccessToken(dependencies, id),
    user: await describeUser(connection, account),
  };
}

export async function refreshSession(
  dependencies: Dependencies,
  sentToken: string,
): Promise<SessionResponse> {
  const { db, clock, settings } = dependencies;
  // Derived from the sent one, so a request that arrives twice can't cancel its own first answer.
  const refreshToken = createHmac("sha256", settings.AUTH_SECRET)
    .update(`refresh ${sentToken}`)
    .digest("base64url");
  const [refreshed] = await db
    .update(session)
    .set({
      tokenHash: hashToken(refreshToken),
      previousTokenHash: hashToken(sentToken),
      expiresAt: addDays(clock(), UNUSED_SESSION_DAYS),
    })
    .where(and(holdsToken(sentToken), gt(session.expiresAt, clock())))
    .returning();
  if (!refreshed) throw signedOut();

  const user = await describeUser(db, await needAccount(db, refreshed.userId));
  return { refreshToken, accessToken: await signAccessToken(dependencies, refreshed.id), user };
}

export async function endSession({ db }: Dependencies, refreshToken: string): Promise<void> {
  await db.delete(session).where(holdsToken(refreshToken));
}

/** Looks the session up each time, so that signing out or a new password takes effect at once. */
export async function findSignedInUserId(
  { db, clock, settings }: Dependencies,
  accessToken: string,
): Promise<string> {
  const { payload } = await jwtVerify<{ sid: string }>(
    accessToken,
    Buffer.from(settings.AUTH_SECRET),
    {
      algorithms: ["HS256"],
      currentDate: clock(),
    },
  ).catch(() => Promise.reject(signedOut()));

  const [live] = await db
    .select({ userId: session.userId })
    .from(session)
    .where(eq(session.id, payload.sid));
  if (!live) throw signedOut();
  return live.userId;
}

function signAccessToken({ clock, settings }: Dependencies, sessionId: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setIssuedAt(clock())
    .setExpirationTime(addMinutes(clock(), ACCESS_TOKEN_MINUTES))
    .sign(Buffer.from(settings.AUTH_SECRET));
}

async function describeUser(
  connection: Connection,
  account: Account,
): Promise<SessionResponse["user"]> {
  const { id, name, email } = account;
  return { id, name, email, canCreateProjects: await canCreateProjects(connection, account) };
}

function holdsToken(refreshToken: string): SQL | undefined {
  const hash = hashToken(refreshToken);
  return or(eq(session.tokenHash, hash), eq(session.previousTokenHash, hash));
}

function signedOut(): Refusal {
  return new Refusal("unauthorized", t("server.signedOut"));
}
