import { z } from "zod";
import { LIMITS } from "../limits";
import { count, day, id, listOf, longText, text } from "./fields";
import { syncedRow } from "./syncedRow";

export const dailyLogFields = z.object({
  date: day,
  weather: text(LIMITS.lineLength).default(""),
  workforce: listOf(z.object({ companyId: id, count }), LIMITS.listLength).default([]),
  workDone: longText.default(""),
});
export const dailyLogSchema = syncedRow.extend({
  ...dailyLogFields.shape,
  status: z.enum(["draft", "submitted"]).default("draft"),
});
export type DailyLog = z.infer<typeof dailyLogSchema>;
