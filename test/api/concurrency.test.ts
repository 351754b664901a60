import { rm } from "node:fs/promises";
import { parseSettings } from "@plumbmark/api/settings";
import { startServer } from "@plumbmark/api/startServer";
import pg from "pg";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { onPostgres } from "../../dev/database";
import {
  aProject,
  aSite,
  callApi,
  create,
  createTestDatabase,
  waitFor,
  type TestProject,
} from "../support/server";
import type { Item } from "../support/server/items";
import { serverForThisFile } from "../support/server/suite";
import { testEnvironment } from "../support/server/testServer";

const server = await serverForThisFile({ environment: { LOG_LEVEL: "silent" } });
const databaseName = new URL(server.environment.DATABASE_URL).pathname.slice(1);

const upTo = (length: number) => Array.from({ length }, (_, index) => index + 1);
const aDraft = () => create("task", { type: "snag", title: "Cracked tile" });

describe("with two servers on one database", async () => {
  const second = await startServer(parseSettings(server.environment));
  afterAll(second.stop);

  /** Even turns go to one server and odd turns to the other. */
  function pushInTurn(turn: number, { id, admin }: TestProject, items: Item[]) {
    const sentAt = new Date().toISOString();
    const body = {
      projectId: id,
      sentAt,
      items: items.map((item) => ({ ...item, editedAt: sentAt })),
    };
    return callApi(`${[server, second][turn % 2].url}/sync/push`, body, {
      authorization: `Bearer ${admin.accessToken()}`,
    });
  }

  test("forty pushes at once number their tasks 1 to 40", async () => {
    const project = await aProject(server);

    const answers = await Promise.all(
      upTo(40).map((turn) => pushInTurn(turn, project, [aDraft()])),
    );

    expect(answers.map(({ body }) => body.results[0].number).sort((a, b) => a - b)).toEqual(
      upTo(40),
    );
  });

  test("one push that reaches both at once is mailed once", async () => {
    const site = await aSite(server);
    const items = site.taskItems();

    const mails = await server.mailsFrom(() =>
      Promise.all(upTo(4).map((turn) => pushInTurn(turn, site, items))),
    );

    expect(mails.map((mail) => mail.toName).sort()).toEqual(["Alice Archer", "Tom Reed"]);
  });

  test("a phone that pulls while both are writing misses no row", async () => {
    const project = await aProject(server);
    const seen: string[] = [];
    let cursor: string | undefined;
    async function pull() {
      const page = await project.admin.pull(cursor);
      cursor = page.cursor;
      seen.push(...(page.rows.task ?? []).map((task) => task.id));
    }

    let isWriting = true;
    const writing = Promise.all(
      upTo(60).map((turn) => pushInTurn(turn, project, [aDraft()])),
    ).finally(() => (isWriting = false));
    while (isWriting) await pull();
    await writing;
    await pull();

    expect(seen).toHaveLength(60);
  });
});

test("of two projects that create one id at once, one gets it", async () => {
  const projects = [await aProject(server), await aProject(server)];
  const draft = aDraft();
  await Promise.allSettled(projects.map(({ admin }) => admin.push(draft)));

  const retries = await Promise.all(projects.map(({ admin }) => admin.push(draft)));

  expect(retries.map(([{ outcome }]) => outcome).sort()).toEqual(["accepted", "refused"]);
});

test("three servers can start at once on an empty database", async () => {
  const database = await createTestDatabase();
  const settings = parseSettings(await testEnvironment(database.url, server.sink.smtpUrl));
  onTestFinished(() =>
    Promise.all([database.drop(), rm(settings.MEDIA_DIR, { recursive: true })]).then(),
  );

  const starts = await Promise.allSettled(
    upTo(3).map(async () => (await startServer(settings)).stop()),
  );

  expect(starts).toMatchObject([
    { status: "fulfilled" },
    { status: "fulfilled" },
    { status: "fulfilled" },
  ]);
});

/** Holds a project's lock, as a long push on another server does, until the connection is ended. */
async function holdLockOf({ id }: TestProject) {
  const holder = new pg.Client(server.environment.DATABASE_URL);
  await holder.connect();
  await holder.query("begin");
  await holder.query('select from "projectCounter" where "projectId" = $1 for update', [id]);
  return holder;
}

function someoneWaitsForLock() {
  const waiting =
    "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return waitFor("a push to wait for the lock", async () => (await server.sql(waiting))[0]);
}

test("thirty waiting pushes to one project leave connections for another", async () => {
  const [busy, quiet] = [await aProject(server), await aProject(server)];
  const holder = await holdLockOf(busy);
  const waiting = upTo(30).map(() => busy.admin.push(aDraft()));
  await someoneWaitsForLock();

  const [result] = await quiet.admin.push(aDraft()).finally(() => holder.end());
  await Promise.all(waiting);

  expect(result.outcome).toBe("accepted");
});

describe("when every connection is cut in mid-push", () => {
  async function cutDuringPush() {
    const site = await aSite(server);
    const items = site.taskItems();
    await server.idle();
    const holder = await holdLockOf(site);
    const failure = site.supervisor.push(...items).catch((error) => error.message);
    await someoneWaitsForLock();
    await holder.query(
      "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()",
    );
    await holder.end();
    return { site, items, failure: await failure };
  }

  test("the push gets a 500, which the phone retries", async () => {
    expect((await cutDuringPush()).failure).toContain("The server answered 500");
  });

  test("the retried push is mailed as usual", async () => {
    const { site, items } = await cutDuringPush();

    expect(await server.mailsFrom(() => site.supervisor.save(...items))).toHaveLength(2);
  });
});

test("the health check fails while PostgreSQL takes no connections", async () => {
  await onPostgres(`alter database ${databaseName} allow_connections false`);
  onTestFinished(() => onPostgres(`alter database ${databaseName} allow_connections true`));
  await onPostgres(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );

  expect(await server.call("/health")).toMatchObject({
    status: 503,
    body: { code: "unavailable" },
  });
});
