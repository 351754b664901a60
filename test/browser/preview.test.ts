import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Browser, Page } from "@playwright/test";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../../dev/demo/logins";
import { launchChromium } from "../support/chromium";
import { createTestDatabase, type TestDatabase } from "../support/server/database";

// Metro's first bundle takes minutes on a small machine.
const START_TIMEOUT_MS = 900_000;
const STEP_TIMEOUT_MS = 120_000;

let dev: ChildProcess;
let browser: Browser;
let database: TestDatabase;
let env: Record<string, string>;

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  server.close();
  return String(port);
}

beforeAll(async () => {
  database = await createTestDatabase();
  env = {
    DATABASE_URL: database.url,
    HOST: "127.0.0.1",
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "plumbmark-dev-")),
    NODE_ENV: "development",
  };
  for (const name of ["PORT", "INBOX_PORT", "METRO_PORT", "PREVIEW_PORT", "WMTS_PORT"])
    env[name] = await freePort();

  dev = spawn(process.execPath, ["--import", "tsx", "dev/start.ts"], {
    env: { ...process.env, ...env },
    stdio: ["ignore", "ignore", "inherit"],
  });
  browser = await launchChromium();
  await vi.waitFor(() => fetch(`http://localhost:${env.PREVIEW_PORT}`), {
    timeout: START_TIMEOUT_MS / 3,
    interval: 500,
  });
}, START_TIMEOUT_MS);

afterAll(async () => {
  await browser.close();
  if (dev.kill()) await once(dev, "exit");
  await database.drop();
  await rm(env.MEDIA_DIR, { recursive: true });
});

async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).click();
}

async function signedInSupervisor() {
  const page = await browser.newPage({ viewport: { width: 390, height: 800 } });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto(`http://localhost:${env.PREVIEW_PORT}/?bare=1`, { timeout: START_TIMEOUT_MS });
  await page.getByLabel("Email", { exact: true }).fill(DEMO_LOGINS.supervisor.email);
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await tap(page, "Sign in");
  return page;
}

test(
  "a task pinned offline in the preview of `npm run dev` is mailed after reconnecting",
  { timeout: START_TIMEOUT_MS },
  async () => {
    const page = await signedInSupervisor();
    await tap(page, /Harbour House/, /^Floor 2.*Ready offline/);
    await page.evaluate("previewControls.set({ airplaneMode: true })");
    await page.reload();

    await page.getByLabel("New tasks go to").waitFor();
    await page.getByTestId("viewport").click({ position: { x: 30, y: 350 }, delay: 2_000 });
    await page.getByLabel("Title", { exact: true }).fill("Loose handrail");
    await tap(page, "Save", "Task #pending, Open");
    await page.evaluate("previewControls.set({ airplaneMode: false })");

    const inbox = async () => (await fetch(`http://127.0.0.1:${env.INBOX_PORT}`)).text();
    await expect
      .poll(inbox, { timeout: STEP_TIMEOUT_MS, interval: 500 })
      .toMatch(/#\d+ Open: Loose handrail/);
  },
);
