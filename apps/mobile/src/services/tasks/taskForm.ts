import {
  isReview,
  reviewDueDate,
  taskFields,
  taskSchema,
  type Project,
  type Task,
  type TaskType,
} from "@plumbmark/shared";
import { z } from "zod";
import type { Db } from "../../db/database";
import type { Memo } from "../../db/memos";
import { getRows } from "../../db/rows";
import type { TaskScope } from "../../db/taskFilter";
import { findLastRecorded } from "../../db/tasks";

/** A task's fields while they are being typed, when the title may still be empty. */
export const taskValuesSchema = taskFields.extend({
  title: z.string().default(""),
  description: z.string().default(""),
});
export type TaskValues = z.infer<typeof taskValuesSchema>;

const taskFormSchema = z.object({
  /** Also the name of the form's photo tray. */
  taskId: z.string(),
  /** The task as the editor opened it. Null for a new one. */
  opened: taskSchema.nullable(),
  /** It mends a change that the server refused. */
  isCorrection: z.boolean(),
  isTouched: z.boolean(),
  values: taskValuesSchema,
});

/** An open task editor. It is stored at every keystroke, so it survives the app being killed. */
export type TaskForm = z.infer<typeof taskFormSchema>;

/** Without a task's id it is the start of every form's key. */
export function taskFormMemo(projectId: string, taskId = ""): Memo<TaskForm> {
  return { key: `taskForm/${projectId}/${taskId}`, schema: taskFormSchema };
}

/** A new task's values: what the caller knows, over what carries on from the last task there. */
export async function newTaskValues(
  db: Db,
  scope: TaskScope,
  given: Partial<TaskValues>,
): Promise<TaskValues> {
  const last = await findLastRecorded(db, scope.access.memberId, given.drawingId ?? null);
  const carried = last && {
    type: last.type,
    areaId: scope.areaTree.has(last.areaId ?? "") ? last.areaId : null,
    // A new task isn't born overdue because the last one is from last month.
    dueDate: isReview(last.type) || (last.dueDate ?? "") >= scope.today ? last.dueDate : null,
    ...(await stillResponsible(db, [last]))[0],
  };
  const values = taskValuesSchema.parse({ type: "snag", ...carried });
  return { ...values, ...typeChange(scope.project, values, given.type ?? values.type), ...given };
}

/** Each task's company and person, as far as they are still on the project. */
export async function stillResponsible(db: Db, tasks: Task[]): Promise<Partial<TaskValues>[]> {
  const ids = tasks
    .flatMap((task) => [task.responsibleCompanyId, task.responsibleMemberId])
    .filter((id) => id !== null);
  const companies = await getRows(db, "company", ids);
  const people = await getRows(db, "member", ids);

  return tasks.map((task) => {
    const company = companies.find(({ id }) => id === task.responsibleCompanyId);
    const person = people.find(({ id }) => id === task.responsibleMemberId);
    if (!company || company.deleted) return {};
    const isStillThere = person?.active && person.companyId === company.id;
    return {
      responsibleCompanyId: company.id,
      responsibleMemberId: isStillThere ? person.id : null,
    };
  });
}

/** A review brings its own due date, and takes it along when the type changes again. */
export function typeChange(
  { handoverDate }: Project,
  values: TaskValues,
  type: TaskType,
): Partial<TaskValues> {
  if (type === values.type || handoverDate === null) return { type };
  if (isReview(type)) return { type, dueDate: reviewDueDate(type, handoverDate) };
  const hadReviewDate =
    isReview(values.type) && values.dueDate === reviewDueDate(values.type, handoverDate);
  return hadReviewDate ? { type, dueDate: null } : { type };
}
