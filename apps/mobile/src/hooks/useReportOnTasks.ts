import { router } from "expo-router";
import { z } from "zod";
import { writeMemo, type Memo } from "../db/memos";
import { useAccount } from "../providers/AccountProvider";
import { useProject } from "../providers/ProjectProvider";

/** Hundreds of ids are too many for a route's address. */
export const reportTasksMemo: Memo<string[]> = { key: "reportTasks", schema: z.array(z.string()) };

/** Goes to the screen that builds a report of these tasks. */
export function useReportOnTasks(): (taskIds: string[]) => Promise<void> {
  const { db } = useAccount().database;
  const { home } = useProject();
  return async (taskIds) => {
    await writeMemo(db, reportTasksMemo, taskIds);
    router.push(`${home}/reports/tasks`);
  };
}
