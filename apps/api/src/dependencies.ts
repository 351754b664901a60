import { convertInChild } from "@plumbmark/convert";
import { migrateDatabase, openDatabase, type Database } from "@plumbmark/db";
import { createLog, type Log } from "./log";
import { openJobs, type Jobs } from "./services/jobs/jobs";
import { createSmtpMailer, type Mailer } from "./services/mail/mailer";
import type { TaskPictures } from "./services/mail/pictures/taskPictures";
import { openStorage, type Storage } from "./services/media/storage";
import { createRecentResults, type RecentResults } from "./services/recentResults";
import { createTurns, type Turns } from "./services/turns";
import { SetupFault, type Settings } from "./settings";

/** All that the routes and the workers use. */
export interface Dependencies {
  db: Database;
  jobs: Jobs;
  mailer: Mailer;
  storage: Storage;
  clock: () => Date;
  convert: typeof convertInChild;
  turns: Turns;
  recentPictures: RecentResults<TaskPictures>;
  log: Log;
  settings: Settings;
}

/** Makes the real dependencies, on a database that it has brought up to date. */
export async function openDependencies(settings: Settings): Promise<Dependencies> {
  const log = createLog(settings.LOG_LEVEL);
  const storage = await openStorage(settings.MEDIA_DIR);
  const db = openDatabase({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    onConnectionLost: (err) => log.warn({ err }, "A connection to PostgreSQL was lost"),
  });
  await checkReachable(db);
  const jobs = await migrateDatabase(db, () => openJobs(db, log));

  return {
    db,
    jobs,
    mailer: createSmtpMailer(settings),
    storage,
    clock: () => new Date(),
    convert: convertInChild,
    turns: createTurns(),
    recentPictures: createRecentResults(),
    log,
    settings,
  };
}

export async function closeDependencies({ db, jobs, mailer }: Dependencies): Promise<void> {
  await jobs.stop();
  mailer.close();
  await db.$client.end();
}

async function checkReachable(db: Database): Promise<void> {
  try {
    await db.$client.query("select 1");
  } catch (error) {
    await db.$client.end();
    const cause = (error instanceof Error && error.message) || "no answer";
    throw new SetupFault(
      `PostgreSQL can't be reached (${cause}): start it, or correct DATABASE_URL.`,
    );
  }
}
