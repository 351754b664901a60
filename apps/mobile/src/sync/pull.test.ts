import { expect, test } from "vitest";
import { aComment, onTask } from "../../../../test/support/builders";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";

type Scene = Awaited<ReturnType<typeof phoneOnFake>>;

/** Saves while a pull is on its way, and loses signal once that page has come. */
async function saveDuringPull({ backend, phone }: Scene, save: () => Promise<unknown>) {
  backend.beforeNext("GET /sync/pull", async () => {
    await save();
    backend.setMode("offline");
  });
  await phone.sync();
}

/** The tiler has joined the painters, and the first of that restart's pages has come. */
async function inMidRestart() {
  const scene = await phoneOnFake("tiler", { pageSize: 5 });
  const { backend, site, phone } = scene;
  backend.put("member", { ...site.tiler, companyId: site.painters.id });
  backend.beforeNext("GET /sync/pull", () => backend.setMode("offline"));
  await phone.sync();
  return scene;
}

test("a pull brings others' changes in under a waiting edit", async () => {
  const scene = await phoneOnFake();
  const { backend, phone, task } = scene;
  backend.put("task", { ...task, title: "Theirs", dueDate: "2027-04-01" });

  await saveDuringPull(scene, () => phone.updateTask(task, { title: "Mine" }));

  expect(await phone.row("task", task.id)).toMatchObject({ title: "Mine", dueDate: "2027-04-01" });
});

test("a task handed to another company leaves the phone with its comments", async () => {
  const { backend, phone, site, task } = await phoneOnFake("tiler");
  backend.put("comment", aComment(onTask(task)));
  await phone.sync();
  backend.put("task", { ...task, responsibleCompanyId: site.painters.id });

  await phone.sync();

  expect([await phone.rows("task"), await phone.rows("comment")]).toEqual([[], []]);
});

test("a task that leaves the phone doesn't take its unsent photo along", async () => {
  const scene = await phoneOnFake("tiler");
  const { backend, phone, site, task } = scene;
  backend.put("task", { ...task, responsibleCompanyId: site.painters.id });

  await saveDuringPull(scene, () => phone.addPhoto(task, Uint8Array.of(1)));

  const [upload] = await phone.unsentFiles();
  expect(await phone.outbox()).toMatchObject([{ entityId: upload.entityId }]);
  expect(await phone.device.files.exists(upload.path)).toBe(true);
});

test("a restart doesn't drop a task that has yet to be sent", async () => {
  const scene = await phoneOnFake();
  const { backend, phone, site } = scene;
  backend.put("member", { ...site.supervisor, role: "admin" });

  await saveDuringPull(scene, () => phone.recordTask(site.taskFields));

  expect(await phone.rows("task")).toMatchObject([{ number: 1 }, { number: null, status: "open" }]);
});

test("rows stay usable until a restart's last page", async () => {
  const { phone, task } = await inMidRestart();

  expect(await phone.rows("task")).toEqual([task]);
});

test("a restart is finished after the app has been killed in the middle of it", async () => {
  const { backend, phone } = await inMidRestart();
  backend.setMode("normal");

  const restarted = await phone.restart(backend);

  expect(await restarted.rows("task")).toEqual([]);
});

test("a deactivated member's phone drops the project", async () => {
  const { backend, phone, site } = await phoneOnFake();
  backend.put("member", { ...site.supervisor, active: false });

  await phone.sync();

  expect([await phone.rows("project"), await phone.rows("task")]).toEqual([[], []]);
});

test("a page that a full disk kept out comes again", async () => {
  const { backend, phone, task } = await phoneOnFake();
  backend.put("task", { ...task, title: "Loose tile" });
  phone.controls.setDatabaseFull(true);
  await phone.sync();
  phone.controls.setDatabaseFull(false);

  await phone.sync();

  expect((await phone.row("task", task.id))?.title).toBe("Loose tile");
});
