import { randomUUID } from "node:crypto";
import type { EntityName, MovePayload, PushItem, UpdatePayload } from "@plumbmark/shared";

/** A push item. Without `editedAt`, it is edited at the moment that it is pushed. */
export type Item = Omit<PushItem, "editedAt"> & { editedAt?: string };

export function create(
  entity: EntityName,
  payload: PushItem["payload"],
  entityId: string = randomUUID(),
): Item {
  return { id: randomUUID(), entity, entityId, op: "create", payload };
}

export function update(entity: EntityName, entityId: string, payload: UpdatePayload): Item {
  return { id: randomUUID(), entity, entityId, op: "update", payload };
}

export function move(entityId: string, payload: MovePayload, entity: EntityName = "task"): Item {
  return { id: randomUUID(), entity, entityId, op: "statusChange", payload };
}

/** The move of a task that has just been opened. */
export function fix(taskId: string, note?: string): Item {
  return move(taskId, { from: "open", to: "fixed", moveCount: 1, note });
}

export function remove(entity: EntityName, entityId: string): Item {
  return { id: randomUUID(), entity, entityId, op: "delete", payload: {} };
}

export function restore(entity: EntityName, entityId: string): Item {
  return { id: randomUUID(), entity, entityId, op: "restore", payload: {} };
}
