import { countUnsentWork, type UnsentWork } from "../db/outbox";
import { useLocalQuery } from "./useLocalQuery";

/** Across all of this person's projects. */
export function useUnsentWork(): UnsentWork | undefined {
  return useLocalQuery(["unsentWork"], (db) => countUnsentWork(db), { topic: "files" });
}
