import type { CalendarDay } from "@plumbmark/shared";
import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../../db/database";
import { isLive, isOf, shownField } from "../../db/rows";
import { rows } from "../../db/schema";

export interface LogSummary {
  /** The day that the latest submitted log is about. */
  lastSubmitted: CalendarDay | null;
  /** A phone holds only its own person's drafts. */
  drafts: number;
}

export async function summariseLogs(db: Db, projectId: string): Promise<LogSummary> {
  const isDraft = eq(shownField("status"), "draft");
  const [summary = { lastSubmitted: null, drafts: 0 }] = await db
    .select({
      lastSubmitted: sql<CalendarDay | null>`max(${shownField("date")}) FILTER (WHERE NOT ${isDraft})`,
      drafts: sql<number>`count(*) FILTER (WHERE ${isDraft})`,
    })
    .from(rows)
    .where(and(isOf(projectId, "dailyLog"), isLive));
  return summary;
}
