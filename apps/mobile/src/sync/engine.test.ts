import { expect, test, vi } from "vitest";
import { anId } from "../../../../test/support/builders";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { aSite } from "../../../../test/support/site";
import { ApiError } from "../services/http";

/** A task is waiting, one round has failed, and the backend is well again. */
async function withRetryWaiting() {
  const scene = await phoneOnFake();
  scene.backend.setMode("offline");
  await scene.phone.recordTask(scene.site.taskFields);
  await scene.phone.settled();
  scene.backend.setMode("normal");
  scene.backend.requests.length = 0;
  return scene;
}

/** The same, after the person has gone on to another project. */
async function withWorkInClosedProject() {
  const scene = await withRetryWaiting();
  const other = scene.backend.addSite(aSite({ projectId: anId(), mailDomain: "example.org" }));
  scene.backend.put("member", { ...other.viewer, userId: scene.site.supervisor.userId });
  return { ...scene, other };
}

test("a saved task is sent at once", async () => {
  const { phone, site } = await phoneOnFake();

  const { id } = await phone.recordTask(site.taskFields);
  await phone.settled();

  expect((await phone.row("task", id))?.number).toBe(2);
});

test("failed rounds are retried after 5 s, 30 s, 2 min, then every 10 min", async () => {
  const { backend, phone, clock } = await withRetryWaiting();
  backend.setMode("offline");
  const waits = [];

  for (let round = 0; round < 5; round += 1) {
    waits.push(...clock.waits());
    await clock.advance(clock.waits()[0]);
    await phone.settled();
  }

  expect(waits).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
});

test("a success starts the schedule over", async () => {
  const { backend, phone, clock } = await withRetryWaiting();
  await phone.sync();
  backend.setMode("500");

  await phone.sync();

  expect(clock.waits()).toEqual([5_000]);
});

test("a save doesn't cut a retry's wait short", async () => {
  const { backend, phone, site } = await withRetryWaiting();

  await phone.recordTask(site.taskFields);
  await phone.settled();

  expect(backend.requests).toEqual([]);
});

test("a save during a round that then fails doesn't use up the first retry", async () => {
  const { backend, phone, site, clock } = await phoneOnFake();
  backend.beforeNext("GET /sync/pull", () => phone.recordTask(site.taskFields), "offline");

  await phone.sync();

  expect(clock.waits()).toEqual([5_000]);
});

test.each([
  ["coming to the foreground", "setForeground", true],
  ["getting signal again", "setAirplaneMode", false],
] as const)("%s syncs without waiting for the retry", async (_name, control, value) => {
  const { phone } = await withRetryWaiting();

  phone.controls[control](value);
  await phone.settled();

  expect(await phone.outbox()).toEqual([]);
});

test("starting the app sends what was left waiting", async () => {
  const { backend, phone } = await withRetryWaiting();

  await phone.restart(backend);

  expect(backend.rows("task")).toHaveLength(2);
});

test("in the foreground, others' changes arrive within 30 s", async () => {
  const { backend, phone, task, clock } = await phoneOnFake();
  backend.put("task", { ...task, title: "Loose tile" });

  await clock.advance(30_000);
  await phone.settled();

  expect((await phone.row("task", task.id))?.title).toBe("Loose tile");
});

test("in the background nothing is polled", async () => {
  const { backend, phone, clock } = await phoneOnFake();
  phone.controls.setForeground(false);

  await clock.advance(600_000);

  expect(backend.requests).toEqual([]);
});

test("in the background unsent work is still retried", async () => {
  const { phone, clock } = await withRetryWaiting();
  phone.controls.setForeground(false);

  await clock.advance(5_000);
  await phone.settled();

  expect(await phone.outbox()).toEqual([]);
});

test.each([
  ["offline", "offline"],
  ["lostAnswer", "offline"],
  ["loginPage", "offline"],
  ["proxyBlock", "offline"],
  ["429", "serverFault"],
  ["500", "serverFault"],
] as const)("a round that meets %s tells of %s", async (mode, problem) => {
  const { backend, phone } = await phoneOnFake();
  backend.setMode(mode);

  await phone.sync();

  expect(phone.problem()).toBe(problem);
});

test("a slow server is waited for", async () => {
  const { backend, phone, clock } = await withRetryWaiting();
  backend.setMode("slow");

  await clock.advance(10_000);

  expect(await phone.outbox()).toEqual([]);
});

test("a request that hangs is given up after 45 s", async () => {
  const { backend, phone, clock } = await phoneOnFake();
  backend.setMode("hang");

  await clock.advance(30_000 + 45_000);

  expect(phone.problem()).toBe("offline");
});

test("a task saved during a long download doesn't wait for its last page", async () => {
  const { backend, phone, site } = await phoneOnFake("supervisor", { pageSize: 1 });
  for (let count = 0; count < 5; count++) backend.put("task", site.aTask());
  backend.beforeNext("GET /sync/pull", () => phone.recordTask(site.taskFields));

  await phone.sync();

  expect(backend.requests[2].route).toBe("POST /sync/push");
});

test("a page that was fetched ahead doesn't undo a change that was pushed meanwhile", async () => {
  const { backend, phone, site, task } = await phoneOnFake("supervisor", { pageSize: 1 });
  backend.put("task", site.aTask());
  backend.put("task", { ...task, dueDate: "2027-04-01" });
  backend.setMode(async () => {
    const pulls = backend.requestsTo("GET /sync/pull").length;
    if (pulls === 1) await phone.updateTask(task, { title: "Mine" });
    return pulls > 2 ? "offline" : "normal";
  }, "GET /sync/pull");

  await phone.sync();

  expect(await phone.row("task", task.id)).toMatchObject({ title: "Mine" });
});

test("unsent work in a project that isn't open is sent too", async () => {
  const { phone, other } = await withWorkInClosedProject();

  phone.account().sync.openProject(other.project.id);
  await phone.settled();

  expect(await phone.outbox()).toEqual([]);
});

test("a fault in the open project doesn't hold up another's work", async () => {
  const { backend, phone, other } = await withWorkInClosedProject();
  backend.beforeNext("GET /sync/pull", () => undefined, "500");

  phone.account().sync.openProject(other.project.id);
  await phone.settled();

  expect(await phone.outbox()).toEqual([]);
});

test("a project that isn't one's own is no fault of the server", async () => {
  const { phone } = await phoneOnFake();

  phone.account().sync.openProject(anId());
  await phone.settled();

  expect(phone.problem()).toBeNull();
});

test("a project that was refused downloads once the person has been let in", async () => {
  const { backend, phone, site } = await phoneOnFake();
  const other = backend.addSite(aSite({ projectId: anId(), mailDomain: "example.org" }));
  phone.account().sync.openProject(other.project.id);
  await phone.settled();
  backend.put("member", { ...other.viewer, userId: site.supervisor.userId });

  await phone.sync();

  expect(await phone.row("project", other.project.id)).not.toBeNull();
});

test("a downloaded project stays on the phone when its pull is refused", async () => {
  const { phone, task } = await phoneOnFake();
  vi.spyOn(phone.account().api, "pull").mockRejectedValue(new ApiError("refused", "No such route"));

  await phone.sync();

  expect([phone.problem(), await phone.rows("task")]).toEqual(["serverFault", [task]]);
});
