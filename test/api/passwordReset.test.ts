import { beforeEach, expect, test } from "vitest";
import { anAccount, anEmail, tokenIn, type Account } from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
let alice: Account;
beforeEach(async () => {
  alice = await anAccount(server);
});

const NEW_PASSWORD = "a brand new password";
const forgot = (email = alice.email) => server.call("/auth/password/forgot", { email });
const reset = (token: string, password = NEW_PASSWORD) =>
  server.call("/auth/password/reset", { token, password });
const logIn = (password: string) => server.call("/auth/login", { email: alice.email, password });

async function mailedToken() {
  const [mail] = await server.mailsFrom(forgot);
  return tokenIn(mail.text);
}

test("the mail has a link to the server's reset page", async () => {
  expect(await server.mailsFrom(forgot)).toMatchObject([
    {
      to: alice.email,
      subject: "Reset your Plumbmark password",
      text: expect.stringContaining(`${server.url}/reset/`),
    },
  ]);
});

test("the answer is the same for an address with no account", async () => {
  const answers = [await forgot(), await forgot(anEmail("Nobody"))];

  expect(answers.map(({ body }) => body)).toEqual([{ done: true }, { done: true }]);
});

test("an address with no account gets no mail", async () => {
  expect(await server.mailsFrom(() => forgot(anEmail("Nobody")))).toEqual([]);
});

test("a reset signs the person in", async () => {
  expect((await reset(await mailedToken())).body.user.id).toBe(alice.userId);
});

test("after a reset only the new password works", async () => {
  await reset(await mailedToken());

  expect([(await logIn(NEW_PASSWORD)).status, (await logIn(alice.password)).status]).toEqual([
    200, 401,
  ]);
});

test("a password works however the keyboard composes its letters", async () => {
  await reset(await mailedToken(), "bl\u00e5b\u00e6r p\u00e5 taket");

  expect((await logIn("bla\u030ab\u00e6r pa\u030a taket")).status).toBe(200);
});

test("a reset ends the other sessions", async () => {
  const { refreshToken } = (await logIn(alice.password)).body;

  await reset(await mailedToken());

  expect((await server.call("/auth/refresh", { refreshToken })).status).toBe(401);
});

test("a link works once, even when it is sent twice at once", async () => {
  const token = await mailedToken();

  const answers = await Promise.all([reset(token), reset(token)]);

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test("using one link ends the others", async () => {
  const [first, second] = [await mailedToken(), await mailedToken()];

  await reset(second);

  expect((await reset(first)).status).toBe(410);
});

test("a link that is an hour old says how to get a new one", async () => {
  const token = await mailedToken();

  server.clock.advance(60 * 60_000);

  expect((await reset(token)).body).toEqual({
    code: "linkExpired",
    message: expect.stringContaining("Choose “Forgot password”"),
  });
});

test("a password that is too short doesn't use the link up", async () => {
  const token = await mailedToken();

  expect([(await reset(token, "short")).status, (await reset(token)).status]).toEqual([400, 200]);
});

test("once its mail has gone, the token is stored only as a hash", async () => {
  const token = await mailedToken();

  const stored = await Promise.all(
    ["mail", '"passwordReset"', "pgboss.job"].map((table) => server.sql(`select * from ${table}`)),
  );

  expect(JSON.stringify(stored)).not.toContain(token);
});

test("the sixth request for one address within an hour is refused", async () => {
  for (let count = 0; count < 5; count++) await forgot();

  expect((await forgot()).status).toBe(429);
});
