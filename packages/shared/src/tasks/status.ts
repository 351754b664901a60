import type { CalendarDay } from "../dates";
import type { Task, TaskStatus } from "../entities";

/** Where a task can go from each status. */
export const TASK_MOVES: Record<TaskStatus, TaskStatus[]> = {
  draft: ["open"],
  open: ["fixed"],
  fixed: ["rejected", "closed"],
  rejected: ["fixed"],
  closed: ["open"],
};

/** What a count of open tasks, and "Overdue", cover: work that the contractor still owes. */
export const OPEN_STATUSES: TaskStatus[] = ["open", "rejected"];

export function isOverdue(task: Pick<Task, "status" | "dueDate">, today: CalendarDay): boolean {
  return OPEN_STATUSES.includes(task.status) && task.dueDate !== null && task.dueDate < today;
}
