import type { Member } from "@plumbmark/shared";
import { storeTokens } from "../../apps/mobile/src/services/session";
import { MAX_UPLOAD_ATTEMPTS } from "../../apps/mobile/src/sync/uploader";
import { createLine, type Mode } from "../fake-backend";
import { manualClock } from "../support/device";
import { aDevice, startApp } from "../support/phone";
import type { RealBackend } from "../support/siteOnServer";

export type Handset = Awaited<ReturnType<typeof aHandset>>;

/** One person's phone, with its own clock and its own unreliable line to a server. */
export async function aHandset(backend: RealBackend, url: string, member: Member) {
  const conditions = {
    hasSignal: true,
    /** What the next requests will meet, one each. */
    faults: [] as Mode[],
    clockError: 0,
    duringNextPull: [] as (() => Promise<void>)[],
  };
  let failedUploads = 0;

  const line = { ...createLine(), url };
  line.setMode(async ({ route }): Promise<Mode> => {
    if (!conditions.hasSignal) return "offline";
    if (route === "GET /sync/pull") await conditions.duringNextPull.pop()?.();
    const mode = conditions.faults.shift() ?? "normal";
    if (route !== "POST /media" || mode === "normal") return mode;
    // A fifth failure waits for its owner's retry, and here nobody acts once the line has healed.
    failedUploads += 1;
    return failedUploads < MAX_UPLOAD_ATTEMPTS ? mode : "normal";
  });

  const clock = {
    ...manualClock(),
    now: () => new Date(backend.now().getTime() + conditions.clockError),
  };
  const device = aDevice(line, { clock });
  await storeTokens(device, await backend.sessionOf(member));
  let phone = await startApp(device, member.projectId);

  /** Waits until the phone is at rest. Two 401s in a row sign its owner out, who signs in again. */
  async function settle(): Promise<void> {
    await phone.settled();
    if (phone.auth.state.get().phase === "signedIn") return;
    await storeTokens(phone.device, await backend.sessionOf(member));
    await phone.auth.restore();
    return settle();
  }

  return {
    member,
    conditions,
    requests: line.requests,
    phone: () => phone,
    settle,
    async restart() {
      phone = await phone.restart(line, { clock });
    },
    /** Lets time pass until the phone's own retry or poll. */
    waitForTimer: () => clock.advance(clock.waits()[0] ?? 0),
  };
}
