import { z } from "zod";
import { ENTITY_NAMES, entitySchemas, OPS, type RowsByEntity } from "../entities";
import { count, id, instant, longText } from "../entities/fields";
import { LIMITS } from "../limits";

export const pushItemSchema = z.object({
  id,
  entity: z.enum(ENTITY_NAMES),
  entityId: id,
  op: z.enum(OPS),
  payload: z.record(z.string(), z.unknown()),
  editedAt: instant,
});
export type PushItem = z.infer<typeof pushItemSchema>;

export const updatePayloadSchema = z.record(
  z.string(),
  z.object({ from: z.unknown().optional(), to: z.unknown() }),
);
export type UpdatePayload = z.infer<typeof updatePayloadSchema>;

export const movePayloadSchema = z.object({
  from: z.string(),
  to: z.string(),
  /** How many moves of the task the phone had seen. */
  moveCount: count.optional(),
  note: longText.nullish(),
});
export type MovePayload = z.infer<typeof movePayloadSchema>;

export const pushRequestSchema = z.object({
  projectId: id,
  sentAt: instant,
  /** Each is checked against pushItemSchema on its own, so that a bad one doesn't stop the rest. */
  items: z.array(z.looseObject({ id })).max(LIMITS.pushItems),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** What the server remembers of an item, to answer a repeat alike. */
export const receiptSchema = z.object({
  id,
  outcome: z.enum(["accepted", "superseded", "refused"]),
  number: z.int().optional(),
  code: z.string().optional(),
  message: z.string().optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const pushResultSchema = receiptSchema.extend({
  /** The row after the whole batch, where the sender may see it. */
  row: z.looseObject({ id }).optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({ projectId: id, since: z.string().max(500).optional() });
export type PullQuery = z.infer<typeof pullQuerySchema>;

const rowLists = ENTITY_NAMES.map((entity) => [
  entity,
  z.array(entitySchemas[entity].row).optional(),
]);

export const pullResponseSchema = z.object({
  rows: z.object(Object.fromEntries(rowLists)),
  /** Changed tasks that the user can't see. The phone drops them, and all that hangs on them. */
  hidden: z.array(id),
  cursor: z.string(),
  more: z.boolean(),
  /** The pull has begun again from nothing: what it doesn't bring again is to be dropped. */
  restart: z.boolean(),
  now: instant,
});
export type PullResponse = Omit<z.infer<typeof pullResponseSchema>, "rows"> & {
  rows: RowsByEntity;
};
