import { retryDelayMs } from "@plumbmark/shared";
import { projectsWithUnsentWork } from "../db/outbox";
import type { Stop } from "../device";
import { ApiError } from "../services/http";
import { createSignal, type Signal } from "../services/signal";
import type { SyncContext } from "./context";
import { oneAtATime } from "./oneAtATime";
import { problemOf, type SyncProblem } from "./problems";
import { pullPage } from "./pull";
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
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { device, database } = context;
  const status = createSignal<SyncStatus>({ isSyncing: false, problem: null });
  const behind = new Set<string>();
  let openProjectId: string | null = null;
  let isStarted = false;
  let failures = 0;
  let cancelTimer: Stop | undefined;

  const transfers = createTransfers(context, (projectIds) => {
    projectIds.forEach((projectId) => behind.add(projectId));
    afterSave();
  });

  async function syncProject(projectId: string): Promise<void> {
    for (let more = true; more;) {
      // Before every page, so that a saved task never waits for a long download.
      await pushWaiting(context, projectId);
      const page = await pullPage(context, projectId);
      transfers.notePage(page);
      more = page.more;
    }
    behind.delete(projectId);
    void transfers.run();
  }

  async function syncProjects(): Promise<void> {
    if (openProjectId !== null) behind.add(openProjectId);
    for (const projectId of await projectsWithUnsentWork(database.db)) behind.add(projectId);

    const errors: unknown[] = [];
    for (const projectId of [...behind]) {
      // A fault in one project must not hold up the others.
      await syncProject(projectId).catch((error: unknown) => {
        if (error instanceof ApiError && !error.isAnswer) throw error;
        errors.push(error);
      });
    }
    if (errors.length > 0) throw errors[0];
  }

  const syncNow = oneAtATime(async () => {
    cancelTimer?.();
    status.set({ ...status.get(), isSyncing: true });
    const problem = await syncProjects().then(
      () => null,
      (error: unknown) => problemOf(error, device),
    );
    failures = problem ? failures + 1 : 0;
    if (isStarted)
      cancelTimer = device.clock.after(
        problem ? retryDelayMs(failures) : POLL_INTERVAL_MS,
        onTimer,
      );
    status.set({ isSyncing: false, problem });
  });

  function onTimer(): void {
    if (failures > 0 || device.appState.isForeground()) void syncNow();
  }

  function onNetworkChange(isConnected: boolean): void {
    if (isConnected) void syncNow();
    else status.set({ ...status.get(), problem: "offline" });
  }

  function afterSave(): void {
    if (isStarted && failures === 0) void syncNow();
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

  return { status, transfers, start, syncNow, afterSave, openProject };
}
