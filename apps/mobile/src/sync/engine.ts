import { retryDelayMs } from "@plumbmark/shared";
import { projectsWithUnsentWork } from "../db/outbox";
import type { Stop } from "../device";
import { isNoAnswer } from "../services/http";
import { createSignal, type Signal } from "../services/signal";
import type { SyncContext } from "./context";
import { oneAtATime } from "./oneAtATime";
import { problemOf, type SyncProblem } from "./problems";
import { pullPage, type FetchedPage } from "./pull";
import { pushWaiting } from "./push";
import { createTransfers, type Transfers } from "./transfers";

const POLL_INTERVAL_MS = 30_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last round failed. */
  problem: SyncProblem | null;
}

export interface SyncEngine {
  status: Signal<SyncStatus>;
  transfers: Transfers;
  /** Syncs now, and from then on by itself. */
  start(): Stop;
  /** One round of push and pull, even while a retry is waiting. It never throws: see `status`. */
  syncNow(): Promise<void>;
  /** Sends a saved change, unless a retry is waiting. */
  afterSave(): void;
  /** Keeps this project up to date, besides those with unsent work. */
  openProject(projectId: string): void;
  /** Takes these projects along in the next round, though they may not be open. */
  syncOnce(projectIds: string[]): void;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { device, database } = context;
  const status = createSignal<SyncStatus>({ isSyncing: false, problem: null });
  const dueOnce: string[] = [];
  let openProjectId: string | null = null;
  let isStarted = false;
  let failures = 0;
  let isRetryWaiting = false;
  let isUrgent = false;
  let cancelTimer: Stop | undefined;

  const transfers = createTransfers(context, syncOnce);

  async function syncProject(projectId: string): Promise<void> {
    let next: Promise<FetchedPage> | null = null;
    do {
      // Before every page, so that a saved task never waits for a long download.
      const hasPushed = await pushWaiting(context, projectId);
      // A page from before the push would lay older rows over the push's answer.
      if (hasPushed) next = null;
      const page = await pullPage(context, projectId, next);
      transfers.notePage(page);
      next = page.next;
    } while (next);
  }

  async function syncProjects(): Promise<void> {
    const withWork = await projectsWithUnsentWork(database.db);
    const due = new Set([openProjectId ?? [], withWork, dueOnce.splice(0)].flat());

    const errors: unknown[] = [];
    for (const projectId of due) {
      // A fault in one project must not hold up the others.
      await syncProject(projectId).catch((error: unknown) => {
        if (isNoAnswer(error)) throw error;
        errors.push(error);
      });
    }
    if (errors.length < due.size) void transfers.run();
    if (errors.length > 0) throw errors[0];
  }

  const runRound = oneAtATime(async () => {
    if (isRetryWaiting && !isUrgent) return;
    isUrgent = isRetryWaiting = false;
    cancelTimer?.();
    status.set({ ...status.get(), isSyncing: true });
    const problem = await syncProjects().then(
      () => null,
      (error: unknown) => problemOf(error, device),
    );
    failures = problem ? failures + 1 : 0;
    isRetryWaiting = problem !== null;
    const delay = problem ? retryDelayMs(failures) : POLL_INTERVAL_MS;
    if (isStarted) cancelTimer = device.clock.after(delay, onTimer);
    status.set({ isSyncing: false, problem });
  });

  function syncNow(): Promise<void> {
    isUrgent = true;
    return runRound();
  }

  function onTimer(): void {
    if (isRetryWaiting || device.appState.isForeground()) void syncNow();
  }

  function onNetworkChange(isConnected: boolean): void {
    if (isConnected) void syncNow();
    else status.set({ ...status.get(), problem: "offline" });
  }

  function afterSave(): void {
    if (isStarted) void runRound();
  }

  function syncOnce(projectIds: string[]): void {
    dueOnce.push(...new Set(projectIds));
    afterSave();
  }

  function start(): Stop {
    const listeners = [
      device.appState.onForeground(() => void syncNow()),
      device.network.onChange(onNetworkChange),
    ];
    isStarted = true;
    void syncNow();
    return () => {
      isStarted = false;
      cancelTimer?.();
      listeners.forEach((stop) => stop());
    };
  }

  function openProject(projectId: string): void {
    openProjectId = projectId;
    if (isStarted) void syncNow();
  }

  return { status, transfers, start, syncNow, afterSave, openProject, syncOnce };
}
