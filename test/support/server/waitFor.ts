import { setTimeout as pause } from "node:timers/promises";

const CHECK_EVERY_MS = 20;

/** Waits until `check` gives something, and gives that. */
export async function waitFor<Value>(
  what: string,
  check: () => Value | false | undefined | Promise<Value | false | undefined>,
  timeoutMs = 45_000,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await check();
    if (value !== false && value !== undefined) return value;
    await pause(CHECK_EVERY_MS);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
