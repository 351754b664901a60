import type { Sqlite, SqlValue } from "@plumbmark/mobile/src/device";

type Answer = { rows: unknown[][] } | { error: string };

export function browserSqlite(phone: string): (name: string) => Promise<Sqlite> {
  const worker = new Worker("/sqliteWorker.js", { type: "module", name: `sqlite-${phone}` });

  function run(name: string, sql: string, params: SqlValue[]): Promise<unknown[][]> {
    const { port1: answers, port2: reply } = new MessageChannel();
    worker.postMessage({ name, sql, params }, [reply]);
    return new Promise((resolve, reject) => {
      answers.onmessage = ({ data }: MessageEvent<Answer>) => {
        answers.close();
        if ("error" in data) reject(new Error(data.error));
        else resolve(data.rows);
      };
    });
  }

  return async (name) => ({
    query: (sql, params) => run(name, sql, params),
    async exec(sql) {
      await run(name, sql, []);
    },
  });
}
