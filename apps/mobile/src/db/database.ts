import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { Sqlite, Stop } from "../device";
import { createSignal } from "../services/signal";
import migrations from "./migrations/scripts.json";

/** What a query runs on: the database, or one transaction of it. */
export type Db = SqliteRemoteDatabase;

/** What a write touched, so that a finished upload doesn't make every list read itself again. */
export type Topic = "rows" | "files" | "memos" | "pulls";

export interface Database {
  db: Db;
  /** One transaction. Use only `tx` inside it, and keep the network out: all else waits for it. */
  write<Result>(topic: Topic, work: (tx: Db) => Promise<Result>): Promise<Result>;
  onWrite(listener: (topic: Topic) => void): Stop;
}

export async function openDatabase(sqlite: Sqlite): Promise<Database> {
  await sqlite.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  // A long download changes the same index blocks over and over. A cache of 32 MB holds them, and
  // a log of that size copies each to the database less often.
  await sqlite.exec("PRAGMA cache_size = 8000; PRAGMA wal_autocheckpoint = 8000;");
  await migrate(sqlite);

  // There is one connection, so a statement sent during a transaction would become part of it.
  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work, work);
    queue = result;
    return result;
  }

  const tx = drizzle(async (statement, params) => ({
    rows: await sqlite.query(statement, params),
  }));
  const lastWrite = createSignal<Topic>("rows");
  return {
    db: drizzle(async (statement, params) => ({
      rows: await inTurn(() => sqlite.query(statement, params)),
    })),
    async write(topic, work) {
      const result = await inTurn(() => inTransaction(sqlite, () => work(tx)));
      lastWrite.set(topic);
      return result;
    },
    onWrite: lastWrite.subscribe,
  };
}

async function inTransaction<Result>(sqlite: Sqlite, work: () => Promise<Result>): Promise<Result> {
  await sqlite.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await sqlite.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already. The first error is the one to tell.
    await Promise.allSettled([sqlite.exec("ROLLBACK")]);
    throw error;
  }
}

async function migrate(sqlite: Sqlite): Promise<void> {
  const [[version] = []] = await sqlite.query("PRAGMA user_version", []);
  for (const [index, script] of migrations.entries()) {
    if (index < Number(version)) continue;
    await inTransaction(sqlite, () =>
      sqlite.exec(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}

/** `IN` over one JSON parameter, so that a list of any length is a single short statement. */
export function isIn(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
