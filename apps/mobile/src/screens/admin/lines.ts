import { LIMITS, newLines, readLines, t } from "@plumbmark/shared";
import { z } from "zod";

/** A form's rule for a text that holds a list, an item to a line. It names the first line at fault. */
export function linesRule(itemRule: z.ZodString): z.ZodType<string[], string> {
  return z.string().transform((pasted, context) => {
    const lines = newLines(readLines(pasted));
    const problem = findProblem(lines, itemRule);
    if (problem) context.addIssue(problem);
    return lines;
  });
}

const QUOTED_LENGTH = 30;

function findProblem(lines: string[], itemRule: z.ZodString): string | null {
  if (lines.length === 0) return t("rules.field.required");
  if (lines.length > LIMITS.listLength) return t("rules.field.tooMany", { max: LIMITS.listLength });
  for (const line of lines) {
    const problem = itemRule.safeParse(line).error?.issues[0]?.message;
    if (problem) return t("admin.lines.problem", { start: line.slice(0, QUOTED_LENGTH), problem });
  }
  return null;
}
