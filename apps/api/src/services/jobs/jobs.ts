import type { Connection, Database } from "@plumbmark/db";
import PgBoss from "pg-boss";
import type { Log } from "../../log";

/** How long a job may be at work before it counts as lost and is handed out again. */
export const JOB_EXPIRY_MS = 60_000;

export type Queue = "mail" | "conversion" | "sweep";

/** A job names one row: a mail or an upload. That row says what is left to do. */
export interface Job {
  id: string;
  rowId: string;
}

export interface Jobs {
  /** Inside a transaction, the jobs are queued only if it commits. */
  add(tx: Connection, queue: Queue, rowIds: string[], delayMs?: number): Promise<void>;
  /** No job is given to two takers before it expires. */
  take(queue: Queue, count: number): Promise<Job[]>;
  remove(tx: Connection, queue: Queue, job: Job): Promise<void>;
  giveBack(queue: Queue, job: Job): Promise<void>;
  stop(): Promise<void>;
}

// Handlers decide when to give up, so pg-boss itself never drops a job.
const KEEP_TRYING = {
  retryLimit: 1_000_000,
  retryDelay: 2,
  retryBackoff: true,
  retentionDays: 3650,
};

export async function openJobs(db: Database, log: Log): Promise<Jobs> {
  const boss = new PgBoss({
    db: bossConnection(db),
    schedule: false,
    maintenanceIntervalSeconds: 5,
    expireInSeconds: JOB_EXPIRY_MS / 1000,
    ...KEEP_TRYING,
  });
  boss.on("error", (err) => log.warn({ err }, "The job queue's upkeep failed"));
  await boss.start();
  await boss.createQueue("mail");
  await boss.createQueue("conversion");
  // A short queue holds one waiting job at most, however many servers add one.
  await boss.createQueue("sweep", { name: "sweep", policy: "short" });
  await boss.send("sweep", { rowId: "" });

  return {
    async add(tx, queue, rowIds, delayMs = 0) {
      if (rowIds.length === 0) return;
      const startAfter = `${delayMs} milliseconds`;
      const jobs = rowIds.map((rowId) => ({ name: queue, data: { rowId }, startAfter }));
      await boss.insert(jobs, { db: bossConnection(tx) });
    },
    async take(queue, count) {
      const jobs = await boss.fetch<{ rowId: string }>(queue, { batchSize: count });
      return jobs.map(({ id, data }) => ({ id, rowId: data.rowId }));
    },
    remove: (tx, queue, job) => boss.deleteJob(queue, job.id, { db: bossConnection(tx) }),
    giveBack: (queue, job) => boss.fail(queue, job.id),
    stop: () => boss.stop({ graceful: false }),
  };
}

function bossConnection({ $client }: Connection): PgBoss.Db {
  return { executeSql: (text, values) => $client.query(text, values) };
}
