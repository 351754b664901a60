import { randomBytes } from "node:crypto";
import { addressOf, createDatabase, onPostgres } from "../../../dev/database";

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `plumbmark_test_${randomBytes(8).toString("hex")}`;
  await createDatabase(name);
  return {
    url: addressOf(name),
    async drop() {
      await onPostgres(`drop database ${name} with (force)`);
    },
  };
}
