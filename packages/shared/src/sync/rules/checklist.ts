import type { Checklist, ChecklistItem } from "../../entities";
import { t } from "../../texts";
import { EDIT_OPS, invalid, type EntityRule, type Reference } from "./entityRule";

export function unansweredItems({ items, answers }: Checklist): ChecklistItem[] {
  const answered = answers.filter((answer) => answer.result !== null);
  const answeredIds = new Set(answered.map((answer) => answer.itemId));
  return items.filter((item) => !answeredIds.has(item.id));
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
  check(checklist) {
    const itemIds = new Set(checklist.items.map((item) => item.id));
    if (checklist.answers.some((answer) => !itemIds.has(answer.itemId))) {
      throw invalid(t("rules.checklist.unknownItem"));
    }
    if (checklist.status === "done" && unansweredItems(checklist).length > 0) {
      throw invalid(t("rules.checklist.unanswered"));
    }
  },
};
