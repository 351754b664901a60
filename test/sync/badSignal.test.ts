import { expect, test } from "vitest";
import { manualClock } from "../support/device";
import { waitFor } from "../support/server";
import { NOW } from "../support/site";
import { tinyJpeg } from "../support/tinyJpeg";
import { useRealSite } from "./realSite";

const realSite = useRealSite();

const MINUTE_MS = 60_000;

async function withPhotosTakenOffline(count: number) {
  const scene = await realSite();
  const clock = manualClock(NOW);
  const phone = await scene.phoneOf("supervisor", clock);
  phone.controls.setAirplaneMode(true);
  const taken = new Map<string, Buffer>();
  for (let mark = 0; mark < count; mark += 1) {
    taken.set((await phone.addPhoto(scene.task, tinyJpeg(mark))).id, tinyJpeg(mark));
  }
  return { ...scene, phone, clock, taken };
}

/** The rows of three photos have arrived, and the first upload has begun to hang. */
async function withUploadHanging() {
  const scene = await withPhotosTakenOffline(3);
  scene.backend.setMode("hang", "POST /media");
  scene.phone.controls.setAirplaneMode(false);
  await waitFor("the first upload", () => scene.backend.requestsTo("POST /media").length > 0);
  return scene;
}

test(
  "1,800 photos arrive byte for byte over a link that keeps breaking",
  { timeout: 5 * MINUTE_MS },
  async () => {
    const { backend, phone, taken } = await withPhotosTakenOffline(1_800);
    let uploads = 0;
    backend.setMode(() => {
      uploads += 1;
      if (uploads % 50 === 0) return "lostAnswer";
      return uploads % 25 === 0 ? "offline" : "normal";
    }, "POST /media");

    await phone.reconnect();

    const arrived = new Map<string, string>();
    for (const { id, remoteUrl } of await backend.rows("photo")) {
      arrived.set(id, (await backend.readFile(remoteUrl)).toString("hex"));
    }
    const intact = [...taken].filter(([id, bytes]) => arrived.get(id) === bytes.toString("hex"));
    expect(intact.length).toBe(1_800);
  },
);

test("a status change doesn't wait behind photos", async () => {
  const { backend, phone, task } = await withUploadHanging();

  await phone.moveTask(task, "fixed");

  await expect
    .poll(() => backend.rows("task"), { timeout: 30_000 })
    .toMatchObject([{ status: "fixed" }]);
  expect(await phone.unsentFiles()).toHaveLength(3);
});

test("after 30 minutes of Wi-Fi on which every request hangs, all syncs unaided", async () => {
  const { backend, phone, site, clock } = await withUploadHanging();
  backend.setMode("hang");
  await phone.recordTask(site.taskFields);
  await waitFor("the push", () => backend.requests.at(-1)?.route === "POST /sync/push");
  await clock.advance(30 * MINUTE_MS);

  backend.setMode("normal");
  await clock.advance(clock.waits()[0]);
  await phone.settled();

  expect([await phone.outbox(), await phone.unsentFiles()]).toEqual([[], []]);
  expect(await backend.rows("task")).toHaveLength(2);
});
