import { expect, test, vi } from "vitest";
import { manualClock } from "../../../../test/support/device";
import { nodeLocation } from "../../../../test/support/device/location";
import { waitForAccurateFix } from "./locate";

const ROUGH = { lat: 60, lng: 10, accuracy: 80 };
const SHARP = { lat: 60, lng: 10, accuracy: 8 };

async function locating() {
  const clock = manualClock();
  const { location, controls } = nodeLocation();
  controls.setFix(ROUGH);
  const result = waitForAccurateFix({ location, clock });
  await vi.waitUntil(controls.isWatchingLocation);
  return { clock, controls, result };
}

test("a rough first fix is passed over for an accurate one", async () => {
  const { controls, result } = await locating();

  controls.setFix(SHARP);

  expect(await result).toEqual(SHARP);
});

test("after 15 seconds the best fix so far is the answer", async () => {
  const { clock, controls, result } = await locating();
  controls.setFix({ ...ROUGH, accuracy: 500 });

  await clock.advance(15_000);

  expect(await result).toEqual(ROUGH);
});

test("the GPS is let go once there is an answer", async () => {
  const { controls } = await locating();

  controls.setFix(SHARP);

  await expect.poll(controls.isWatchingLocation).toBe(false);
});

test("with location switched off there is no fix", async () => {
  const { location, controls } = nodeLocation();
  controls.switchLocation(false);

  expect(await waitForAccurateFix({ location, clock: manualClock() })).toBeNull();
});
