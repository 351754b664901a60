import { ENTITY_NAMES, type PullResponse } from "@plumbmark/shared";
import type { Db } from "../db/database";
import { wantFilesOf } from "../db/downloads";
import { getPull } from "../db/pulls";
import { pulls, type Pull } from "../db/schema";
import type { SyncContext } from "./context";
import { replayWaiting } from "./replay";
import { dropHiddenTasks, dropStale, markAllStale, storeServerRows } from "./serverRows";

export interface PulledPage {
  more: boolean;
  hasNews: boolean;
  /** Rows may have left the phone. */
  hasDropped: boolean;
}

/** Fetches the next page, and stores it together with its cursor. */
export async function pullPage(
  { api, database, device }: SyncContext,
  projectId: string,
): Promise<PulledPage> {
  const last = await getPull(database.db, projectId);
  const page = await api.pull(projectId, last?.cursor);
  const phoneTime = device.clock.now();

  const isRestarting = page.restart || last?.isRestarting === true;
  const endsRestart = isRestarting && !page.more;
  const hasDropped = endsRestart || page.hidden.length > 0;
  const hasNews = hasDropped || Object.values(page.rows).some((list) => list.length > 0);
  const pull: Pull = {
    projectId,
    cursor: page.cursor,
    completedAt: page.more ? (last?.completedAt ?? null) : phoneTime.toISOString(),
    isRestarting: isRestarting && page.more,
    serverTime: page.now,
    clockError: Date.parse(page.now) - phoneTime.getTime(),
  };

  await database.write(hasNews ? "rows" : "pulls", async (tx) => {
    if (page.restart) await markAllStale(tx, projectId);
    await storePage(tx, projectId, page);
    if (endsRestart) await dropStale(tx, projectId);
    if (hasNews) await replayWaiting(tx);
    await tx.insert(pulls).values(pull).onConflictDoUpdate({ target: pulls.projectId, set: pull });
  });
  return { more: page.more, hasNews, hasDropped };
}

async function storePage(tx: Db, projectId: string, page: PullResponse): Promise<void> {
  for (const entity of ENTITY_NAMES)
    await storeServerRows(tx, projectId, entity, page.rows[entity] ?? []);
  await dropHiddenTasks(tx, projectId, page.hidden);
  await wantFilesOf(tx, page.rows);
}
