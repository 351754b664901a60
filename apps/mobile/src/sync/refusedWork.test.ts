import { expect, test } from "vitest";
import { offlinePhone, phoneOnFake } from "../../../../test/support/phoneOnFake";
import {
  discardRefused,
  discardUpload,
  dismissSuperseded,
  findRefusedTask,
  resendRefused,
} from "./refusedWork";

const BYTES = Uint8Array.of(1, 2, 3);

/** A task with a photo and a later edit was recorded on a floor that was deleted meanwhile. */
async function withRefusedTask() {
  const { backend, phone, site } = await offlinePhone();
  const task = await phone.recordTask(site.taskFields);
  await phone.addPhoto(task, BYTES);
  await phone.updateTask(task, { title: "Loose tile" });
  backend.put("area", { ...site.floor, deleted: true });
  await phone.reconnect();
  return { backend, phone, site, task };
}

/** A task was retitled and given to someone who had changed company meanwhile. */
async function withRefusedEdit() {
  const { backend, phone, site, task } = await offlinePhone();
  await phone.updateTask(task, { title: "Loose tile", responsibleMemberId: site.tiler.id });
  backend.put("member", { ...site.tiler, companyId: site.painters.id });
  await phone.reconnect();
  return { backend, phone, task };
}

test("the form for a refused task holds all that the person typed", async () => {
  const { phone, site, task } = await withRefusedTask();

  const meant = await findRefusedTask(phone.db(), task.id);

  expect(meant).toMatchObject({ title: "Loose tile", areaId: site.floor.id });
});

test("a refused task can be sent again as it is, once the cause is gone", async () => {
  const { backend, phone, site, task } = await withRefusedTask();
  backend.put("area", site.floor);

  await resendRefused(phone.account(), task.id);
  await phone.sync();

  expect(backend.rows("task")[1]).toMatchObject({ title: "Loose tile", status: "open" });
});

test("a corrected task shows again before it is sent", async () => {
  const { phone, site, task } = await withRefusedTask();

  await resendRefused(phone.account(), task.id, { areaId: site.building.id });

  expect(await phone.row("task", task.id)).toMatchObject({
    title: "Loose tile",
    status: "open",
    areaId: site.building.id,
  });
});

test("a corrected task arrives with its photo", async () => {
  const { backend, phone, site, task } = await withRefusedTask();

  await resendRefused(phone.account(), task.id, { areaId: site.building.id });
  await phone.sync();

  expect([...backend.files.values()]).toEqual([BYTES]);
});

test("a correction that is invalid loses none of the refused items", async () => {
  const { phone, task } = await withRefusedTask();

  const resending = resendRefused(phone.account(), task.id, { title: "" });

  await expect(resending).rejects.toThrow("Title: Fill this in.");
  expect(await phone.outbox("refused")).toHaveLength(4);
});

test("a corrected edit keeps its other fields", async () => {
  const { backend, phone, task } = await withRefusedEdit();

  await resendRefused(phone.account(), task.id, { responsibleMemberId: null });
  await phone.sync();

  expect(backend.rows("task")).toMatchObject([{ title: "Loose tile", responsibleMemberId: null }]);
});

test("a correction doesn't undo what others changed meanwhile", async () => {
  const { backend, phone, task } = await withRefusedEdit();
  backend.put("task", { ...task, dueDate: "2027-04-01" });
  await phone.sync();

  await resendRefused(phone.account(), task.id, { responsibleMemberId: null });
  await phone.sync();

  expect(backend.rows("task")).toMatchObject([{ title: "Loose tile", dueDate: "2027-04-01" }]);
});

test("a draft whose opening was refused opens once it is corrected", async () => {
  const { backend, phone, site } = await phoneOnFake();
  const draft = backend.put("task", site.aTask({ status: "draft" }));
  await phone.sync();
  backend.put("task", { ...draft, responsibleCompanyId: null });
  await phone.moveTask(draft, "open");
  await phone.settled();

  await resendRefused(phone.account(), draft.id, { responsibleCompanyId: site.painters.id });
  await phone.sync();

  expect(backend.rows("task")[1].status).toBe("open");
});

test("discarding a refused task removes its photo from the phone", async () => {
  const { phone, task } = await withRefusedTask();
  const [{ path }] = await phone.unsentFiles();

  await discardRefused(phone.account(), task.id);

  expect(await phone.device.files.exists(path)).toBe(false);
});

test("discarding keeps the bytes of a photo whose row did reach the server", async () => {
  const { backend, phone, task } = await offlinePhone();
  await phone.addPhoto(task, BYTES);
  backend.setMode("lostAnswer");
  await phone.reconnect();
  backend.setMode("400", "POST /sync/push");
  await phone.sync();

  await discardRefused(phone.account(), task.id);
  await phone.sync();

  expect([...backend.files.values()]).toEqual([BYTES]);
});

test("a file that has failed can be given up", async () => {
  const { backend, phone, task } = await phoneOnFake();
  backend.setMode("400", "POST /media");
  await phone.addPhoto(task, BYTES);
  await phone.settled();

  await discardUpload(phone.account(), (await phone.unsentFiles())[0]);

  expect(await phone.unsentFiles()).toEqual([]);
});

test("a superseded change is shown until the person has read it", async () => {
  const { backend, phone, task } = await offlinePhone("tiler");
  await phone.moveTask(task, "fixed");
  backend.put("task", { ...task, status: "closed", moveCount: 2 });
  await phone.reconnect();
  const unread = await phone.outbox("superseded");

  await dismissSuperseded(phone.account(), task.id);

  expect([unread.length, (await phone.outbox("superseded")).length]).toEqual([1, 0]);
});
