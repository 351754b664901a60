import { eq } from "drizzle-orm";
import type { Db } from "./database";
import { pulls, type Pull } from "./schema";

export async function getPull(db: Db, projectId: string): Promise<Pull | null> {
  const [pull] = await db.select().from(pulls).where(eq(pulls.projectId, projectId));
  return pull ?? null;
}

/** What the server's clock says now. Setting the phone's clock back can't undo the last pull. */
export function reckonServerTime(pull: Pull | null, phoneTime: Date): Date {
  if (!pull) return phoneTime;
  return new Date(Math.max(Date.parse(pull.serverTime), phoneTime.getTime() + pull.clockError));
}
