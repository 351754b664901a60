import {
  dailyLogFields,
  dailyLogSchema,
  parseOrRefuse,
  type CalendarDay,
  type Company,
  type DailyLog,
} from "@plumbmark/shared";
import { z } from "zod";
import { writeMemo, type Memo } from "../../db/memos";
import type { Account } from "../account";
import { attachTray, changeTray } from "../photos/tray";

/** A log's fields while they are being typed, when a text may still end in a space. */
const logValuesSchema = dailyLogFields.extend({ weather: z.string(), workDone: z.string() });
export type LogValues = z.infer<typeof logValuesSchema>;

const logFormSchema = z.object({
  /** The draft as the editor opened it. Null for a new log. */
  opened: dailyLogSchema.nullable(),
  values: logValuesSchema,
});
/** An open log editor. It is stored at every keystroke, so it survives the app being killed. */
export type LogForm = z.infer<typeof logFormSchema>;

/** Without a log's id it is the form of a new log. */
export function logFormMemo(projectId: string, logId = "new"): Memo<LogForm> {
  return { key: `logForm/${projectId}/${logId}`, schema: logFormSchema };
}

/** Holds a new log's photos until its first save. */
export function newLogTray(projectId: string): string {
  return `newLog-${projectId}`;
}

export function formOfDraft(draft: DailyLog): LogForm {
  return { opened: draft, values: logValuesSchema.parse(draft) };
}

/** The last log's companies carry on. Their counts don't: a stale one would pass for today's. */
export function newLogForm(
  today: CalendarDay,
  last: DailyLog | undefined,
  companies: Company[],
): LogForm {
  const workforce = (last?.workforce ?? [])
    .filter(({ companyId }) => companies.some(({ id }) => id === companyId))
    .map(({ companyId }) => ({ companyId, count: 0 }));
  return { opened: null, values: { date: today, weather: "", workforce, workDone: "" } };
}

export async function saveLogForm(
  account: Account,
  projectId: string,
  { opened, values }: LogForm,
  status: DailyLog["status"],
): Promise<DailyLog> {
  const fields = parseOrRefuse(dailyLogFields, values);
  return account.edit(projectId, async (editor) => {
    const log = await (opened
      ? editor.update("dailyLog", opened, fields)
      : editor.create("dailyLog", fields));
    if (!opened)
      await attachTray(editor, newLogTray(projectId), { parentType: "dailyLog", parentId: log.id });
    await writeMemo(editor.tx, logFormMemo(projectId, opened?.id), null);
    return status === "submitted" ? editor.move("dailyLog", log, status) : log;
  });
}

export async function discardLogForm(
  account: Account,
  projectId: string,
  { opened }: LogForm,
): Promise<void> {
  await writeMemo(account.database.db, logFormMemo(projectId, opened?.id), null);
  if (!opened) await changeTray(account, newLogTray(projectId), () => []);
}

export function headcount(workforce: DailyLog["workforce"]): number {
  return workforce.reduce((sum, { count }) => sum + count, 0);
}
