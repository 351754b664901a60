import type { CoreDevice } from "../device";
import { isDiskFull, rootCause } from "../services/diskFull";
import { ApiError } from "../services/http";

export type SyncProblem = "offline" | "serverFault" | "diskFull" | "appFault";

/** Names a failure for the person, and reports it if it is our own fault. */
export function problemOf(error: unknown, { crashReporter }: CoreDevice): SyncProblem {
  if (error instanceof ApiError) return error.isAnswer ? "serverFault" : "offline";
  if (isDiskFull(error)) return "diskFull";
  crashReporter.report(rootCause(error));
  return "appFault";
}
