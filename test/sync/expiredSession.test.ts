import { expect, test } from "vitest";
import { useRealSite } from "./realSite";

const realSite = useRealSite();

/** The supervisor recorded 20 tasks offline, and the phone then lay unused for a year. */
async function withExpiredSession() {
  const scene = await realSite();
  const phone = await scene.phoneOf("supervisor");
  phone.controls.setAirplaneMode(true);
  for (let count = 0; count < 20; count += 1) await phone.recordTask(scene.site.taskFields);
  scene.server.clock.freeze("2028-03-01T09:00:00Z");
  await phone.reconnect();
  return { ...scene, phone };
}

test("a session that has run out leads to sign-in", async () => {
  const { phone } = await withExpiredSession();

  expect(phone.auth.state.get()).toEqual({ phase: "signedOut", hasExpired: true });
});

test("the 20 tasks that were unsent sync after sign-in", async () => {
  const { backend, phone, site } = await withExpiredSession();

  await phone.signIn(site.supervisor);

  expect((await backend.rows("task")).filter(({ status }) => status === "open")).toHaveLength(21);
});

test("someone else who signs in on that phone doesn't see them", async () => {
  const { phone, site, task } = await withExpiredSession();

  await phone.signIn(site.inspector);

  expect([await phone.rows("task"), await phone.outbox()]).toEqual([[task], []]);
});

test("someone else who signs in on that phone doesn't send them", async () => {
  const { backend, phone, site, task } = await withExpiredSession();

  await phone.signIn(site.inspector);

  expect(await backend.rows("task")).toEqual([task]);
});
