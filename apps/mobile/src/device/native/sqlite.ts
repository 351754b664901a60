import { openDatabaseAsync } from "expo-sqlite";
import type { Sqlite } from "../storage";

export async function openSqlite(name: string): Promise<Sqlite> {
  // That clean-up would also finalize FTS5's own statements, which FTS5 then frees a second time.
  const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    exec: (sql) => database.execAsync(sql),
  };
}
