import {
  checklistTemplateFields,
  field,
  LIMITS,
  readLines,
  t,
  type Checklist,
  type ChecklistTemplate,
} from "@plumbmark/shared";
import { z } from "zod";
import type { Account } from "../account";

const NUMBER_COLUMN = /^(\d+)\t/gm;
const ITEM_NUMBER = /^(\d+)[.)](?: |$)/;

/** A checklist numbers its items itself, so a pasted list's own 1, 2, 3 is dropped. */
export function readItems(pasted: string): string[] {
  const lines = readLines(pasted);
  const numbered = readLines(pasted.trimStart().replace(NUMBER_COLUMN, "$1.\t"));
  const numbers = numbered.flatMap((line) => ITEM_NUMBER.exec(line)?.[1] ?? []);
  const isNumberedList =
    numbers.length > 1 && numbers.every((number, index) => Number(number) === index + 1);
  if (!isNumberedList) return lines;
  return numbered.map((line) => line.replace(ITEM_NUMBER, "")).filter((line) => line !== "");
}

const itemTexts = field
  .listOf(z.string(), LIMITS.checklistItems)
  .min(1, t("rules.field.required"))
  .superRefine((texts, context) => {
    for (const [index, text] of texts.entries()) {
      const problem = field.line.safeParse(text).error?.issues[0]?.message;
      if (problem)
        context.addIssue(t("checklists.templates.itemProblem", { number: index + 1, problem }));
    }
  });

/** A template as it is typed: its items are one text. */
export const templateFormSchema = checklistTemplateFields.extend({
  items: z.string().transform(readItems).pipe(itemTexts),
});

/** `opened` is null for a new template. */
export function saveTemplate(
  account: Account,
  projectId: string,
  opened: ChecklistTemplate | null,
  form: z.output<typeof templateFormSchema>,
): Promise<ChecklistTemplate> {
  const items = form.items.map((text, index) => ({
    id: opened?.items[index]?.id ?? account.device.newId(),
    text,
  }));
  const fields = { name: form.name, items };
  return account.edit(projectId, (editor) =>
    opened
      ? editor.update("checklistTemplate", opened, fields)
      : editor.create("checklistTemplate", fields),
  );
}

/** Each item gets an id of its own, since photos hang on it. */
export function startChecklist(
  account: Account,
  template: ChecklistTemplate,
  areaId: string,
): Promise<Checklist> {
  const items = template.items.map(({ text }) => ({ id: account.device.newId(), text }));
  return account.edit(template.projectId, (editor) =>
    editor.create("checklist", { templateId: template.id, name: template.name, areaId, items }),
  );
}
