import { parseOrRefuse, taskFields, updatePayload, type Task } from "@plumbmark/shared";
import { writeMemo } from "../../db/memos";
import { resendRefused } from "../../sync/refusedWork";
import type { Account } from "../account";
import { attachTray, changeTray } from "../photos/tray";
import { taskFormMemo, type TaskForm } from "./taskForm";

/** Saves the form with its photos, and opens a draft that has a company and an area. */
export async function saveTaskForm(
  account: Account,
  projectId: string,
  form: TaskForm,
): Promise<Task> {
  const { taskId } = form;
  const fields = parseOrRefuse(taskFields, form.values);
  let { opened } = form;
  if (opened && form.isCorrection) {
    const changes = Object.entries(updatePayload(opened, fields)).map(([field, { to }]) => [
      field,
      to,
    ]);
    await resendRefused(account, taskId, Object.fromEntries(changes));
    opened = { ...opened, ...fields };
  }

  return account.edit(projectId, async (editor) => {
    const task = await (opened
      ? editor.update("task", opened, fields)
      : editor.create("task", fields, taskId));
    await attachTray(editor, taskId, { parentType: "task", parentId: taskId });
    await writeMemo(editor.tx, taskFormMemo(projectId, taskId), null);
    return task.status === "draft" && missingToOpen(task).length === 0
      ? editor.move("task", task, "open")
      : task;
  });
}

export function missingToOpen(
  task: Pick<Task, "responsibleCompanyId" | "areaId">,
): ("company" | "area")[] {
  const missing: ("company" | "area")[] = [];
  if (task.responsibleCompanyId === null) missing.push("company");
  if (task.areaId === null) missing.push("area");
  return missing;
}

export async function discardTaskForm(
  account: Account,
  projectId: string,
  taskId: string,
): Promise<void> {
  await writeMemo(account.database.db, taskFormMemo(projectId, taskId), null);
  await changeTray(account, taskId, () => []);
}
