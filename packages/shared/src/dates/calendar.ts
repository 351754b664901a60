import { addDays, addYears, differenceInCalendarDays, format, parseISO } from "date-fns";

/** A day in the project's time zone, as YYYY-MM-DD. Two of them compare as text. */
export type CalendarDay = string;

// An Android phone that gets no updates knows these zones only by their former names.
const FORMER_ZONE_NAMES = new Map([
  ["America/Nuuk", "America/Godthab"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["Pacific/Kanton", "Pacific/Enderbury"],
]);

// Making a formatter costs far more than using one.
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function wallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: FORMER_ZONE_NAMES.get(timeZone) ?? timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  wallClockFormats.set(timeZone, formatter);
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    wallClockFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** What a calendar and a clock on site show at that moment. */
export function wallClock(moment: Date, timeZone: string): { day: CalendarDay; time: string } {
  const [month, day, year, hour, minute] = wallClockFormat(timeZone).format(moment).split(/\D+/);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function dayIn(timeZone: string, moment: Date): CalendarDay {
  return wallClock(moment, timeZone).day;
}

/** The day that a date picker's local Date stands for. */
export function toCalendarDay(date: Date): CalendarDay {
  return format(date, "yyyy-MM-dd");
}

export function plusDays(day: CalendarDay, days: number): CalendarDay {
  return toCalendarDay(addDays(parseISO(day), days));
}

export function plusYears(day: CalendarDay, years: number): CalendarDay {
  return toCalendarDay(addYears(parseISO(day), years));
}

export function daysBetween(from: CalendarDay, to: CalendarDay): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}
