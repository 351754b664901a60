import { expect, test } from "@jest/globals";
import { button, openApp, phoneOf, realServer, see, tap } from "../support/app";
import { create } from "../support/server/items";

const server = realServer();

async function deleteTaskAsAdmin() {
  const site = await server.aSite();
  const taskId = await site.openTask({ title: "Cracked tile" });
  await site.tiler.save(create("comment", { taskId, text: "Tiles are ordered" }));
  openApp(await phoneOf(server, site.admin));
  await tap(/Harbour House/, /^Tasks/, /Cracked tile/, "Delete task", "Delete");
  await see("No tasks match.");
  await tap(/^More/, /Deleted items/);
}

async function restoreIt() {
  await tap("Restore");
  await see("Nothing has been deleted.");
  await tap("Back", /^Tasks/);
}

test("a deleted task is listed with who deleted it", async () => {
  await deleteTaskAsAdmin();

  expect(await see("#1 Cracked tile")).toBeOnTheScreen();
  expect(await see(/^Deleted by Alice Archer/)).toBeOnTheScreen();
});

test("a restored task is back in the task list", async () => {
  await deleteTaskAsAdmin();

  await restoreIt();

  expect(await button(/Cracked tile/)).toBeOnTheScreen();
});

test("a restored task has its whole history", async () => {
  await deleteTaskAsAdmin();

  await restoreIt();
  await tap(/Cracked tile/);

  for (const event of [
    "Sam Stone created it",
    "Sam Stone opened it",
    /Tiles are ordered/,
    "Alice Archer deleted it",
    "Alice Archer restored it",
  ]) {
    expect(await see(event)).toBeOnTheScreen();
  }
});
