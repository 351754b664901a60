import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import pg from "pg";

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool, or one transaction on it. */
export type Connection = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const CONNECT_TIMEOUT_MS = 10_000;
// PostgreSQL ends the transaction of a server that has vanished, which frees its project's lock.
const ABANDONED_TRANSACTION_MS = 60_000;

interface DatabaseOptions {
  url: string;
  poolSize: number;
  /** Only to report it. The pool replaces the connection by itself. */
  onConnectionLost: (error: Error) => void;
}

export function openDatabase({ url, poolSize, onConnectionLost }: DatabaseOptions): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  });
  // The pool listens only to idle connections, and an error with no listener ends the process.
  pool.on("error", onConnectionLost);
  pool.on("acquire", (client) => client.on("error", onConnectionLost));
  pool.on("release", (_error, client) => client.off("error", onConnectionLost));
  return drizzle(pool);
}

/** Use this instead of db.transaction, which never gives back a connection that fails at BEGIN. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Connection) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = drizzle(client);
  try {
    return await tx.transaction(() => work(tx), config);
  } finally {
    client.release();
  }
}
