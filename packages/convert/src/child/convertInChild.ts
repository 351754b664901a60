import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";
import { t } from "@plumbmark/shared/texts";
import type { Conversion, ConversionJob } from "../conversion";

export const CONVERSION_TIME_LIMIT_MS = 15 * 60_000;
const CONVERSION_MEMORY_LIMIT_BYTES = 4 * 1024 ** 3;

export interface Limits {
  timeMs: number;
  memoryBytes: number;
}

export interface Order {
  job: ConversionJob;
  memoryBytes: number;
  parentId: number;
}

/** Converts in a process of its own, so that no file can crash, block or bloat the server. */
export async function convertInChild(
  job: ConversionJob,
  limits: Limits = { timeMs: CONVERSION_TIME_LIMIT_MS, memoryBytes: CONVERSION_MEMORY_LIMIT_BYTES },
): Promise<Conversion> {
  const child = startChild(limits);
  const order: Order = { job, memoryBytes: limits.memoryBytes, parentId: process.pid };
  let conversion: Conversion | undefined;
  let timedOut = false;
  child.once("message", (answer: Conversion) => (conversion = answer));
  child.once("spawn", () => child.send(order));
  const timer = setTimeout(() => {
    timedOut = true;
    stopGroup(child);
  }, limits.timeMs);
  await once(child, "close").finally(() => clearTimeout(timer));

  if (conversion) return conversion;
  if (timedOut) return { outcome: "failed", message: t("conversion.tookTooLong") };
  // Both the watchdog and the kernel answer a lack of memory with this signal.
  if (child.signalCode === "SIGKILL") {
    return { outcome: "failed", message: t("conversion.outOfMemory") };
  }
  return { outcome: "failed", message: t("conversion.crashed") };
}

function startChild(limits: Limits): ChildProcess {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve("tsx"));
  const heapMegabytes = Math.ceil(limits.memoryBytes / 1024 ** 2);
  // The child reads strangers' files, so it gets none of the server's secrets.
  const { PATH, HOME, TMPDIR, LANG } = process.env;
  return fork(new URL("./main.ts", import.meta.url), {
    execArgv: ["--import", tsx.href, `--max-old-space-size=${heapMegabytes}`],
    env: { PATH, HOME, TMPDIR, LANG },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
    // It leads a process group, so that a Revit converter that it starts is stopped with it.
    detached: true,
  });
}

function stopGroup(child: ChildProcess): void {
  const isRunning = child.exitCode === null && child.signalCode === null;
  if (isRunning && child.pid !== undefined) process.kill(-child.pid, "SIGKILL");
}
