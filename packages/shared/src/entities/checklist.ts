import { z } from "zod";
import { LIMITS } from "../limits";
import { t } from "../texts";
import { id, line, listOf, longText, name, orNull, text } from "./fields";
import { syncedRow } from "./syncedRow";

const checklistItem = z.object({ id, text: line });
export type ChecklistItem = z.infer<typeof checklistItem>;

const items = listOf(checklistItem, LIMITS.checklistItems).min(1, t("rules.field.required"));

export const checklistTemplateFields = z.object({ name, items });
export const checklistTemplateSchema = syncedRow.extend(checklistTemplateFields.shape);
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

export const CHECKLIST_RESULTS = ["ok", "notOk", "na"] as const;
export type ChecklistResult = (typeof CHECKLIST_RESULTS)[number];

const checklistAnswer = z.object({
  itemId: id,
  /** Null while the item has only a note. */
  result: orNull(z.enum(CHECKLIST_RESULTS)),
  note: longText.default(""),
  taskId: orNull(id),
});
export type ChecklistAnswer = z.infer<typeof checklistAnswer>;

export const checklistFields = z.object({
  templateId: id,
  areaId: id,
  /** The template's name and items as they were at the start, each item with an id of its own. */
  name: text(LIMITS.nameLength).default(""),
  items,
  answers: listOf(checklistAnswer, LIMITS.checklistItems).default([]),
});
export const checklistSchema = syncedRow.extend({
  ...checklistFields.shape,
  status: z.enum(["inProgress", "done"]).default("inProgress"),
});
export type Checklist = z.infer<typeof checklistSchema>;
