import { tables, type Upload } from "@plumbmark/db";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { and, eq, isNull, lte, or, sql } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import type { JobResult } from "../jobs/worker";

const { upload } = tables;

const CLAIM_MS = 30_000;
const RENEW_EVERY_MS = 10_000;

/**
 * Works on an unfinished upload, unless another worker is. A conversion may outlast its job, which
 * is then handed out again: a claim that is still being renewed shows that its server is alive.
 */
export async function withClaimOn(
  { db, clock, log }: Dependencies,
  uploadId: string,
  work: (claimed: Upload) => Promise<void>,
): Promise<JobResult> {
  const isUnfinished = and(eq(upload.id, uploadId), eq(upload.state, "processing"));
  const isUnclaimed = or(isNull(upload.claimedUntil), lte(upload.claimedUntil, clock()));
  const [claimed] = await db
    .update(upload)
    .set({ claimedUntil: addMilliseconds(clock(), CLAIM_MS), starts: sql`${upload.starts} + 1` })
    .where(and(isUnfinished, isUnclaimed))
    .returning();
  if (!claimed) {
    return (await db.$count(upload, isUnfinished)) > 0 ? { againInMs: CLAIM_MS } : "done";
  }

  const renewal = setInterval(() => {
    db.update(upload)
      .set({ claimedUntil: addMilliseconds(clock(), CLAIM_MS) })
      .where(isUnfinished)
      .catch((err) => log.warn({ err, uploadId }, "A conversion's claim was not renewed"));
  }, RENEW_EVERY_MS);
  await work(claimed).finally(() => clearInterval(renewal));
  return "done";
}
