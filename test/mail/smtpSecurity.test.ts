import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { inviteFirstAdmin } from "@plumbmark/api/services/auth/invitations";
import { createSmtpMailer } from "@plumbmark/api/services/mail/mailer";
import { readSmtpFailure } from "@plumbmark/api/services/mail/smtpFailure";
import { generate } from "selfsigned";
import { describe, expect, onTestFinished, test } from "vitest";
import { startSmtpSink } from "../../dev/smtp-sink";
import { anEmail, waitFor } from "../support/server";
import { startServerProcess } from "../support/server/processes";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile({ environment: { RUN_JOBS: "false" } });

const { private: key, cert } = await generate([{ name: "commonName", value: "Test mail server" }], {
  algorithm: "sha256",
  extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
});
const certificateFile = join(server.environment.MEDIA_DIR, "mail-server.pem");
await writeFile(certificateFile, cert);

const login = { user: "site@example.com", password: "p@ss/word" };
const LOGIN_IN_URL = "site%40example.com:p%40ss%2Fword";

async function startSink(options: Parameters<typeof startSmtpSink>[0]) {
  const sink = await startSmtpSink(options);
  onTestFinished(sink.stop);
  return sink;
}

/** Queues a mail for a real server that trusts our certificate. Gives its row after one try. */
async function tryFromTrustingServer(SMTP_URL: string) {
  const worker = await startServerProcess({
    ...server.environment,
    SMTP_URL,
    RUN_JOBS: "true",
    NODE_EXTRA_CA_CERTS: certificateFile,
  });
  onTestFinished(async () => void (await worker.kill("SIGTERM")));
  const email = anEmail("Alice");
  await inviteFirstAdmin(server.dependencies, email);
  const tried = `select state, reason from mail where "to" = $1 and "triedAt" is not null`;
  return waitFor("a try", async () => (await server.sql(tried, [email]))[0]);
}

/** Sends from this process, which doesn't trust our certificate. Gives the failure. */
function failureOf(SMTP_URL: string) {
  const mailer = createSmtpMailer({ ...server.dependencies.settings, SMTP_URL });
  onTestFinished(mailer.close);
  const message = {
    to: { name: "", address: "tom@example.com" },
    subject: "Hello",
    text: "Hello",
    html: "",
    pictures: [],
  };
  return mailer.send("1", message, new AbortController().signal).catch(readSmtpFailure);
}

describe.each([
  { name: "implicit TLS", scheme: "smtps", implicit: true },
  { name: "STARTTLS", scheme: "smtp", implicit: false },
])("over $name", ({ scheme, implicit }) => {
  test("mail is sent with a login", async () => {
    const sink = await startSink({ login, tls: { key, cert, implicit } });

    const mail = await tryFromTrustingServer(
      `${scheme}://${LOGIN_IN_URL}@127.0.0.1:${sink.smtpPort}`,
    );

    expect(mail).toEqual({ state: "sent", reason: "" });
  });

  test("a certificate that isn't trusted is refused", async () => {
    const sink = await startSink({ login, tls: { key, cert, implicit } });

    const failure = await failureOf(`${scheme}://${LOGIN_IN_URL}@127.0.0.1:${sink.smtpPort}`);

    expect(failure).toEqual({
      reason: expect.stringMatching(/self.signed certificate/),
      isPermanent: false,
    });
  });
});

test("a password never goes to a server that offers no TLS", async () => {
  const sink = await startSink({ login });

  const failure = await failureOf(`smtp://${LOGIN_IN_URL}@127.0.0.1:${sink.smtpPort}`);

  expect(failure?.reason).toContain("STARTTLS");
  expect(sink.passwordsSeen).toEqual([]);
});

test("a refused login leaves the mail waiting", async () => {
  const sink = await startSink({ login, tls: { key, cert, implicit: true } });

  const mail = await tryFromTrustingServer(`smtps://site:wrong@127.0.0.1:${sink.smtpPort}`);

  expect(mail).toEqual({
    state: "waiting",
    reason: expect.stringContaining("535 Wrong user name or password"),
  });
});

test("a missing login is a passing failure", async () => {
  const sink = await startSink({ login });

  expect(await failureOf(sink.smtpUrl)).toEqual({
    reason: expect.stringContaining("530"),
    isPermanent: false,
  });
});
