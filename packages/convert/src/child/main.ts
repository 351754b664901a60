import { Worker } from "node:worker_threads";
import { convert } from "../convert";
import type { Order } from "./convertInChild";

process.once("message", async ({ job, ...workerData }: Order) => {
  new Worker(new URL("./watchdog.js", import.meta.url), { workerData, execArgv: [] });
  const conversion = await convert(job);
  process.send?.(conversion, () => process.exit(0));
});
