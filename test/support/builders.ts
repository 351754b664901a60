import { entitySchemas, type EntityName, type Rows } from "@plumbmark/shared";
import { randomUUID } from "node:crypto";

/** The project of every row that names no other. */
export const PROJECT_ID = "00000000-0000-4000-8000-000000000001";
export const CREATED_AT = "2026-01-05T08:00:00.000Z";

export const anId = (): string => randomUUID();

/** A builder gives a valid row with a new id. A test passes only the values that matter to it. */
function builder<E extends EntityName>(entity: E, required: () => object) {
  return (values: Partial<Rows[E]> = {}): Rows[E] =>
    entitySchemas[entity].row.parse({
      id: anId(),
      projectId: PROJECT_ID,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      ...required(),
      ...values,
    });
}

export const aProject = builder("project", () => ({
  id: PROJECT_ID,
  name: "Harbour Yard",
  address: "1 Quay Street",
  timeZone: "Europe/Oslo",
}));
export const aCompany = builder("company", () => ({ name: "Tilers" }));
export const aMember = builder("member", () => ({
  userId: anId(),
  companyId: anId(),
  role: "supervisor",
  name: "Sam Berg",
  email: "sam@example.com",
}));
export const aSubstitution = builder("substitution", () => ({
  memberId: anId(),
  substituteMemberId: anId(),
  from: "2027-03-01",
  to: "2027-03-12",
}));
export const anArea = builder("area", () => ({ kind: "floor", name: "Floor 1" }));
export const aDrawing = builder("drawing", () => ({ areaId: anId(), name: "Floor 1 plan" }));
export const aMapLayer = builder("mapLayer", () => ({ kind: "wmts", state: "ready" }));
export const aStandardText = builder("standardText", () => ({ text: "Sealant missing" }));
export const aListField = builder("listField", () => ({ name: "Room" }));
export const aChecklist = builder("checklist", () => ({
  templateId: anId(),
  areaId: anId(),
  name: "Wet room",
  items: [{ id: anId(), text: "Membrane is whole" }],
}));
export const aDailyLog = builder("dailyLog", () => ({ date: "2027-03-01" }));
export const aSiteWalk = builder("siteWalk", () => ({ startedAt: CREATED_AT }));
export const aTask = builder("task", () => ({
  type: "snag",
  title: "Cracked tile",
  status: "open",
}));
export const aHistoryEntry = builder("historyEntry", () => ({
  entityType: "task",
  entityId: anId(),
  actorId: anId(),
  action: "create",
  diffJson: "{}",
  at: CREATED_AT,
}));
export const aPhoto = builder("photo", () => ({
  parentType: "task",
  parentId: anId(),
  takenAt: CREATED_AT,
}));
export const aComment = builder("comment", () => ({
  taskId: anId(),
  authorId: anId(),
  text: "Tiles are ordered",
}));

/** What makes a row hang on a task: `aPhoto(onTask(task))`, `aComment({ ...onTask(task), text })`. */
export function onTask({ id, projectId }: Rows["task"]) {
  return {
    projectId,
    rootEntity: "task",
    rootId: id,
    parentId: id,
    taskId: id,
    entityId: id,
  } as const;
}
