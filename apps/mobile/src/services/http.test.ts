import { afterEach, expect, test } from "vitest";
import { z } from "zod";
import { createFakeBackend } from "../../../../test/fake-backend";
import { manualClock } from "../../../../test/support/device";
import { aDevice, discardPhones } from "../../../../test/support/phone";
import type { Fetch } from "../device";
import { readAnswer, sendJson, withDeadline } from "./http";

afterEach(discardPhones);

const OUR_ERROR = '{"code":"invalid","message":"No."}';

function deviceWithClock() {
  const clock = manualClock();
  const backend = createFakeBackend();
  backend.setMode("hang");
  return { clock, device: aDevice(backend, { clock }) };
}

test.each([
  [404, OUR_ERROR, "refused"],
  [408, OUR_ERROR, "serverFault"],
  [429, OUR_ERROR, "serverFault"],
  [502, "<h1>Bad Gateway</h1>", "serverFault"],
  [511, "<h1>Sign in to this network</h1>", "offline"],
  [404, "<h1>Not Found</h1>", "offline"],
  [302, "", "offline"],
  [200, '{"portal":true}', "offline"],
])("status %i with %s counts as %s", (status, body, kind) => {
  const reading = () => readAnswer(z.object({ done: z.boolean() }), { status, body });

  expect(reading).toThrow(expect.objectContaining({ kind }));
});

test("a megabyte gets 100 s more than a short request", () => {
  const { clock, device } = deviceWithClock();

  void sendJson(device, "/sync/push", ["x".repeat(999_996)]);

  expect(clock.waits()).toEqual([145_000]);
});

test("a transfer gets its whole deadline again whenever bytes move", async () => {
  const { clock, device } = deviceWithClock();
  let waits: number[] = [];

  await withDeadline(device, async (_signal, extendDeadline) => {
    await clock.advance(40_000);
    extendDeadline();
    waits = clock.waits();
    return { status: 200, body: "" };
  });

  expect(waits).toEqual([45_000]);
});

test("an answer gets its whole deadline again whenever a part of it arrives", async () => {
  const { clock, device } = deviceWithClock();
  let waits: number[] = [];
  const fetch: Fetch = async (_url, { onProgress }) => {
    await clock.advance(40_000);
    onProgress?.();
    waits = clock.waits();
    return { status: 200, text: async () => "" };
  };

  await sendJson({ ...device, fetch }, "/sync/pull");

  expect(waits).toEqual([45_000]);
});
