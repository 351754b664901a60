import type { CalendarDay } from "@plumbmark/shared";
import { format, parseISO } from "date-fns";

/** "Monday 1 Mar" */
export function formatWeekday(day: CalendarDay): string {
  return format(parseISO(day), "EEEE d MMM");
}

/** "March 2027" */
export function formatMonth(day: CalendarDay): string {
  return format(parseISO(day), "MMMM yyyy");
}
