import { randomBytes } from "node:crypto";
import pg from "pg";

const DEFAULT_URL = "postgres://postgres:postgres@localhost:5432/plumbmark_dev";

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `plumbmark_test_${randomBytes(8).toString("hex")}`;
  await onPostgres(`create database ${name} template template0 encoding 'UTF8'`);
  return { url: addressOf(name), drop: () => onPostgres(`drop database ${name} with (force)`) };
}

/** Runs one statement outside the tests' databases. */
export async function onPostgres(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: addressOf("postgres"),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error) => {
    const cause = error.message || error.code;
    throw new Error(
      `PostgreSQL can't be reached (${cause}): start it, or set DATABASE_URL to a role that may create databases.`,
    );
  });
  await client.query(statement).finally(() => client.end());
}

function addressOf(database: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_URL);
  url.pathname = database;
  return url.href;
}
