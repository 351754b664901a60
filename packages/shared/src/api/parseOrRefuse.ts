import type { z } from "zod";
import { t } from "../texts";
import { Refusal } from "./errors";

/** A field's name as people know it. */
export function fieldLabel(field: string): string {
  // An unknown name is the sender's own text, and ends up in a stored message.
  const safeName = field.slice(0, 60).replace(/\W/g, "_");
  return t(`words.field.${safeName}`, { defaultValue: safeName });
}

export function fieldRefusal(field: string, problem: string): Refusal {
  return new Refusal("invalid", t("rules.field.problem", { field: fieldLabel(field), problem }));
}

/** Parses input, or refuses it with a message that names the first field at fault. */
export function parseOrRefuse<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  field?: string,
): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const [issue] = parsed.error.issues;
  const problem = issue?.message ?? parsed.error.message;
  const culprit = field ?? issue?.path[0];
  throw culprit === undefined
    ? new Refusal("invalid", problem)
    : fieldRefusal(String(culprit), problem);
}
