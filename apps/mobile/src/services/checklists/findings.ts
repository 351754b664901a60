import type { Checklist, ChecklistItem, ChecklistResult, Photo, Task } from "@plumbmark/shared";
import type { Account } from "../account";
import { groupBy } from "../groupBy";
import { ApiError } from "../http";
import { copyPhoto, type LocalPhoto } from "../photos/localPhoto";
import type { TaskValues } from "../tasks/taskForm";

/** One item of a checklist, with all that was recorded on it. */
export interface Finding extends ChecklistItem {
  /** Its place in the checklist, from 1. */
  number: number;
  result: ChecklistResult | null;
  note: string;
  /** The task that the answer names, which may be a colleague's draft. */
  taskId: string | null;
  photos: Photo[];
  /** More than one only if two people each raised one before they synced. */
  tasks: Task[];
}

export function findingsOf(checklist: Checklist, photos: Photo[], tasks: Task[]): Finding[] {
  const answers = new Map(checklist.answers.map((answer) => [answer.itemId, answer]));
  const photosByItem = groupBy(photos, (photo) => photo.parentId);
  const tasksByItem = groupBy(tasks, (task) => task.checklistItemId);
  return checklist.items.map((item, index) => ({
    ...item,
    number: index + 1,
    result: answers.get(item.id)?.result ?? null,
    note: answers.get(item.id)?.note ?? "",
    taskId: answers.get(item.id)?.taskId ?? null,
    photos: photosByItem.get(item.id) ?? [],
    tasks: tasksByItem.get(item.id) ?? [],
  }));
}

export function taskValuesFor(checklist: Checklist, finding: Finding): Partial<TaskValues> {
  return {
    areaId: checklist.areaId,
    title: finding.text,
    description: finding.note,
    checklistId: checklist.id,
    checklistItemId: finding.id,
  };
}

/** Copies the photos that this phone has or can fetch. Lack of signal must not hold up a task. */
export async function copyReachablePhotos(
  account: Account,
  photos: Photo[],
): Promise<LocalPhoto[]> {
  const copies: LocalPhoto[] = [];
  for (const photo of photos) {
    const copy = await copyPhoto(account, photo).catch((error: unknown) => {
      if (error instanceof ApiError) return null;
      throw error;
    });
    if (copy) copies.push(copy);
  }
  return copies;
}
