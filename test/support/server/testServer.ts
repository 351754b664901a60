import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Dependencies } from "@plumbmark/api/dependencies";
import { parseSettings } from "@plumbmark/api/settings";
import { startServer } from "@plumbmark/api/startServer";
import { startSmtpSink, type ReceivedMail, type SmtpSink } from "../../../dev/smtp-sink";
import { callApi, type Answer } from "./callApi";
import { createTestDatabase } from "./database";
import { waitFor } from "./waitFor";

export interface TestClock {
  now(): Date;
  /** The clock runs on from there. */
  set(instant: string | Date): void;
  /** The clock stands there until it is set or advanced. */
  freeze(instant: string | Date): void;
  advance(ms: number): void;
}

export interface TestServer {
  url: string;
  sink: SmtpSink;
  clock: TestClock;
  dependencies: Dependencies;
  /** The settings as text, for a second server on the same database and media folder. */
  environment: Record<string, string>;
  /** A call with no access token. */
  call(path: string, body?: object, headers?: Record<string, string>): Promise<Answer>;
  sql(statement: string, values?: unknown[]): Promise<Answer["body"][]>;
  /** The first mail to an address, or the first whose subject holds a text, once it has come. */
  waitForMail(to: string, subject?: string): Promise<ReceivedMail>;
  /** Waits until no mail or conversion is due or at work. A job that is put off doesn't count. */
  idle(): Promise<void>;
  /** The mails that an action sends at once. */
  mailsFrom(action: () => Promise<unknown>): Promise<ReceivedMail[]>;
  /** Makes the jobs that were put off due now, and waits for them. */
  skipDelays(): Promise<void>;
  stop(): Promise<void>;
}

interface Options {
  environment?: Record<string, string>;
  handedIn?: Partial<Dependencies>;
  sink?: Parameters<typeof startSmtpSink>[0];
}

/**
 * The real server and its workers on loopback, with a throwaway database, media folder
 * and sink.
 */
export async function startTestServer(options: Options = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const sink = await startSmtpSink(options.sink);
  const clock = testClock();
  const environment = {
    ...(await testEnvironment(database.url, sink.smtpUrl)),
    ...options.environment,
  };
  const settings = parseSettings(environment);
  const { url, dependencies, stop } = await startServer(settings, {
    clock: clock.now,
    ...options.handedIn,
  });
  // Only now is the port known, and links in mail are to lead back here.
  settings.PUBLIC_URL = options.environment?.PUBLIC_URL ?? url;

  const sql: TestServer["sql"] = async (statement, values) =>
    (await dependencies.db.$client.query(statement, values)).rows;

  async function idle() {
    const due = "select 1 from pgboss.job where name <> 'sweep' and start_after <= now() limit 1";
    await waitFor("the queues to empty", async () => (await sql(due)).length === 0);
  }

  return {
    url,
    sink,
    clock,
    dependencies,
    environment,
    sql,
    idle,
    call: (path, body, headers) => callApi(url + path, body, headers),
    waitForMail: (to, subject = "") =>
      waitFor(`a mail to ${to} about "${subject}"`, () =>
        sink.mails.find((mail) => mail.to === to && mail.subject.includes(subject)),
      ),
    async mailsFrom(action) {
      await idle();
      const earlier = sink.mails.length;
      await action();
      await idle();
      return sink.mails.slice(earlier);
    },
    async skipDelays() {
      await idle();
      await sql("update pgboss.job set start_after = now() where name <> 'sweep'");
      await idle();
    },
    async stop() {
      await sink.stop();
      await stop();
      await database.drop();
      await rm(environment.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

/** Settings for a server under test. The caller removes MEDIA_DIR. */
export async function testEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "5",
    AUTH_SECRET: randomBytes(32).toString("hex"),
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Plumbmark <plumbmark@example.com>",
    PUBLIC_URL: "http://127.0.0.1",
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "plumbmark-media-")),
    PORT: "0",
    LOG_LEVEL: "error",
  };
}

function testClock(): TestClock {
  let ticks = Date.now;
  let offset = 0;
  function start(source: () => number, instant: string | Date) {
    ticks = source;
    offset = new Date(instant).getTime() - ticks();
  }
  return {
    now: () => new Date(ticks() + offset),
    set: (instant) => start(Date.now, instant),
    freeze: (instant) => start(() => 0, instant),
    advance(ms) {
      offset += ms;
    },
  };
}
