import type { SiteWalk } from "@plumbmark/shared";
import { and, desc, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { isLive, isOf, shownField } from "../../db/rows";
import { rows } from "../../db/schema";

export type WalkSummary = Omit<SiteWalk, "track">;

/** Newest first, and without their tracks: a year of those is tens of megabytes. */
export async function listWalks(db: Db, projectId: string): Promise<WalkSummary[]> {
  const summary: SQL<WalkSummary> = sql`json_remove(${rows.shown}, '$.track')`.mapWith(JSON.parse);
  const found = await db
    .select({ summary })
    .from(rows)
    .where(and(isOf(projectId, "siteWalk"), isLive))
    .orderBy(desc(shownField("startedAt")));
  return found.map((row) => row.summary);
}
