import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Database } from "./connection";

const migrationsFolder = fileURLToPath(new URL("../migrations", import.meta.url));

/**
 * Brings the schema up to date, and then runs `setUpMore`, which may make tables of its own.
 * Processes that start together take turns at both.
 */
export async function migrateDatabase<Result>(
  db: Database,
  setUpMore: () => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('plumbmark migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
    return await setUpMore();
  } finally {
    // Closing the connection is what frees the lock.
    client.release(true);
  }
}
