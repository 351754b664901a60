import type { EntityName, MovePayload } from "@plumbmark/shared";
import { create, move, remove, restore, update, type Item } from "./server/items";

export type { Item };

// Push items made from a row as the person saw it.

type Row = { id: string } & Record<string, unknown>;

export const creating = (entity: EntityName, fields: object, id?: string) =>
  create(entity, { ...fields }, id);

export function updating(entity: EntityName, seen: Row, changes: object, editedAt?: string) {
  const payload = Object.entries(changes).map(([field, to]) => [field, { from: seen[field], to }]);
  return { ...update(entity, seen.id, Object.fromEntries(payload)), editedAt };
}

export function moving(entity: EntityName, seen: Row, to: string, note?: string) {
  const payload = { from: seen.status, to, moveCount: seen.moveCount, note };
  return move(seen.id, payload as MovePayload, entity);
}

export const opening = (taskId: string) =>
  move(taskId, { from: "draft", to: "open", moveCount: 0 });

export const deleting = (entity: EntityName, { id }: Row) => remove(entity, id);

export const restoring = (entity: EntityName, { id }: Row) => restore(entity, id);

export const commenting = (task: Row, text = "Tiles are ordered") =>
  creating("comment", { taskId: task.id, text });

export function photographing(parent: Row, parentType = "task") {
  return creating("photo", { parentType, parentId: parent.id, takenAt: "2027-03-01T08:00:00Z" });
}
