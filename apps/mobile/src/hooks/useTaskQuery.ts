import { router } from "expo-router";
import type { Db } from "../db/database";
import { writeMemo } from "../db/memos";
import { countTasks, type TaskCounts } from "../db/taskCounts";
import { NO_FILTER, taskFilterMemo, type TaskFilter, type TaskScope } from "../db/taskFilter";
import { useAccount } from "../providers/AccountProvider";
import { useProject } from "../providers/ProjectProvider";
import { useAction } from "./useAction";
import { useLocalQuery } from "./useLocalQuery";

/** A query over the tasks that this person sees today. */
export function useTaskQuery<Data>(
  key: unknown[],
  read: (db: Db, scope: TaskScope) => Promise<Data>,
): Data | undefined {
  const scope = useProject();
  return useLocalQuery([...key, scope.revision], (db) => read(db, scope), { keepsPrevious: true });
}

export function useTaskCounts(filter: TaskFilter = NO_FILTER): TaskCounts | undefined {
  return useTaskQuery(["taskCounts", filter], (db, scope) => countTasks(db, scope, filter));
}

/** Goes to the Tasks tab, with just this filter. */
export function useShowTasks(): (filter: Partial<TaskFilter>) => void {
  const { database } = useAccount();
  const { project, home } = useProject();
  return useAction(async (filter: Partial<TaskFilter>) => {
    await database.write("memos", (tx) =>
      writeMemo(tx, taskFilterMemo(project.id, "list"), { ...NO_FILTER, ...filter }),
    );
    router.dismissTo(`${home}/tasks`);
  }).run;
}
