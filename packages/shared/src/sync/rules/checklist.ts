import { dequal } from "dequal";
import { Refusal } from "../../api";
import { checklistFields } from "../../entities";
import type { Checklist, ChecklistAnswer, ChecklistItem } from "../../entities";
import { t } from "../../texts";
import type { Edit } from "../merge";
import { EDIT_OPS, invalid, type EntityRule, type Reference } from "./entityRule";

export function unansweredItems({ items, answers }: Checklist): ChecklistItem[] {
  const answered = answers.filter((answer) => answer.result !== null);
  const answeredIds = new Set(answered.map((answer) => answer.itemId));
  return items.filter((item) => !answeredIds.has(item.id));
}

export function finishedChecklist(): Refusal {
  return new Refusal("readOnly", t("rules.checklist.finished"));
}

function withoutTask(answer: ChecklistAnswer): ChecklistAnswer {
  return { ...answer, taskId: null };
}

/** What finishing a checklist fixes for good. Tasks can be raised from it afterwards. */
function recordOf({ name, areaId, answers }: Checklist): Partial<Checklist> {
  return { name, areaId, answers: answers.map(withoutTask) };
}

/** An edit that only links a task takes the stored result and note, which may be newer than its own. */
export function withStoredFindings(checklist: Checklist, edit: Edit): Edit {
  const from = checklistFields.shape.answers.parse(edit.from.answers);
  const to = checklistFields.shape.answers.parse(edit.to.answers);
  const onlyLinks = to.length > 0 && dequal(from.map(withoutTask), to.map(withoutTask));
  if (!onlyLinks) return edit;

  function asStored(answer: ChecklistAnswer): ChecklistAnswer {
    const stored = checklist.answers.find(({ itemId }) => itemId === answer.itemId) ?? answer;
    return { ...stored, taskId: answer.taskId };
  }
  return {
    from: { ...edit.from, answers: from.map(asStored) },
    to: { ...edit.to, answers: to.map(asStored) },
  };
}

export const checklistRule: EntityRule<Checklist> = {
  ops: [...EDIT_OPS, "statusChange"],
  setOnce: ["templateId", "items"],
  moves: { inProgress: ["done"] },
  references: (checklist) => [
    ["checklistTemplate", checklist.templateId],
    ["area", checklist.areaId],
    ...checklist.answers.map((answer): Reference => ["task", answer.taskId]),
  ],
  check(checklist, before) {
    if (before?.status === "done" && !dequal(recordOf(before), recordOf(checklist))) {
      throw finishedChecklist();
    }
    const itemIds = new Set(checklist.items.map((item) => item.id));
    if (checklist.answers.some((answer) => !itemIds.has(answer.itemId))) {
      throw invalid(t("rules.checklist.unknownItem"));
    }
    if (checklist.status === "done" && unansweredItems(checklist).length > 0) {
      throw invalid(t("rules.checklist.unanswered"));
    }
  },
};
