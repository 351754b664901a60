import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { aTask } from "../../../../test/support/builders";
import { nodeCoreDevice } from "../../../../test/support/device";
import { storeServerRows } from "../sync/serverRows";
import { openDatabase, type Db } from "./database";
import migrations from "./migrations/scripts.json";
import { memos, taskIndex } from "./schema";

function aSqlite() {
  const device = nodeCoreDevice({ apiUrl: "" });
  onTestFinished(device.controls.discard);
  return device.openSqlite("test.db");
}

const remember = (db: Db, key: string) => db.insert(memos).values({ key, value: 1 });
const keysIn = async (db: Db) => (await db.select().from(memos)).map(({ key }) => key);

async function rememberThenFail(tx: Db) {
  await remember(tx, "undone");
  throw new Error("Refused");
}

test("a transaction that fails leaves nothing", async () => {
  const { db, write } = await openDatabase(await aSqlite());

  await Promise.allSettled([write("memos", rememberThenFail)]);

  expect(await keysIn(db)).toEqual([]);
});

test("a transaction that fails doesn't take someone else's statement with it", async () => {
  const { db, write } = await openDatabase(await aSqlite());

  await Promise.allSettled([write("memos", rememberThenFail), remember(db, "kept")]);

  expect(await keysIn(db)).toEqual(["kept"]);
});

test("listeners hear only of writes that were committed", async () => {
  const { write, onWrite } = await openDatabase(await aSqlite());
  const heard: string[] = [];
  onWrite((topic) => heard.push(topic));

  await Promise.allSettled([write("rows", rememberThenFail)]);
  await write("memos", (tx) => remember(tx, "kept"));

  expect(heard).toEqual(["memos"]);
});

test("a database from the first version gets the migrations after it", async () => {
  const sqlite = await aSqlite();
  await sqlite.exec(`${migrations[0]}; PRAGMA user_version = 1`);
  const task = aTask();

  const { db } = await openDatabase(sqlite);
  await storeServerRows(db, task.projectId, "task", [task]);

  expect(await db.select().from(taskIndex)).toMatchObject([{ id: task.id }]);
});

test("a migration that fails halfway is run whole at the next start", async () => {
  const sqlite = await aSqlite();
  await sqlite.exec("CREATE TABLE uploads (inTheWay)");
  await Promise.allSettled([openDatabase(sqlite)]);
  await sqlite.exec("DROP TABLE uploads");

  const { db } = await openDatabase(sqlite);

  expect(await db.values(sql`PRAGMA user_version`)).toEqual([[migrations.length]]);
});
