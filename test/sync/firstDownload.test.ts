import { expect, test } from "vitest";
import { countWanted } from "../../apps/mobile/src/db/downloads";
import { getPull } from "../../apps/mobile/src/db/pulls";
import { storeTokens } from "../../apps/mobile/src/services/session";
import { manualClock, type CoreControls } from "../support/device";
import { photographing } from "../support/items";
import { aDevice, startApp } from "../support/phone";
import { NOW } from "../support/site";
import { tinyJpeg } from "../support/tinyJpeg";
import { useRealSite } from "./realSite";

const realSite = useRealSite({ PULL_PAGE_SIZE: "7" });

type Mishap = keyof Pick<CoreControls, "setAirplaneMode" | "setDatabaseFull" | "setDiskFull">;

const STOPS_PAGES: [string, Mishap][] = [
  ["lost signal", "setAirplaneMode"],
  ["a full disk", "setDatabaseFull"],
];

/** A new phone's download of a task with a photo, where a mishap strikes after the first page. */
async function interruptedBy(mishap: Mishap) {
  const { backend, supervisor, site, task } = await realSite();
  await supervisor.upload("photo", (await supervisor.save(photographing(task))).id, tinyJpeg());
  const device = aDevice(backend, { clock: manualClock(NOW) });
  await storeTokens(device, await backend.sessionOf(site.viewer));
  const beforeNextPage = (happen: () => unknown) => backend.beforeNext("GET /sync/pull", happen);
  const strike = () => device.controls[mishap](true, { silently: true });
  // The first page has been stored by the time that the third is asked for.
  beforeNextPage(() => beforeNextPage(() => beforeNextPage(strike)));
  const phone = await startApp(device, site.project.id);
  await phone.settled();

  async function recover() {
    device.controls[mishap](false);
    await phone.sync();
  }
  const completedAt = async () => (await getPull(phone.db(), site.project.id))?.completedAt;
  return { backend, phone, recover, completedAt };
}

test.each(STOPS_PAGES)(
  "a download stopped by %s doesn't claim to be whole",
  async (_name, mishap) => {
    const { completedAt } = await interruptedBy(mishap);

    expect(await completedAt()).toBeNull();
  },
);

test.each(STOPS_PAGES)(
  "a download stopped by %s goes on from where it was",
  async (_name, mishap) => {
    const { backend, recover, completedAt } = await interruptedBy(mishap);

    await recover();

    const pages = backend.requestsTo("GET /sync/pull");
    const firstPages = pages.filter(({ answer }) => answer?.body.includes("Harbour Yard"));
    expect([firstPages.length, await completedAt()]).toEqual([1, NOW]);
  },
);

test("a file that didn't fit on the disk still counts as missing", async () => {
  const { phone } = await interruptedBy("setDiskFull");

  expect(await countWanted(phone.db())).toBe(1);
});

test("a file that didn't fit on the disk comes once there is room", async () => {
  const { phone, recover } = await interruptedBy("setDiskFull");

  await recover();

  expect(await countWanted(phone.db())).toBe(0);
});
