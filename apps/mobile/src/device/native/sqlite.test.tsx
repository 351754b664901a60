import { openDatabaseAsync } from "expo-sqlite";
import { openSqlite } from "./sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openAnswering(execute) {
  const statement = { executeForRawResultAsync: execute, finalizeAsync: jest.fn() };
  const database = { prepareAsync: async () => statement, execAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(database);
  return { sqlite: await openSqlite("site.db"), statement, database };
}

test("a query gives its rows as lists of values", async () => {
  const { sqlite } = await openAnswering(async (params) => ({ getAllAsync: async () => [params] }));

  expect(await sqlite.query("select ?, ?", [7, "Crack"])).toEqual([[7, "Crack"]]);
});

test("a statement that fails is still finalized", async () => {
  const { sqlite, statement } = await openAnswering(() =>
    Promise.reject(new Error("disk is full")),
  );

  await expect(sqlite.query("delete from tasks", [])).rejects.toThrow("disk is full");

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("a script is run whole", async () => {
  const { sqlite, database } = await openAnswering();

  await sqlite.exec("begin; commit;");

  expect(database.execAsync).toHaveBeenCalledWith("begin; commit;");
});
