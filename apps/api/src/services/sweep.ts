import { tables } from "@plumbmark/db";
import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import { lt } from "drizzle-orm";
import type { Dependencies } from "../dependencies";
import type { JobResult } from "./jobs/worker";

/**
 * Removes what has run out, and what a killed server left half written. None of it is
 * a project's.
 */
export async function sweep({ db, storage, clock }: Dependencies): Promise<JobResult> {
  for (const table of [tables.attempt, tables.session, tables.passwordReset]) {
    await db.delete(table).where(lt(table.expiresAt, clock()));
  }
  await storage.clearAbandonedScratch();
  return { againInMs: hoursToMilliseconds(1) };
}
