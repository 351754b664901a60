import { plusYears, type CalendarDay } from "../dates";
import type { TaskType } from "../entities";

const YEARS_AFTER_HANDOVER = { review1y: 1, review5y: 5 };

export type ReviewType = keyof typeof YEARS_AFTER_HANDOVER;

export function isReview(type: TaskType): type is ReviewType {
  return type in YEARS_AFTER_HANDOVER;
}

export function reviewDueDate(type: ReviewType, handoverDate: CalendarDay): CalendarDay {
  return plusYears(handoverDate, YEARS_AFTER_HANDOVER[type]);
}
