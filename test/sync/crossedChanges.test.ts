import { readDiff } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { manualClock } from "../support/device";
import { deleting, moving, restoring } from "../support/items";
import { tinyJpeg } from "../support/tinyJpeg";
import { useRealSite } from "./realSite";

const realSite = useRealSite();

/** A phone that is a year fast edits at 10:00, and one that is two years slow at 11:00. */
async function afterEditsWithWrongClocks(arrivals: ("fast" | "slow")[]) {
  const { server, backend, task, phoneOf } = await realSite();
  async function editOffline(person: "admin" | "supervisor", year: number, hour: number) {
    const clock = manualClock(`${year}-03-01T${hour}:00:00Z`);
    const phone = await phoneOf(person, clock);
    phone.controls.setAirplaneMode(true);
    await phone.updateTask(task, { title: `Edited at ${hour}` });
    await phone.settled();
    clock.set(`${year}-03-01T12:00:00Z`);
    return phone;
  }
  const phones = {
    fast: await editOffline("admin", 2028, 10),
    slow: await editOffline("supervisor", 2025, 11),
  };
  server.clock.freeze("2027-03-01T12:00:00Z");
  for (const name of arrivals) await phones[name].reconnect();
  return backend;
}

/** Offline, the tiler fixed two tasks. The admin deleted the first before he had signal again. */
async function afterFixOfDeletedTask() {
  const scene = await realSite();
  const otherTask = await scene.supervisor.recordTask(scene.site.taskFields);
  const phone = await scene.phoneOf("tiler");
  phone.controls.setAirplaneMode(true);
  await phone.addPhoto(scene.task, tinyJpeg());
  await phone.moveTask(scene.task, "fixed", "Tile replaced");
  await phone.moveTask(otherTask, "fixed");
  await scene.admin.save(deleting("task", scene.task));
  await phone.reconnect();
  return scene;
}

async function afterStaleFix() {
  const { backend, supervisor, task, phoneOf } = await realSite();
  const phone = await phoneOf("tiler");
  phone.controls.setAirplaneMode(true);
  await phone.moveTask(task, "fixed");
  let seen = task;
  for (const status of ["fixed", "closed", "open"]) {
    seen = await supervisor.save(moving("task", seen, status));
  }
  await phone.reconnect();
  return { backend, phone };
}

test.each([
  ["fast", "slow"],
  ["slow", "fast"],
] as const)(
  "the later edit wins when the %s phone syncs before the %s one",
  async (first, second) => {
    const backend = await afterEditsWithWrongClocks([first, second]);

    expect(await backend.rows("task")).toMatchObject([{ title: "Edited at 11" }]);
  },
);

test("history has the true times of edits from phones with wrong clocks", async () => {
  const backend = await afterEditsWithWrongClocks(["fast", "slow"]);

  const edits = (await backend.rows("historyEntry")).filter(({ action }) => action === "update");

  expect(edits.map(({ at, diffJson }) => [at, readDiff(diffJson)[0].to])).toEqual([
    ["2027-03-01T10:00:00.000Z", "Edited at 10"],
    ["2027-03-01T11:00:00.000Z", "Edited at 11"],
  ]);
});

test("a fix of a task that was deleted meanwhile doesn't hold up the contractor's other work", async () => {
  const { backend } = await afterFixOfDeletedTask();

  expect(await backend.rows("task")).toMatchObject([{ deleted: true }, { status: "fixed" }]);
});

test("restoring that task shows the contractor's photo with his note", async () => {
  const { backend, admin, task, phoneOf } = await afterFixOfDeletedTask();

  await admin.save(restoring("task", task));

  const phone = await phoneOf("supervisor");
  const [photo] = await phone.rows("photo");
  expect(await backend.readFile(photo.remoteUrl)).toEqual(tinyJpeg());
  expect((await phone.rows("historyEntry")).map(({ note }) => note)).toContain("Tile replaced");
});

test("a fix from before a task was closed, then reopened, leaves it open", async () => {
  const { backend, phone } = await afterStaleFix();

  const copies = [...(await backend.rows("task")), ...(await phone.rows("task"))];

  expect(copies.map(({ status }) => status)).toEqual(["open", "open"]);
});

test("the contractor is told that his fix came too late", async () => {
  const { phone } = await afterStaleFix();

  expect(await phone.outbox("superseded")).toMatchObject([
    { message: "Someone else moved this task on before your change arrived, so it stayed Open." },
  ]);
});
