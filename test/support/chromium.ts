import { chromium, type Browser } from "@playwright/test";
import { SetupFault } from "@plumbmark/api/settings";
import which from "which";

const USUAL_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The caller closes the browser, most often in afterAll. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  for (const candidate of candidates) {
    const path = which.sync(candidate, { nothrow: true });
    if (path) return path;
  }
  throw new SetupFault(
    "Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its program.",
  );
}
