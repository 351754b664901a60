import { ENTITY_NAMES, type PullResponse } from "@plumbmark/shared";
import type { Db } from "../db/database";
import { wantFilesOf } from "../db/downloads";
import { getPull } from "../db/pulls";
import { pulls, type Pull } from "../db/schema";
import { ApiError } from "../services/http";
import type { SyncContext } from "./context";
import { replayWaiting } from "./replay";
import { dropHiddenTasks, dropStale, markAllStale, storeServerRows } from "./serverRows";

// The server can't read it, and so starts from nothing once the person has been let in.
const NO_ACCESS_CURSOR = "noAccess";

export interface FetchedPage {
  page: PullResponse;
  phoneTime: Date;
}

export interface PulledPage {
  /** The page after this one, if there is one. It has been on its way while this one was stored. */
  next: Promise<FetchedPage> | null;
  hasNews: boolean;
  /** Rows may have left the phone. */
  hasDropped: boolean;
}

/** Fetches the next page, unless it is on its way, and stores it together with its cursor. */
export async function pullPage(
  context: SyncContext,
  projectId: string,
  onItsWay: Promise<FetchedPage> | null,
): Promise<PulledPage> {
  const { database } = context;
  const last = await getPull(database.db, projectId);
  const { page, phoneTime } = await (onItsWay ?? fetchPage(context, projectId, last?.cursor));
  const next = page.more ? fetchPage(context, projectId, page.cursor) : null;
  // Its failure matters only if the caller comes back for it.
  void Promise.allSettled([next]);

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
  return { next, hasNews, hasDropped };
}

async function fetchPage(
  { api, device }: SyncContext,
  projectId: string,
  cursor: string | undefined,
): Promise<FetchedPage> {
  const page = await api.pull(projectId, cursor).catch(async (error: unknown) => {
    const isRefused = error instanceof ApiError && error.kind === "refused";
    // Even a deactivated member gets an answer, so a refusal after any answer is the server's fault.
    const wasEverAnswered = cursor !== undefined && cursor !== NO_ACCESS_CURSOR;
    if (!isRefused || wasEverAnswered) throw error;
    return noAccessPage(device.clock.now());
  });
  return { page, phoneTime: device.clock.now() };
}

/** A project that isn't the person's is one of which they may see nothing. */
function noAccessPage(now: Date): PullResponse {
  return {
    rows: {},
    hidden: [],
    cursor: NO_ACCESS_CURSOR,
    more: false,
    restart: false,
    now: now.toISOString(),
  };
}

async function storePage(tx: Db, projectId: string, page: PullResponse): Promise<void> {
  for (const entity of ENTITY_NAMES)
    await storeServerRows(tx, projectId, entity, page.rows[entity] ?? []);
  await dropHiddenTasks(tx, projectId, page.hidden);
  await wantFilesOf(tx, page.rows);
}
