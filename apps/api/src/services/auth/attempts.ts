import { tables, type Connection } from "@plumbmark/db";
import { Refusal, t } from "@plumbmark/shared";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { inArray, sql } from "drizzle-orm";

const { attempt } = tables;

// A whole site office shares one network address, so the limits on an address alone are generous.
const ATTEMPT_LIMITS = {
  wrongPasswordsForAccountFromAddress: { max: 10, minutes: 15 },
  wrongPasswordsForAccount: { max: 100, minutes: 15 },
  wrongPasswordsFromAddress: { max: 500, minutes: 15 },
  resetsForAccount: { max: 5, minutes: 60 },
  resetsFromAddress: { max: 200, minutes: 60 },
  invitationsToPerson: { max: 10, minutes: 60 },
  invitationsByAdmin: { max: 10_000, minutes: 24 * 60 },
};

export interface Attempt {
  limit: keyof typeof ATTEMPT_LIMITS;
  who: string;
}

/** Counts one attempt, and refuses it if it is past its limit. */
export async function countAttempt(
  connection: Connection,
  now: Date,
  tried: Attempt,
): Promise<void> {
  const { max, minutes } = ATTEMPT_LIMITS[tried.limit];
  const hasRunOut = sql`${attempt.expiresAt} <= ${now}`;
  const [counted] = await connection
    .insert(attempt)
    .values({ key: keyOf(tried), count: 1, expiresAt: addMinutes(now, minutes) })
    .onConflictDoUpdate({
      target: attempt.key,
      set: {
        count: sql`case when ${hasRunOut} then 1 else ${attempt.count} + 1 end`,
        expiresAt: sql`case when ${hasRunOut} then excluded."expiresAt" else ${attempt.expiresAt} end`,
      },
    })
    .returning();
  if (!counted || counted.count <= max) return;

  const count = differenceInMinutes(counted.expiresAt, now, { roundingMethod: "ceil" });
  throw new Refusal("tooManyAttempts", t("server.tooManyAttempts", { count }));
}

/** Takes back attempts that turned out well. */
export async function forgiveAttempts(connection: Connection, tried: Attempt[]): Promise<void> {
  await connection
    .update(attempt)
    .set({ count: sql`${attempt.count} - 1` })
    .where(inArray(attempt.key, tried.map(keyOf)));
}

function keyOf({ limit, who }: Attempt): string {
  return `${limit} ${who}`;
}
