import { expect, test } from "vitest";
import type { Phone } from "../../../../test/support/phone";
import { offlinePhone, phoneOnFake } from "../../../../test/support/phoneOnFake";
import { getRow } from "../db/rows";

const phaseOf = (phone: Phone) => phone.auth.state.get().phase;

test("a stored session opens the project without signal", async () => {
  const { backend, phone, task } = await phoneOnFake();
  backend.setMode("offline");

  const restarted = await phone.restart(backend);

  expect(await restarted.rows("task")).toEqual([task]);
});

test("a keychain that outlived an uninstall signs nobody in", async () => {
  const { backend, phone } = await phoneOnFake();
  await phone.device.files.removeFolder("");

  expect(phaseOf(await phone.restart(backend))).toBe("signedOut");
});

test("a session that an older version stored leads to sign-in", async () => {
  const { backend, phone } = await phoneOnFake();
  await phone.device.secrets.set("plumbmark.session", '{"token":"old"}');

  expect(phaseOf(await phone.restart(backend))).toBe("signedOut");
});

test("a wrong password is told in the server's words", async () => {
  const { phone, site } = await phoneOnFake();

  const signingIn = phone.auth.signIn({ email: site.admin.email, password: "guess" });

  await expect(signingIn).rejects.toThrow("Wrong email or password.");
});

test("signing out without signal holds after a restart", async () => {
  const { backend, phone } = await offlinePhone();

  await phone.auth.signOut();

  expect(phaseOf(await phone.restart(backend))).toBe("signedOut");
});

test("after signing out, nothing but the sign-out is sent", async () => {
  const { backend, phone, clock } = await phoneOnFake();

  await phone.auth.signOut();
  phone.controls.setForeground(true);
  await clock.advance(600_000);

  expect(backend.requests.map(({ route }) => route)).toEqual(["POST /auth/logout"]);
});

test("a page that comes after signing out isn't stored", async () => {
  const { backend, phone, site } = await phoneOnFake();
  const db = phone.db();
  const { id } = backend.put("task", site.aTask());
  backend.beforeNext("GET /sync/pull", () => phone.auth.signOut());

  await phone.sync();

  expect(await getRow(db, "task", id)).toBeNull();
});

test("a task that was on its way at sign-out gets its number at the next sign-in", async () => {
  const { backend, phone, site } = await offlinePhone();
  await phone.recordTask(site.taskFields);
  backend.beforeNext("POST /sync/push", () => phone.auth.signOut());
  await phone.reconnect();

  await phone.signIn(site.supervisor);

  expect(await phone.rows("task")).toMatchObject([{ number: 1 }, { number: 2 }]);
});

test("signing in over someone else's session sends none of their work", async () => {
  const { backend, phone, site, clock } = await phoneOnFake();
  backend.setMode("500", "POST /sync/push");
  await phone.recordTask(site.taskFields);
  await phone.signIn(site.inspector);
  backend.setMode("normal");

  await clock.advance(60_000);

  expect(backend.rows("task")).toHaveLength(1);
});
