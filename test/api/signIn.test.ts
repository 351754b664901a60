import { describe, expect, test } from "vitest";
import { anAccount, anEmail, PASSWORD, type Account } from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
const alice = await anAccount(server);

const MINUTE = 60_000;
const logIn = (email = alice.email, password = PASSWORD) =>
  server.call("/auth/login", { email, password });
const refresh = (refreshToken: string) => server.call("/auth/refresh", { refreshToken });
const newSession = async () => (await logIn()).body;

async function statusWith(accessToken: string) {
  return (await server.call("/projects", undefined, { authorization: `Bearer ${accessToken}` }))
    .status;
}

describe("signing in", () => {
  test("gives the user", async () => {
    expect((await newSession()).user).toEqual({
      id: alice.userId,
      name: "Alice Archer",
      email: alice.email,
      canCreateProjects: true,
    });
  });

  test("takes the address in any case, with stray spaces", async () => {
    expect((await logIn(` ${alice.email.toUpperCase()} `)).status).toBe(200);
  });

  test.each([
    ["a wrong password", alice.email],
    ["an unknown address", anEmail("Nobody")],
  ])("with %s is refused without saying which was wrong", async (_name, email) => {
    expect(await logIn(email, "not the password")).toMatchObject({
      status: 401,
      body: { code: "wrongPassword", message: "The email address or the password is wrong." },
    });
  });

  test("with no password names the field", async () => {
    expect(await logIn(alice.email, "")).toMatchObject({
      status: 400,
      body: { message: "Password: Fill this in." },
    });
  });
});

test("a password is stored as an Argon2id hash", async () => {
  const [{ passwordHash }] = await server.sql("select * from account where id = $1", [
    alice.userId,
  ]);

  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

describe("an access token", () => {
  test.each([
    [14, 200],
    [15, 401],
  ])("that is %i minutes old gets a %i", async (minutes, status) => {
    const { accessToken } = await newSession();

    server.clock.advance(minutes * MINUTE);

    expect(await statusWith(accessToken)).toBe(status);
  });

  test("with another token's signature is refused", async () => {
    const [header, payload] = (await newSession()).accessToken.split(".");
    const [, , signature] = (await newSession()).accessToken.split(".");

    expect(await statusWith([header, payload, signature].join("."))).toBe(401);
  });
});

describe("a refresh token", () => {
  test("gives an access token that works", async () => {
    const { body } = await refresh((await newSession()).refreshToken);

    expect(await statusWith(body.accessToken)).toBe(200);
  });

  test("gives the same successor however often its answer is lost", async () => {
    const { refreshToken } = await newSession();

    const answers = await Promise.all([1, 2, 3].map(() => refresh(refreshToken)));

    expect([...new Set(answers.map(({ body }) => body.refreshToken))]).toEqual([
      expect.any(String),
    ]);
  });

  test("is refused once its successor has been used", async () => {
    const { refreshToken } = await newSession();
    await refresh((await refresh(refreshToken)).body.refreshToken);

    expect(await refresh(refreshToken)).toMatchObject({
      status: 401,
      body: { code: "unauthorized" },
    });
  });

  test("is refused after 181 unused days", async () => {
    const { refreshToken } = await newSession();

    server.clock.advance(181 * 24 * 60 * MINUTE);

    expect((await refresh(refreshToken)).status).toBe(401);
  });

  test("is not stored", async () => {
    const { refreshToken } = await newSession();

    expect(JSON.stringify(await server.sql("select * from session"))).not.toContain(refreshToken);
  });
});

describe("signing out", () => {
  test("ends both tokens", async () => {
    const { accessToken, refreshToken } = await newSession();

    await server.call("/auth/logout", { refreshToken });

    expect([await statusWith(accessToken), (await refresh(refreshToken)).status]).toEqual([
      401, 401,
    ]);
  });

  test("leaves the person's other phone signed in", async () => {
    const [phone, tablet] = [await newSession(), await newSession()];

    await server.call("/auth/logout", { refreshToken: phone.refreshToken });

    expect(await statusWith(tablet.accessToken)).toBe(200);
  });
});

describe("attempts", () => {
  // Names for two networks, as the proxy in front of the server would report them.
  const [OFFICE, HOME] = ["192.0.2.1", "192.0.2.2"];

  function logInFrom(address: string, { email }: Account, password = PASSWORD) {
    return server.call("/auth/login", { email, password }, { "x-forwarded-for": address });
  }

  async function someoneWhoMistypedTenTimes() {
    const account = await anAccount(server);
    for (let count = 0; count < 10; count++) await logInFrom(OFFICE, account, "a wrong guess");
    return account;
  }

  test("are refused after ten wrong passwords, even with the right one", async () => {
    expect(await logInFrom(OFFICE, await someoneWhoMistypedTenTimes())).toMatchObject({
      status: 429,
      body: { code: "tooManyAttempts", message: "Too many attempts. Try again in 15 minutes." },
    });
  });

  test("are allowed again 15 minutes later", async () => {
    const account = await someoneWhoMistypedTenTimes();

    server.clock.advance(15 * MINUTE);

    expect((await logInFrom(OFFICE, account)).status).toBe(200);
  });

  test("of one person don't lock out their office", async () => {
    await someoneWhoMistypedTenTimes();

    expect((await logInFrom(OFFICE, alice)).status).toBe(200);
  });

  test("from one network don't lock the account on another", async () => {
    expect((await logInFrom(HOME, await someoneWhoMistypedTenTimes())).status).toBe(200);
  });

  test("that are sent all at once are counted like any others", async () => {
    const account = await anAccount(server);

    const answers = await Promise.all(
      Array.from({ length: 15 }, () => logInFrom(OFFICE, account, "a wrong guess")),
    );

    expect(answers.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  test("with the right password are not counted", async () => {
    const answers = await Promise.all(Array.from({ length: 15 }, () => logInFrom(HOME, alice)));

    expect(answers.filter(({ status }) => status === 200)).toHaveLength(15);
  });
});
