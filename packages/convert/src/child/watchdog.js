// A thread of the child process, since a converter can keep the main thread busy for minutes.
// It is plain JavaScript because tsx doesn't load TypeScript in threads on Node 20.
import process from "node:process";
import { setInterval } from "node:timers";
import { workerData } from "node:worker_threads";

const CHECK_EVERY_MS = 50;

setInterval(() => {
  const isOrphan = process.ppid !== workerData.parentId;
  // Resident memory counts WebAssembly and native libraries, which V8's heap limit doesn't.
  const isTooLarge = process.memoryUsage.rss() > workerData.memoryBytes;
  if (isOrphan || isTooLarge) process.kill(-process.pid, "SIGKILL");
}, CHECK_EVERY_MS);
