import type { EntityName, Op, PushItem } from "@plumbmark/shared";
import { anId } from "./builders";

/** An outbox item. Without `editedAt` it was made just as it is sent. */
export type Item = Omit<PushItem, "editedAt"> & { editedAt?: string };

type Row = { id: string } & Record<string, unknown>;

function item(entity: EntityName, entityId: string, op: Op, payload = {}): Item {
  return { id: anId(), entity, entityId, op, payload };
}

export const creating = (entity: EntityName, fields: object, id = anId()) =>
  item(entity, id, "create", fields);

/** `seen` is the row as the person had it in front of them. */
export function updating(entity: EntityName, seen: Row, changes: object, editedAt?: string) {
  const payload = Object.entries(changes).map(([field, to]) => [field, { from: seen[field], to }]);
  return { ...item(entity, seen.id, "update", Object.fromEntries(payload)), editedAt };
}

export function moving(entity: EntityName, seen: Row, to: string, note?: string) {
  const move = { from: seen.status, to, moveCount: seen.moveCount, note };
  return item(entity, seen.id, "statusChange", move);
}

export const opening = (taskId: string) =>
  moving("task", { id: taskId, status: "draft", moveCount: 0 }, "open");

export const deleting = (entity: EntityName, { id }: Row) => item(entity, id, "delete");

export const restoring = (entity: EntityName, { id }: Row) => item(entity, id, "restore");

export const commenting = (task: Row, text = "Tiles are ordered") =>
  creating("comment", { taskId: task.id, text });

export function photographing(parent: Row, parentType = "task") {
  return creating("photo", { parentType, parentId: parent.id, takenAt: "2027-03-01T08:00:00Z" });
}
