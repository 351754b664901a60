import { onTestFinished } from "vitest";
import { createFakeBackend } from "../fake-backend";
import { manualClock } from "./device";
import { discardPhones, signedInPhone } from "./phone";
import type { Site } from "./site";

export const NOW = "2027-03-01T09:00:00.000Z";

type Person = "admin" | "supervisor" | "inspector" | "tiler" | "painter" | "viewer";

/** One person's phone on the fake backend, with one open task. Time stands still until moved. */
export async function phoneOnFake(person: Person = "supervisor", { pageSize = 1_000 } = {}) {
  onTestFinished(discardPhones);
  const clock = manualClock(NOW);
  const backend = createFakeBackend({ now: clock.now, pageSize });
  const site: Site = backend.addSite();
  const task = backend.put("task", site.aTask());
  const phone = await signedInPhone(backend, site[person], { clock });
  backend.requests.length = 0;
  return { backend, site, task, phone, clock };
}
