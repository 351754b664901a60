import { onTestFinished } from "vitest";
import { createFakeBackend } from "../fake-backend";
import { manualClock } from "./device";
import { discardPhones } from "./phone";
import { NOW, type Site } from "./site";
import { wireClient, type Backend } from "./wireClient";

/** A client for each person on a site, and one task that the supervisor opened for the tilers. */
export async function peopleOn(backend: Backend, site: Site) {
  onTestFinished(discardPhones);
  const supervisor = wireClient(backend, site.supervisor);
  return {
    site,
    task: await supervisor.recordTask(site.taskFields),
    supervisor,
    admin: wireClient(backend, site.admin),
    inspector: wireClient(backend, site.inspector),
    tiler: wireClient(backend, site.tiler),
    painter: wireClient(backend, site.painter),
    viewer: wireClient(backend, site.viewer),
  };
}

/** The shared rules over rows in memory. Time stands still until moved. */
export async function siteOnFake({ pageSize = 1_000 } = {}) {
  const clock = manualClock(NOW);
  const backend = createFakeBackend({ now: clock.now, pageSize });
  return { clock, backend, ...(await peopleOn(backend, backend.addSite())) };
}
