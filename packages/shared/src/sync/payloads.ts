import { dequal } from "dequal";
import type { z } from "zod";
import { fieldRefusal, parseOrRefuse, updatePayloadSchema, type UpdatePayload } from "../api";
import { entitySchemas, type EntityName } from "../entities";
import { t } from "../texts";
import type { Edit } from "./merge";
import { differingKeys, groupOf, isKeyed, type Values } from "./mergeUnits";
import { entityRules } from "./rules";

function settableField(entity: EntityName, field: string): z.ZodType {
  const { shape } = entitySchemas[entity].fields;
  const schema = Object.hasOwn(shape, field) ? shape[field] : undefined;
  if (!schema) throw fieldRefusal(field, t("rules.field.notSettable"));
  return schema;
}

/** Refuses a create that sets what is the server's to set, such as a status or a file address. */
export function checkSettable(entity: EntityName, payload: Values): void {
  for (const field of Object.keys(payload)) settableField(entity, field);
}

/** Checks each new value, also one that will lose a conflict: history stores it all the same. */
export function readEdit(entity: EntityName, payload: Values): Edit {
  const setOnce: string[] = entityRules[entity].setOnce ?? [];
  const edit: Edit = { from: {}, to: {} };
  for (const [field, { from, to }] of Object.entries(parseOrRefuse(updatePayloadSchema, payload))) {
    if (setOnce.includes(field)) throw fieldRefusal(field, t("rules.field.notSettable"));
    if (to === undefined) throw fieldRefusal(field, t("rules.field.required"));
    const schema = settableField(entity, field);
    edit.to[field] = parseOrRefuse(schema, to, field);
    edit.from[field] = isKeyed(field)
      ? parseOrRefuse(schema, from ?? undefined, field)
      : (from ?? null);
  }
  return edit;
}

/** Two lists that are each within a limit can pass it together. */
export function checkMerged(entity: EntityName, values: Values): void {
  for (const field of Object.keys(values).filter(isKeyed)) {
    parseOrRefuse(settableField(entity, field), values[field], field);
  }
}

/** An update's payload: what differs from the form as it was opened. Empty when nothing does. */
export function updatePayload<Row extends Values>(
  opened: Row,
  changes: Partial<Row>,
): UpdatePayload {
  const changed = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && !dequal(opened[field], value),
  );
  const saved: Values = { ...opened, ...Object.fromEntries(changed) };
  const fields = changed.flatMap(([field]) => groupOf(field));
  return Object.fromEntries(
    fields.map((field) => [field, changeOf(field, opened[field], saved[field])]),
  );
}

// One tap on a checklist of 500 items sends one answer, not all of them twice.
function changeOf(field: string, from: unknown, to: unknown): UpdatePayload[string] {
  if (!isKeyed(field)) return { from, to };
  return { from: differingKeys(field, from, to), to: differingKeys(field, to, from) };
}
