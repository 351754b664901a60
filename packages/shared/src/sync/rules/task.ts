import type { Comment, Task } from "../../entities";
import { isReview, TASK_MOVES } from "../../tasks";
import { t } from "../../texts";
import type { Ledger } from "../ledger";
import { EDIT_OPS, invalid, type EntityRule } from "./entityRule";

export const taskRule: EntityRule<Task> = {
  ops: [...EDIT_OPS, "statusChange"],
  setOnce: ["checklistId", "checklistItemId"],
  moves: TASK_MOVES,
  references: (task) => [
    ["area", task.areaId],
    ["company", task.responsibleCompanyId],
    ["member", task.responsibleMemberId],
    ["drawing", task.drawingId],
    ["standardText", task.standardTextId],
    ["checklist", task.checklistId],
  ],
  async check(task, before, ledger) {
    if (task.status !== "draft" && (task.responsibleCompanyId === null || task.areaId === null)) {
      throw invalid(t("rules.task.needsCompanyAndArea"));
    }
    checkPlace(task);
    if (!before || isHandedOver(before, task)) await checkResponsible(task, ledger);
    if (isReview(task.type) && task.type !== before?.type) await checkHandover(ledger);
  },
};

export function isHandedOver(before: Task, after: Task): boolean {
  return (
    before.responsibleCompanyId !== after.responsibleCompanyId ||
    before.responsibleMemberId !== after.responsibleMemberId
  );
}

function checkPlace({ drawingId, pinX, pinY, lat, lng }: Task): void {
  const hasPin = pinX !== null || pinY !== null;
  if (hasPin && [drawingId, pinX, pinY].includes(null)) throw invalid(t("rules.task.halfPin"));
  if ((lat === null) !== (lng === null)) throw invalid(t("rules.task.halfPosition"));
}

async function checkResponsible(task: Task, ledger: Ledger): Promise<void> {
  if (task.responsibleMemberId === null) return;
  const person = await ledger.need("member", task.responsibleMemberId);
  if (person.companyId !== task.responsibleCompanyId) {
    throw invalid(t("rules.task.personOutsideCompany", { name: person.name }));
  }
}

async function checkHandover(ledger: Ledger): Promise<void> {
  const project = await ledger.need("project", ledger.projectId);
  if (project.handoverDate === null) throw invalid(t("rules.task.reviewBeforeHandover"));
}

export const commentRule: EntityRule<Comment> = {
  ops: ["create", "delete", "restore"],
  initial: (_payload, authorId) => ({ authorId }),
  root: async (comment) => ({ rootEntity: "task", rootId: comment.taskId }),
};
