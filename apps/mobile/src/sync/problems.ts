import type { CoreDevice } from "../device";
import { ApiError } from "../services/http";
import { isDiskFull } from "../services/diskFull";

export type SyncProblem = "offline" | "serverFault" | "diskFull" | "appFault";

/** Names a failure for the person, and reports it if it is our own fault. */
export function problemOf(error: unknown, { crashReporter }: CoreDevice): SyncProblem {
  if (error instanceof ApiError) return error.isAnswer ? "serverFault" : "offline";
  if (isDiskFull(error)) return "diskFull";
  crashReporter.report(error);
  return "appFault";
}
