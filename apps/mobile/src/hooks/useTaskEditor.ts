import type { Task } from "@plumbmark/shared";
import { router } from "expo-router";
import { readMemo, writeMemo } from "../db/memos";
import { useAccount } from "../providers/AccountProvider";
import type { Account } from "../services/account";
import { useProject } from "../providers/ProjectProvider";
import type { LocalPhoto } from "../services/photos/localPhoto";
import { changeTray } from "../services/photos/tray";
import {
  newTaskValues,
  taskFormMemo,
  taskValuesSchema,
  type TaskForm,
  type TaskValues,
} from "../services/tasks/taskForm";

export function showTaskEditor(projectId: string, taskId: string): void {
  router.push(`/projects/${projectId}/tasks/${taskId}/edit`);
}

async function openForm({ database }: Account, projectId: string, form: TaskForm): Promise<void> {
  const memo = taskFormMemo(projectId, form.taskId);
  await writeMemo(database.db, memo, (await readMemo(database.db, memo)) ?? form);
  showTaskEditor(projectId, form.taskId);
}

export function editTask(
  account: Account,
  task: Task,
  { isCorrection = false } = {},
): Promise<void> {
  const values = taskValuesSchema.parse(task);
  return openForm(account, task.projectId, {
    taskId: task.id,
    opened: task,
    isCorrection,
    isTouched: false,
    values,
  });
}

/** Opens the editor on a new task, with what is known of it, and gives its id. Call it inside useAction. */
export function useNewTask(): (
  given: Partial<TaskValues>,
  photos?: LocalPhoto[],
) => Promise<string> {
  const account = useAccount();
  const scope = useProject();

  return async (given, photos = []) => {
    const taskId = account.device.newId();
    const values = await newTaskValues(account.database.db, scope, given);
    if (photos.length > 0) await changeTray(account, taskId, () => photos);
    await openForm(account, scope.project.id, {
      taskId,
      opened: null,
      isCorrection: false,
      isTouched: false,
      values,
    });
    return taskId;
  };
}
