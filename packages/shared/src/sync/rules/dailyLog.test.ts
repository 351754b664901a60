import { expect, test } from "vitest";
import {
  creating,
  deleting,
  moving,
  photographing,
  restoring,
  updating,
} from "../../../../../test/support/items";
import { siteOnFake } from "../../../../../test/support/siteOn";
import type { DailyLog } from "../../entities";

async function withLog() {
  const scene = await siteOnFake();
  return { ...scene, log: await scene.supervisor.create("dailyLog", { date: "2027-03-01" }) };
}

test.each([
  ["edit", (log: DailyLog) => updating("dailyLog", log, { weather: "Rain" })],
  ["delete", (log: DailyLog) => deleting("dailyLog", log)],
  ["add a photo to", (log: DailyLog) => photographing(log, "dailyLog")],
])("not even an admin can %s a submitted log", async (_name, change) => {
  const { admin, supervisor, log } = await withLog();
  await supervisor.save(moving("dailyLog", log, "submitted"));

  const { message } = await admin.send(change(log));

  expect(message).toBe("This log has been submitted and can't be changed.");
});

test("submitting a log twice is no fault", async () => {
  const { supervisor, log } = await withLog();
  await supervisor.save(moving("dailyLog", log, "submitted"));

  expect((await supervisor.send(moving("dailyLog", log, "submitted"))).outcome).toBe("accepted");
});

test("a log that was deleted on one device, then submitted on another, can be restored", async () => {
  const { admin, supervisor, log } = await withLog();
  await supervisor.save(deleting("dailyLog", log), moving("dailyLog", log, "submitted"));

  expect((await admin.save(restoring("dailyLog", log))).deleted).toBe(false);
});

test("a log may count the crew of a company that has been deleted since", async () => {
  const { admin, supervisor } = await siteOnFake();
  const roofers = await admin.create("company", { name: "Roofers" });
  await admin.save(deleting("company", roofers));
  const workforce = [{ companyId: roofers.id, count: 3 }];

  const result = await supervisor.send(creating("dailyLog", { date: "2027-02-26", workforce }));

  expect(result.outcome).toBe("accepted");
});
