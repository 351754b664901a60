import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";
import { t } from "@plumbmark/shared/texts";
import type { Conversion, ConversionJob } from "../conversion";

const CONVERSION_TIME_LIMIT_MS = 15 * 60_000;
const CONVERSION_MEMORY_LIMIT_BYTES = 4 * 1024 ** 3;

interface ChildOptions {
  timeMs?: number;
  memoryBytes?: number;
  /** Stops the conversion, which then rejects: that is no fault of the file. */
  signal?: AbortSignal;
}

export interface Order {
  job: ConversionJob;
  memoryBytes: number;
  parentId: number;
}

/** Converts in a process of its own, so that no file can crash, block or bloat the server. */
export async function convertInChild(
  job: ConversionJob,
  {
    timeMs = CONVERSION_TIME_LIMIT_MS,
    memoryBytes = CONVERSION_MEMORY_LIMIT_BYTES,
    signal,
  }: ChildOptions = {},
): Promise<Conversion> {
  signal?.throwIfAborted();
  const child = startChild({ job, memoryBytes, parentId: process.pid });
  let conversion: Conversion | undefined;
  child.once("message", (answer: Conversion) => (conversion = answer));

  const timeout = AbortSignal.timeout(timeMs);
  const stop = (): void => stopGroup(child);
  for (const reason of [timeout, signal]) reason?.addEventListener("abort", stop);
  try {
    await once(child, "close");
  } finally {
    for (const reason of [timeout, signal]) reason?.removeEventListener("abort", stop);
  }

  if (conversion) return conversion;
  signal?.throwIfAborted();
  if (timeout.aborted) return { outcome: "failed", message: t("conversion.tookTooLong") };
  // Both the watchdog and the kernel answer a lack of memory with this signal.
  if (child.signalCode === "SIGKILL") {
    return { outcome: "failed", message: t("conversion.outOfMemory") };
  }
  return { outcome: "failed", message: t("conversion.crashed") };
}

function startChild(order: Order): ChildProcess {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve("tsx"));
  const heapMegabytes = Math.ceil(order.memoryBytes / 1024 ** 2);
  // The child reads strangers' files, so it gets none of the server's secrets.
  const { PATH, HOME, TMPDIR, LANG } = process.env;
  const child = fork(new URL("./main.ts", import.meta.url), {
    execArgv: ["--import", tsx.href, `--max-old-space-size=${heapMegabytes}`],
    env: { PATH, HOME, TMPDIR, LANG },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
    // It leads a process group, so that a Revit converter that it starts is stopped with it.
    detached: true,
  });
  // Sending fails if the child is stopped this early. Its end then tells why, as at any other time.
  return child.once("spawn", () => child.send(order, (error) => error && stopGroup(child)));
}

function stopGroup(child: ChildProcess): void {
  const isRunning = child.exitCode === null && child.signalCode === null;
  if (isRunning && child.pid !== undefined) process.kill(-child.pid, "SIGKILL");
}
