import { expect, test } from "vitest";
import { anId } from "../../../../test/support/builders";
import { offlinePhone } from "../../../../test/support/phoneOnFake";
import { countUnsentWork } from "./outbox";

async function withUnsentTask() {
  const { phone, site } = await offlinePhone();
  const task = await phone.recordTask(site.taskFields);
  await phone.addPhoto(task, Uint8Array.of(1));
  await phone.addPhoto(task, Uint8Array.of(2));
  return phone.db();
}

test("a new task with two photos counts as one change", async () => {
  expect(await countUnsentWork(await withUnsentTask())).toMatchObject({ changes: 1, photos: 2 });
});

test("one project's count leaves out another's work", async () => {
  const count = await countUnsentWork(await withUnsentTask(), anId());

  expect(count).toMatchObject({ changes: 0, photos: 0 });
});
