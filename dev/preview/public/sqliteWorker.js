/* global self, navigator */
// Only a worker may use the browser's synchronous files, which SQLite needs to persist.
import initSqlite from "./dist/sqlite-wasm/index.mjs";

/** A database, its journal and its temporary files. */
const FILES_PER_DATABASE = 4;

// It would warn at each start that its other kind of storage, which we don't use, is missing.
self.sqlite3ApiConfig = { warn: () => undefined };

const databases = new Map();

// A pool opens in one worker at a time, so after a reload this waits for the old worker to end.
const poolOpening = new Promise((resolve) => {
  navigator.locks.request(self.name, () => {
    resolve(initSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({ name: self.name })));
    return new Promise(() => undefined);
  });
});

async function open(name) {
  const pool = await poolOpening;
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
  const database = new pool.OpfsSAHPoolDb(`/${name}`);
  // The pool has no shared memory, and without that a write-ahead log needs this mode.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return database;
}

self.addEventListener("message", async ({ data: { name, sql, params }, ports: [reply] }) => {
  try {
    if (!databases.has(name)) databases.set(name, open(name));
    const database = await databases.get(name);
    const bind = params.length > 0 ? params : undefined;
    reply.postMessage({ rows: database.exec({ sql, bind, returnValue: "resultRows" }) });
  } catch (error) {
    reply.postMessage({ error: error.message });
  }
});
