import { onTestFinished } from "vitest";
import { createFakeBackend } from "../fake-backend";
import { manualClock } from "./device";
import { discardPhones, signedInPhone } from "./phone";
import { NOW, type Person } from "./site";

/** One person's phone on the fake backend, with one open task. Time stands still until moved. */
export async function phoneOnFake(person: Person = "supervisor", { pageSize = 1_000 } = {}) {
  onTestFinished(discardPhones);
  const clock = manualClock(NOW);
  const backend = createFakeBackend({ now: clock.now, pageSize });
  const site = backend.addSite();
  const task = backend.put("task", site.aTask());
  const phone = await signedInPhone(backend, site[person], { clock });
  backend.requests.length = 0;
  return { backend, site, task, phone, clock };
}

/** The same, in airplane mode with a retry waiting. `phone.reconnect()` ends it. */
export async function offlinePhone(person?: Person) {
  const scene = await phoneOnFake(person);
  scene.phone.controls.setAirplaneMode(true);
  await scene.phone.sync();
  return scene;
}
