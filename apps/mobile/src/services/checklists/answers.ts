import {
  Refusal,
  t,
  unansweredItems,
  type Checklist,
  type ChecklistAnswer,
  type ChecklistResult,
} from "@plumbmark/shared";
import { getRow } from "../../db/rows";
import type { Editor } from "../../sync/editor";

export type AnswerChange = Partial<Pick<ChecklistAnswer, "result" | "note">>;

/** Starts from the checklist as it is stored, so that a quick second tap never undoes the first. */
export async function answerItem(
  editor: Editor,
  checklistId: string,
  itemId: string,
  change: AnswerChange,
): Promise<void> {
  const checklist = await getRow(editor.tx, "checklist", checklistId);
  if (!checklist) throw new Refusal("notFound", t("general.absent"));
  const before = checklist.answers.find((answer) => answer.itemId === itemId);
  const after = { itemId, result: null, note: "", taskId: null, ...before, ...change };
  const answers = before
    ? checklist.answers.map((answer) => (answer === before ? after : answer))
    : [...checklist.answers, after];
  await editor.update("checklist", checklist, { answers });
}

export function countResults({ answers }: Checklist, result: ChecklistResult): number {
  return answers.filter((answer) => answer.result === result).length;
}

/** "3 of 8 answered" */
export function describeProgress(checklist: Checklist): string {
  const total = checklist.items.length;
  return t("checklists.progress", { answered: total - unansweredItems(checklist).length, total });
}
