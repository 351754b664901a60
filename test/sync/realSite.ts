import { afterAll, afterEach, beforeAll } from "vitest";
import { storeTokens } from "../../apps/mobile/src/services/session";
import { manualClock } from "../support/device";
import { aDevice, discardPhones, startApp } from "../support/phone";
import { startTestServer, type TestServer } from "../support/server";
import { NOW, type Person } from "../support/site";
import { peopleOn } from "../support/siteOn";
import { siteOnServer } from "../support/siteOnServer";

/** Runs the real server for a test file. What it gives sets up a new project for one test. */
export function useRealSite(environment: Record<string, string> = {}) {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ environment: { RUN_JOBS: "false", ...environment } });
  });
  afterEach(discardPhones);
  afterAll(() => server.stop());

  return async () => {
    const { backend, site } = await siteOnServer(server);

    /** It has synced as far as the line lets it. Its timers wait until the test moves `clock`. */
    async function phoneOf(person: Person, clock = manualClock(NOW)) {
      const device = aDevice(backend, { clock });
      await storeTokens(device, await backend.sessionOf(site[person]));
      const phone = await startApp(device, site.project.id);
      await phone.settled();
      return phone;
    }
    return { ...(await peopleOn(backend, site)), server, backend, phoneOf };
  };
}
