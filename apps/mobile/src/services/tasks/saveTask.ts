import { parseOrRefuse, taskFields, updatePayload, type Task } from "@plumbmark/shared";
import { writeMemo } from "../../db/memos";
import { getRow } from "../../db/rows";
import type { Editor } from "../../sync/editor";
import { findRefusedTask, resendRefused } from "../../sync/refusedWork";
import type { Account } from "../account";
import { attachTray, changeTray } from "../photos/tray";
import { taskFormMemo, type TaskForm, type TaskValues } from "./taskForm";

/** Saves the form with its photos, and opens a draft that has a company and an area. */
export async function saveTaskForm(
  account: Account,
  projectId: string,
  form: TaskForm,
): Promise<Task> {
  const { taskId } = form;
  const fields = parseOrRefuse(taskFields, form.values);
  const opened =
    form.isCorrection && form.opened ? await correct(account, form.opened, fields) : form.opened;

  return account.edit(projectId, async (editor) => {
    const task = await (opened
      ? editor.update("task", opened, fields)
      : editor.create("task", fields, taskId));
    await attachTray(editor, taskId, { parentType: "task", parentId: taskId });
    if (!form.opened) await linkToChecklist(editor, task);
    await writeMemo(editor.tx, taskFormMemo(projectId, taskId), null);
    return task.status === "draft" && missingToOpen(task).length === 0
      ? editor.move("task", task, "open")
      : task;
  });
}

/** Resends a refused task as corrected. Gives what the save then starts from: null makes it anew. */
async function correct(account: Account, refused: Task, fields: TaskValues): Promise<Task | null> {
  const { db } = account.database;
  // It may have been resent or discarded from the sync screen while the editor was open.
  if (!(await findRefusedTask(db, refused.id)))
    return (await getRow(db, "task", refused.id)) && refused;

  const changes = Object.entries(updatePayload(refused, fields));
  await resendRefused(
    account,
    refused.id,
    Object.fromEntries(changes.map(([field, { to }]) => [field, to])),
  );
  return { ...refused, ...fields };
}

/** The answer that raised a task points back to it. */
async function linkToChecklist(editor: Editor, task: Task): Promise<void> {
  const checklist = task.checklistId && (await getRow(editor.tx, "checklist", task.checklistId));
  if (!checklist) return;
  const answers = checklist.answers.map((answer) =>
    answer.itemId === task.checklistItemId ? { ...answer, taskId: task.id } : answer,
  );
  await editor.update("checklist", checklist, { answers });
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
