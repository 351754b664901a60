import { setTimeout as sleep } from "node:timers/promises";
import { inTransaction } from "@plumbmark/db";
import type { Dependencies } from "../../dependencies";
import type { Job, Queue } from "./jobs";

export type JobResult = "done" | { againInMs: number };

interface WorkerPlan {
  queue: Queue;
  atOnce: number;
  pollMs: number;
  /** Must be safe to run again: a job comes back if this throws, or if its server dies. */
  handle: (dependencies: Dependencies, rowId: string, signal: AbortSignal) => Promise<JobResult>;
}

export interface Worker {
  /** Takes no more jobs, and waits for those at work. */
  finish(): Promise<void>;
  /** Tells the jobs at work to give up for now. */
  abort(): void;
}

// pg-boss's own worker takes one batch a poll and then waits for its slowest job. It also leaves
// a promise unhandled when PostgreSQL is away, which ends the process.
export function startWorker(dependencies: Dependencies, plan: WorkerPlan): Worker {
  const finishing = new AbortController();
  const aborting = new AbortController();
  const running = new Set<Promise<void>>();

  function start(job: Job): void {
    const run = runJob(dependencies, plan, job, aborting.signal)
      .catch((err) => dependencies.log.warn({ err, queue: plan.queue }, "A job will run again"))
      .finally(() => running.delete(run));
    running.add(run);
  }

  async function takeJobs(): Promise<void> {
    const { signal } = finishing;
    while (!signal.aborted) {
      const freePlaces = plan.atOnce - running.size;
      const jobs = await dependencies.jobs.take(plan.queue, freePlaces);
      jobs.forEach(start);
      if (running.size === plan.atOnce) await Promise.race(running);
      if (jobs.length < freePlaces) {
        await Promise.allSettled([sleep(plan.pollMs, null, { signal })]);
      }
    }
    await Promise.all(running);
  }

  const finished = takeJobs();
  return {
    finish() {
      finishing.abort();
      return finished;
    },
    abort: () => aborting.abort(),
  };
}

async function runJob(
  dependencies: Dependencies,
  { queue, handle }: WorkerPlan,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  const { db, jobs } = dependencies;
  try {
    const result = await handle(dependencies, job.rowId, signal);
    // One transaction, so that a row never has two jobs, nor none while it needs one.
    await inTransaction(db, async (tx) => {
      await jobs.remove(tx, queue, job);
      if (result !== "done") await jobs.add(tx, queue, [job.rowId], result.againInMs);
    });
  } catch (error) {
    await jobs.giveBack(queue, job);
    throw error;
  }
}
