import { existsSync } from "node:fs";
import { SetupFault } from "@plumbmark/api/settings";
import pg from "pg";

if (existsSync(".env")) process.loadEnvFile();

export const DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/plumbmark_dev";

export const DATABASE_NAME = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));

/** Another database on the same PostgreSQL server. */
export function addressOf(database: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = database;
  return url.href;
}

/** Runs one statement outside our own databases. */
export async function onPostgres(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: addressOf("postgres"),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new SetupFault(
      `PostgreSQL can't be reached (${cause}): start it, or set DATABASE_URL to a role that may create databases.`,
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function createDatabase(name: string): Promise<void> {
  await onPostgres(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

export async function ensureDevDatabase(): Promise<void> {
  const { rowCount } = await onPostgres("select from pg_database where datname = $1", [
    DATABASE_NAME,
  ]);
  if (rowCount === 0) await createDatabase(DATABASE_NAME);
}
