import type { Badge, Cover, ReportFact } from "@plumbmark/report";
import {
  formatDay,
  formatTaskNumber,
  isOverdue,
  pinOf,
  sheetSizeOf,
  STATUS_COLOURS,
  t,
  TASK_STATUSES,
  versionOf,
  type Drawing,
  type Task,
  type TaskStatus,
} from "@plumbmark/shared";
import type { Db } from "../../db/database";
import { tilesOf } from "../../db/downloads";
import { findNames, getRows, listHanging } from "../../db/rows";
import { NO_FILTER, type TaskScope } from "../../db/taskFilter";
import { getTasks, listTaskIds } from "../../db/tasks";
import { groupBy } from "../groupBy";
import { dotted, formatPosition } from "../wording";
import {
  captioned,
  describePlace,
  formatCreationDay,
  nothingChosen,
  readCoverFacts,
  type Outline,
  type SheetPin,
} from "./outline";

/** A report of those tasks that are still there and that the person sees, in the task list's order. */
export async function outlineTasks(db: Db, scope: TaskScope, taskIds: string[]): Promise<Outline> {
  const { project, today } = scope;
  const chosen = new Set(taskIds);
  const ids = (await listTaskIds(db, scope, NO_FILTER)).filter((id) => chosen.has(id));
  if (ids.length === 0) throw nothingChosen();

  const tasks = await getTasks(db, ids);
  const photos = groupBy(await listHanging(db, project.id, "photo", ids), ({ rootId }) => rootId);
  const drawings = await getRows(
    db,
    "drawing",
    tasks.flatMap(({ drawingId }) => drawingId ?? []),
  );
  const drawingsById = new Map(drawings.map((drawing) => [drawing.id, drawing]));
  const named = tasks.flatMap((task) => [
    task.responsibleCompanyId,
    task.responsibleMemberId,
    task.createdBy,
  ]);
  const names = await findNames(
    db,
    named.filter((id) => id !== null),
  );

  const title = t("reports.pdf.taskReport");
  return {
    project,
    cover: {
      title,
      subtitle: dotted(project.name, project.address),
      facts: await readCoverFacts(db, scope),
      summary: countByStatus(tasks),
    },
    nameParts: [project.name, title, today],
    unit: "tasks",
    entries: tasks.map((task) => ({
      number: formatTaskNumber(task.number),
      title: task.title,
      badge: statusBadge(task.status),
      facts: factsOf(task, scope, names),
      text: task.description,
      pin: sheetPinOf(task, drawingsById.get(task.drawingId ?? "")),
      photos: captioned(photos.get(task.id) ?? [], project),
    })),
  };
}

function statusBadge(status: TaskStatus): Badge {
  return { label: t(`words.status.${status}`), colours: STATUS_COLOURS[status] };
}

function countByStatus(tasks: Task[]): Cover["summary"] {
  const byStatus = groupBy(tasks, ({ status }) => status);
  return TASK_STATUSES.filter((status) => status !== "draft" || byStatus.has(status)).map(
    (status) => ({
      ...statusBadge(status),
      count: byStatus.get(status)?.length ?? 0,
    }),
  );
}

function factsOf(task: Task, scope: TaskScope, names: Map<string, string>): ReportFact[] {
  const { dueDate, lat, lng } = task;
  const notSet = t("reports.pdf.notSet");
  const responsible = dotted(
    names.get(task.responsibleCompanyId ?? ""),
    names.get(task.responsibleMemberId ?? ""),
  );
  const isUrgent = isOverdue(task, scope.today);
  const due = dueDate && dotted(formatDay(dueDate), isUrgent && t("reports.pdf.overdue"));
  const recorded = dotted(formatCreationDay(task, scope.project), names.get(task.createdBy ?? ""));
  const position = lat === null || lng === null ? [] : [formatPosition({ lat, lng })];
  return [
    { label: t("reports.pdf.place"), value: describePlace(scope, task.areaId) || notSet },
    ...position.map((value) => ({ label: t("tasks.position"), value })),
    { label: t("reports.pdf.responsible"), value: responsible || notSet },
    { label: t("words.field.dueDate"), value: due ?? notSet, isUrgent },
    { label: t("words.field.type"), value: t(`words.type.${task.type}`) },
    ...Object.entries(task.listValues).map(([label, value]) => ({ label, value })),
    { label: t("reports.pdf.recorded"), value: recorded },
  ];
}

/** The pin on the version of the drawing that it was placed on. */
function sheetPinOf(task: Task, drawing: Drawing | undefined): SheetPin | null {
  const at = pinOf(task);
  if (!drawing || !at) return null;
  const placedOn = versionOf(drawing, task.drawingVersion);
  const sheet = sheetSizeOf(placedOn);
  const caption = dotted(
    drawing.name,
    drawing.version > 1 && t("reports.pdf.version", { version: placedOn.version }),
  );
  return sheet && { caption, status: task.status, tiles: tilesOf(drawing, placedOn), sheet, at };
}
