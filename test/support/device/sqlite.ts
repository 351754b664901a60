import Database from "better-sqlite3";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Sqlite, SqlValue } from "../../../apps/mobile/src/device";

/** A killed app runs no further, so what it was waiting for neither succeeds nor fails. */
const never = () => new Promise<never>(() => undefined);

/** better-sqlite3 keeps the first Jest file's error class, which is no Error in a later one. */
function withPlainErrors<Result>(run: () => Result): Result {
  try {
    return run();
  } catch (error) {
    throw new Error(String(error), { cause: error });
  }
}

export function nodeDatabases(folder: string) {
  const opened: Database.Database[] = [];
  let isFull = false;
  let isClosed = false;

  function connectionTo(database: Database.Database): Sqlite {
    const statements = new Map<string, Database.Statement<unknown[], unknown[]>>();

    function prepared(sql: string) {
      const statement = statements.get(sql) ?? database.prepare<unknown[], unknown[]>(sql);
      statements.set(sql, statement);
      return statement;
    }

    function query(sql: string, params: SqlValue[]) {
      const statement = prepared(sql);
      if (isFull && !statement.readonly) throw new Error("database or disk is full");
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    }

    return {
      query: async (sql, params) =>
        isClosed ? never() : withPlainErrors(() => query(sql, params)),
      exec: async (sql) => (isClosed ? never() : withPlainErrors(() => void database.exec(sql))),
    };
  }

  return {
    async open(name: string): Promise<Sqlite> {
      if (isClosed) return never();
      mkdirSync(folder, { recursive: true });
      const database = new Database(join(folder, name));
      // The phone's SQLite starts with foreign keys off, and no test here cuts the power.
      database.exec("PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF");
      // expo-sqlite is built to keep temporary tables and statement journals in memory.
      database.exec("PRAGMA temp_store = MEMORY");
      opened.push(database);
      return connectionTo(database);
    },
    setFull(full: boolean) {
      isFull = full;
    },
    close() {
      isClosed = true;
      for (const database of opened) database.close();
    },
  };
}
