import { z } from "zod";
import { LIMITS } from "../limits";
import { t } from "../texts";
import {
  count,
  day,
  fraction,
  id,
  latitude,
  line,
  longitude,
  longText,
  name,
  orNull,
  requiredText,
} from "./fields";
import { syncedRow } from "./syncedRow";

export const TASK_TYPES = [
  "supervision",
  "snag",
  "safety",
  "receiving",
  "review1y",
  "review5y",
] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const TASK_STATUSES = ["draft", "open", "fixed", "closed", "rejected"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

const listValues = z
  .record(name, name)
  .refine(
    (values) => Object.keys(values).length <= LIMITS.listFieldsOnTask,
    t("rules.field.tooMany", { max: LIMITS.listFieldsOnTask }),
  );

export const taskFields = z.object({
  type: z.enum(TASK_TYPES),
  title: line,
  description: longText.default(""),
  standardTextId: orNull(id),
  /** By the list field's name, so that changing a list never alters what a task recorded. */
  listValues: listValues.default({}),
  responsibleCompanyId: orNull(id),
  responsibleMemberId: orNull(id),
  dueDate: orNull(day),
  areaId: orNull(id),
  /** The sheet that holds the pin, or the discipline that holds the model element. */
  drawingId: orNull(id),
  drawingVersion: orNull(count),
  pinX: orNull(fraction),
  pinY: orNull(fraction),
  lat: orNull(latitude),
  lng: orNull(longitude),
  modelElementId: orNull(name),
  /** The checklist and the item whose "Not OK" raised this task. */
  checklistId: orNull(id),
  checklistItemId: orNull(id),
});
export const taskSchema = syncedRow.extend({
  ...taskFields.shape,
  number: orNull(count),
  status: z.enum(TASK_STATUSES).default("draft"),
  moveCount: count.default(0),
});
export type Task = z.infer<typeof taskSchema>;

export const commentFields = z.object({ taskId: id, text: requiredText(LIMITS.textLength) });
export const commentSchema = syncedRow.extend({ ...commentFields.shape, authorId: id });
export type Comment = z.infer<typeof commentSchema>;
