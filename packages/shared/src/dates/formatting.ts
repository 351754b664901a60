import { format, parseISO } from "date-fns";
import { wallClock, type CalendarDay } from "./calendar";

/** "14 Jan 2027", or "14 Jan" when `today` is given and lies in the same year. */
export function formatDay(day: CalendarDay, today?: CalendarDay): string {
  const isThisYear = today?.slice(0, 4) === day.slice(0, 4);
  return format(parseISO(day), isThisYear ? "d MMM" : "d MMM yyyy");
}

/** "14 Jan 2027, 09:38" in the project's time zone. `today` works as in formatDay. */
export function formatInstant(instant: string, timeZone: string, today?: CalendarDay): string {
  const { day, time } = wallClock(new Date(instant), timeZone);
  return `${formatDay(day, today)}, ${time}`;
}
