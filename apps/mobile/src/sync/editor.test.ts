import { expect, test } from "vitest";
import { aChecklist, anId, aSubstitution } from "../../../../test/support/builders";
import { offlinePhone, phoneOnFake } from "../../../../test/support/phoneOnFake";
import { isDiskFull } from "../services/diskFull";

test("a task recorded without signal shows at once, with no number", async () => {
  const { phone, site } = await offlinePhone();

  const { id } = await phone.recordTask(site.taskFields);

  expect(await phone.row("task", id)).toMatchObject({ status: "open", number: null });
});

test("what the server would refuse is refused on the spot, in its words", async () => {
  const { phone, site } = await offlinePhone("tiler");

  await expect(phone.recordTask(site.taskFields)).rejects.toThrow("Your role doesn't allow this.");
});

test("a save whose second edit is refused leaves nothing of the first", async () => {
  const { phone, task } = await offlinePhone();

  await Promise.allSettled([phone.recordTask({ type: "snag", title: "No company" })]);

  expect([await phone.rows("task"), await phone.outbox()]).toEqual([[task], []]);
});

test("saving a form that wasn't changed queues nothing", async () => {
  const { phone, task } = await offlinePhone();

  await phone.updateTask(task, { title: task.title });

  expect(await phone.outbox()).toEqual([]);
});

test("a form that was open during a pull doesn't undo what the pull brought", async () => {
  const { backend, phone, task } = await phoneOnFake();
  backend.put("task", { ...task, dueDate: "2027-04-01" });
  await phone.sync();

  await phone.updateTask(task, { title: "Loose tile", dueDate: task.dueDate });
  await phone.settled();

  expect(backend.rows("task")).toMatchObject([{ title: "Loose tile", dueDate: "2027-04-01" }]);
});

test("a change that no push could carry is refused before it can block the outbox", async () => {
  const { backend, phone } = await phoneOnFake();
  const items = Array.from({ length: 300 }, () => ({ id: anId(), text: "Check" }));
  const checklist = backend.put("checklist", aChecklist({ items }));
  await phone.sync();
  const note = "裂".repeat(10_000);
  const answers = items.map(({ id }) => ({ itemId: id, result: null, note, taskId: null }));

  const saving = phone.edit((editor) => editor.update("checklist", checklist, { answers }));

  await expect(saving).rejects.toThrow("This change is too large to send.");
});

test("a save on a full disk fails as a full disk", async () => {
  const { phone, site } = await offlinePhone();
  phone.controls.setDatabaseFull(true);

  await expect(phone.recordTask(site.taskFields)).rejects.toSatisfy(isDiskFull);
});

test("a substitute who stays offline loses the borrowed rights at the project's midnight", async () => {
  const { backend, phone, site, task, clock } = await phoneOnFake("viewer");
  const people = { memberId: site.tiler.id, substituteMemberId: site.viewer.id };
  backend.put("substitution", aSubstitution({ ...people, from: "2027-03-01", to: "2027-03-01" }));
  await phone.sync();

  clock.set("2027-03-01T23:00:00Z");

  await expect(phone.moveTask(task, "fixed")).rejects.toThrow("Your role doesn't allow this.");
});
