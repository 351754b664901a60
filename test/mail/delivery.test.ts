import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import type { Behaviour } from "../../dev/smtp-sink";
import { aSite, create, waitFor, type Site } from "../support/server";
import { scriptedConverter } from "../support/server/converter";
import { serverForThisFile } from "../support/server/suite";

const converter = scriptedConverter();
const server = await serverForThisFile({
  handedIn: { convert: converter.convert },
  environment: { LOG_LEVEL: "silent" },
});
const { sink } = server;
let site: Site;
beforeEach(async () => {
  site = await aSite(server);
});
afterEach(async () => {
  sink.behave("accept");
  await server.skipDelays();
});

const aboutTheTask = (mails: typeof sink.mails) =>
  mails.filter(({ to, subject }) => to === site.tiler.email && subject.includes("#1"));

async function noticeStates() {
  const notices = await site.supervisor.rows("notice");
  const stateOf = ({ memberId }: Site["tiler"]) =>
    notices.find((notice) => notice.memberId === memberId)?.state;
  return { tiler: stateOf(site.tiler), supervisor: stateOf(site.supervisor) };
}

async function openTaskWhileTilersMail(behaviour: Behaviour) {
  sink.behave(behaviour, site.tiler.email);
  await site.openTask();
  await server.idle();
}

describe.each<[string, Behaviour]>([
  ["a 451 on the recipient", { refuse: "recipient", code: 451 }],
  ["a 451 on the message", { refuse: "message", code: 451 }],
  ["a dropped connection", "drop"],
])("after %s", (_name, behaviour) => {
  beforeEach(() => openTaskWhileTilersMail(behaviour));

  test("the task's history says who is still waiting", async () => {
    expect(await noticeStates()).toEqual({ tiler: "waiting", supervisor: "sent" });
  });

  test("the mail arrives once when the server is well again", async () => {
    sink.behave("accept");
    await server.skipDelays();
    await server.skipDelays();

    expect(aboutTheTask(sink.mails)).toHaveLength(1);
  });
});

describe.each(["recipient", "message"] as const)("a 550 on the %s", (refuse) => {
  beforeEach(() => openTaskWhileTilersMail({ refuse, code: 550 }));

  test("fails that mail alone", async () => {
    expect(await noticeStates()).toEqual({ tiler: "failed", supervisor: "sent" });
  });

  test("is not tried again", async () => {
    sink.behave("accept");

    expect(await server.mailsFrom(server.skipDelays)).toEqual([]);
  });
});

test("mail that was queued while the mail server was down arrives when it is back", async () => {
  await sink.goDown();
  await site.openTask();
  await server.idle();

  await sink.comeBack();
  await server.skipDelays();

  expect(await noticeStates()).toEqual({ tiler: "sent", supervisor: "sent" });
});

test("a retry has the first try's Message-ID", async () => {
  await openTaskWhileTilersMail("drop");
  sink.behave("accept");
  await server.skipDelays();

  expect(aboutTheTask(sink.mails)[0].messageId).toBe(aboutTheTask(sink.unaccepted)[0].messageId);
});

test("retries wait 5 s, 30 s, 2 min, then 10 min each", async () => {
  await openTaskWhileTilersMail({ refuse: "recipient", code: 451 });
  const nextWait =
    "select extract(epoch from start_after - created_on)::int as seconds from pgboss.job where name = 'mail'";

  const waits = [];
  while (waits.length < 5) {
    waits.push((await server.sql(nextWait))[0].seconds);
    await server.skipDelays();
  }

  expect(waits).toEqual([5, 30, 120, 600, 600]);
});

test.each([
  [71, "waiting"],
  [72, "failed"],
])("after %i hours of passing failures a mail is %s", async (hours, state) => {
  await openTaskWhileTilersMail({ refuse: "recipient", code: 451 });

  server.clock.advance(hours * 3_600_000);
  await server.skipDelays();

  expect((await noticeStates()).tiler).toBe(state);
});

test("a push is answered while every connection to the mail server hangs", async () => {
  sink.behave("hang");
  const earlier = sink.unaccepted.length;
  for (let count = 0; count < 3; count++) await site.openTask();
  await waitFor("five hanging mails", () => sink.unaccepted.length === earlier + 5);

  const [created] = await site.supervisor.push(...site.taskItems());
  await sink.goDown();
  await sink.comeBack();

  expect(created).toMatchObject({ outcome: "accepted", number: 4 });
});

test("mail goes while conversions fill their queue", async () => {
  const release = converter.hold("pages 1");
  for (const name of ["Plan", "Section", "Elevation"]) {
    const drawing = create("drawing", { areaId: site.floorId, name });
    await site.admin.save(drawing);
    await site.admin.upload("drawing", drawing.entityId, "pages 1");
  }
  await waitFor("two conversions at work", () => converter.started.length === 2);

  await site.openTask();
  const mail = await server.waitForMail(site.tiler.email, "#1").finally(release);

  expect(mail).toMatchObject({ toName: "Tom Reed" });
});

test("a change whose mail can't be queued is not stored either", async () => {
  vi.spyOn(server.dependencies.jobs, "add").mockRejectedValueOnce(new Error("The disk is full"));

  await expect(site.openTask()).rejects.toThrow("500");

  expect(await site.supervisor.rows("task")).toEqual([]);
});
