import { expect, test } from "vitest";
import type { FakeBackend } from "../../../../test/fake-backend";
import { offlinePhone } from "../../../../test/support/phoneOnFake";
import { NOW } from "../../../../test/support/site";
import { outbox } from "../db/schema";

function batchSizes(backend: FakeBackend) {
  const pushes = backend.requestsTo("POST /sync/push");
  return pushes.map(({ body }) => JSON.parse(String(body)).items.length);
}

test("a long outbox goes in batches of 500", async () => {
  const { backend, phone, site } = await offlinePhone();
  await phone.edit(async (editor) => {
    for (let count = 0; count < 501; count += 1) await editor.create("task", site.taskFields);
  });

  await phone.reconnect();

  expect(batchSizes(backend)).toEqual([500, 1]);
});

test("an item that is larger than a batch travels alone", async () => {
  const { backend, phone, site } = await offlinePhone();
  const track = Array(10_000).fill({ lat: 59.91234, lng: 10.71234, t: NOW });
  await phone.recordTask(site.taskFields);
  await phone.edit((editor) => editor.create("siteWalk", { startedAt: NOW, track }));
  await phone.recordTask(site.taskFields);

  await phone.reconnect();

  expect(batchSizes(backend)).toEqual([2, 1, 2]);
});

test.each(["offline", "lostAnswer", "loginPage", "proxyBlock", "429", "500"] as const)(
  "an item that meets %s goes on waiting",
  async (mode) => {
    const { backend, phone, task } = await offlinePhone();
    await phone.moveTask(task, "fixed");
    backend.setMode(mode);

    await phone.reconnect();

    expect(await phone.outbox()).toMatchObject([{ attempts: 1 }]);
  },
);

test("a 400 of ours fails the batch's items with its message", async () => {
  const { backend, phone, task } = await offlinePhone();
  await phone.moveTask(task, "fixed");
  backend.setMode("400", "POST /sync/push");

  await phone.reconnect();

  expect(await phone.outbox("refused")).toMatchObject([{ message: "The request can't be read." }]);
});

test("a refused edit doesn't linger on screen, even if no pull follows", async () => {
  const { backend, phone, task } = await offlinePhone();
  await phone.updateTask(task, { title: "Loose tile" });
  backend.setMode("400");

  await phone.reconnect();

  expect(await phone.row("task", task.id)).toEqual(task);
});

test("a refused item isn't sent again by itself", async () => {
  const { backend, phone, site, task } = await offlinePhone();
  await phone.moveTask(task, "fixed");
  backend.put("project", { ...site.project, archived: true });
  await phone.reconnect();

  await phone.sync();

  expect(batchSizes(backend)).toEqual([1]);
});

test("an edit made while its task's create is on the way still shows after the answer", async () => {
  const { backend, phone, site } = await offlinePhone();
  const task = await phone.recordTask(site.taskFields);
  backend.beforeNext("POST /sync/push", async () => {
    await phone.updateTask(task, { title: "Loose tile" });
    backend.setMode("offline");
  });

  await phone.reconnect();

  expect(await phone.row("task", task.id)).toMatchObject({ number: 2, title: "Loose tile" });
});

test("a disk that fills before the answer is stored doesn't make a second task", async () => {
  const { backend, phone, site } = await offlinePhone();
  await phone.recordTask(site.taskFields);
  phone.controls.setDatabaseFull(true);
  await phone.reconnect();
  phone.controls.setDatabaseFull(false);

  await phone.sync();

  expect(await phone.rows("task")).toMatchObject([{ number: 1 }, { number: 2 }]);
  expect(batchSizes(backend)).toEqual([2, 2]);
});

test("an item that today's rules can't read is refused in words, not replayed for ever", async () => {
  const { backend, phone, task } = await offlinePhone();
  backend.put("task", { ...task, dueDate: "2027-04-01" });
  backend.beforeNext("GET /sync/pull", async () => {
    await phone.updateTask(task, { title: "Loose tile" });
    await phone
      .db()
      .update(outbox)
      .set({ payload: { heading: { to: "Loose tile" } } });
  });

  await phone.reconnect();

  expect(await phone.outbox("refused")).toMatchObject([
    { message: "heading: This can't be set here." },
  ]);
});
