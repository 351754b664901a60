import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { afterAll, describe, expect, test } from "vitest";
import { startSmtpSink } from "../../dev/smtp-sink";
import { callApi, createTestDatabase, PASSWORD, tokenIn, waitFor } from "../support/server";
import { runEntryPoint, startServerProcess } from "../support/server/processes";
import { testEnvironment } from "../support/server/testServer";

const database = await createTestDatabase();
const sink = await startSmtpSink();
const environment = await testEnvironment(database.url, sink.smtpUrl);
afterAll(() =>
  Promise.all([sink.stop(), database.drop(), rm(environment.MEDIA_DIR, { recursive: true })]),
);

describe("on an empty database", async () => {
  const invite = runEntryPoint("inviteAdmin", environment, "Alice@Example.com");
  await invite.exitCode;
  const lastLine = `${invite.output().trim().split("\n").at(-1)}`;
  const token = tokenIn(lastLine);

  const server = await startServerProcess(environment);
  afterAll(() => server.kill("SIGKILL"));
  const mail = await waitFor("the invitation", () => sink.mails[0]);
  await callApi(`${server.url}/invite/${token}`);
  await callApi(`${server.url}/invite/${token}/mistyped`);
  const { body: session } = await callApi(`${server.url}/auth/invite/accept`, {
    token,
    name: "Alice",
    password: PASSWORD,
  });
  const project = {
    id: randomUUID(),
    name: "Mill Yard",
    timeZone: "Europe/Oslo",
    companyName: "Mill Build",
  };
  const created = await callApi(`${server.url}/projects`, project, {
    authorization: `Bearer ${session.accessToken}`,
  });
  const exitCode = await server.kill("SIGTERM");

  test("invite-admin prints, last, the link that is mailed", () => {
    expect(mail).toMatchObject({
      to: "alice@example.com",
      text: expect.stringContaining(`invitation: ${lastLine}\n`),
    });
  });

  test("the invited admin can create a project", () => {
    expect(created.status).toBe(200);
  });

  test("the server stops cleanly on SIGTERM", () => {
    expect(exitCode).toBe(0);
  });

  test("the log names the routes that were called", () => {
    expect(server.output()).toContain('"route":"/invite/:token"');
  });

  test("the log holds no secret", () => {
    const secrets = [
      token,
      PASSWORD,
      session.accessToken,
      session.refreshToken,
      environment.AUTH_SECRET,
      database.url,
    ];

    expect(secrets.filter((secret) => server.output().includes(secret))).toEqual([]);
  });
});

test("a server that can't reach its database says so in one sentence", async () => {
  const server = runEntryPoint("server", {
    ...environment,
    DATABASE_URL: database.url.replace("_test_", "_none_"),
  });

  expect([await server.exitCode, server.output()]).toEqual([
    1,
    expect.stringMatching(
      /^PostgreSQL can't be reached \(.*\): start it, or correct DATABASE_URL\.\n$/,
    ),
  ]);
});
