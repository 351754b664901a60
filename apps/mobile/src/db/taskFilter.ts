import {
  areaIdsWithin,
  canRecord,
  OPEN_STATUSES,
  seesWholeSite,
  TASK_STATUSES,
  TASK_TYPES,
} from "@plumbmark/shared";
import type { Access, AreaTree, CalendarDay } from "@plumbmark/shared";
import { and, eq, inArray, lt, lte, ne, or, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { isIn } from "./database";
import type { Memo } from "./memos";
import type { Viewpoint } from "./projects";
import { taskIndex } from "./schema";
import { matchesSearch } from "./taskSearch";

const optionalText = z.string().nullable().default(null);

const taskFilterSchema = z.object({
  search: z.string().default(""),
  statuses: z.array(z.enum(TASK_STATUSES)).default([]),
  types: z.array(z.enum(TASK_TYPES)).default([]),
  floorId: optionalText,
  areaId: optionalText,
  responsibleCompanyId: optionalText,
  responsibleMemberId: optionalText,
  dueBy: optionalText,
  isOverdue: z.boolean().default(false),
  isWaitingForMe: z.boolean().default(false),
});
export type TaskFilter = z.infer<typeof taskFilterSchema>;

export const NO_FILTER: TaskFilter = taskFilterSchema.parse({});

export function taskFilterMemo(projectId: string, place: "list" | "pins"): Memo<TaskFilter> {
  return { key: `filter/${projectId}/${place}`, schema: taskFilterSchema };
}

export function isFiltering(filter: TaskFilter): boolean {
  return Object.values(filter).some((value) => (Array.isArray(value) ? value.length > 0 : value));
}

export interface TaskScope extends Viewpoint {
  areaTree: AreaTree;
}

/** The tasks that a person sees today and that pass a filter, as a condition on taskIndex. */
export function passesFilter(scope: TaskScope, filter: TaskFilter): SQL | undefined {
  const { statuses, types, responsibleCompanyId, responsibleMemberId, dueBy } = filter;
  return and(
    isVisible(scope),
    statuses.length > 0 ? inArray(taskIndex.status, statuses) : undefined,
    types.length > 0 ? inArray(taskIndex.type, types) : undefined,
    responsibleCompanyId ? eq(taskIndex.responsibleCompanyId, responsibleCompanyId) : undefined,
    responsibleMemberId ? eq(taskIndex.responsibleMemberId, responsibleMemberId) : undefined,
    dueBy ? lte(taskIndex.dueDate, dueBy) : undefined,
    filter.isOverdue ? isOverdueOn(scope.today) : undefined,
    filter.isWaitingForMe ? isWaitingFor(scope.access) : undefined,
    isWithin(scope.areaTree, filter.floorId),
    isWithin(scope.areaTree, filter.areaId),
    matchesSearch(filter.search),
  );
}

/** The phone may still hold tasks that an ended substitution gave it. */
export function isVisible({ project, access }: Viewpoint): SQL | undefined {
  // Without `likely`, SQLite takes a project for a few rows, and passes over better indexes.
  const inProject = sql`likely(${eq(taskIndex.projectId, project.id)})`;
  if (seesWholeSite(access)) return inProject;
  return and(inProject, ne(taskIndex.status, "draft"), isContractedTo(access));
}

export const isOpen = inArray(taskIndex.status, OPEN_STATUSES);

export function isOverdueOn(today: CalendarDay): SQL | undefined {
  return and(isOpen, lt(taskIndex.dueDate, today));
}

function isContractedTo({ grants }: Access): SQL {
  const asContractor = grants.filter((grant) => grant.role === "contractor");
  return inArray(
    taskIndex.responsibleCompanyId,
    asContractor.map((grant) => grant.companyId),
  );
}

function isWaitingFor(access: Access): SQL | undefined {
  const toCheckOrFinish = canRecord(access)
    ? inArray(taskIndex.status, ["fixed", "draft"])
    : sql`false`;
  return or(and(isOpen, isContractedTo(access)), toCheckOrFinish);
}

function isWithin(areaTree: AreaTree, areaId: string | null): SQL | undefined {
  const node = areaTree.get(areaId ?? "");
  return node && isIn(taskIndex.areaId, areaIdsWithin(node));
}
