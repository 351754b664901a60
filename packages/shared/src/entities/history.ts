import { z } from "zod";
import { ENTITY_NAMES } from "./entityNames";
import { id, instant, orNull } from "./fields";
import { syncedRow } from "./syncedRow";

export const OPS = ["create", "update", "statusChange", "delete", "restore"] as const;
export type Op = (typeof OPS)[number];

export const historyEntrySchema = syncedRow.extend({
  entityType: z.enum(ENTITY_NAMES),
  entityId: id,
  actorId: id,
  /** The member whose rights a substitute used. */
  onBehalfOfId: orNull(id),
  action: z.enum(OPS),
  /** A Diff. Read it with readDiff. */
  diffJson: z.string(),
  note: z.string().default(""),
  at: instant,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const valueChange = z.object({
  /** The value that the row had when the edit arrived. */
  from: z.unknown(),
  /** The value that the edit asked for. */
  to: z.unknown(),
  /** Set when two people wrote it: after "won" the row has `to`, after "lost" it kept `from`. */
  conflict: z.enum(["won", "lost"]).optional(),
});
export type ValueChange = z.infer<typeof valueChange>;

/** By field, or by "field.key" for list values, checklist answers and workforce. */
export type Diff = Record<string, ValueChange>;

export interface FieldChange extends ValueChange {
  field: string;
  key: string | null;
}

const diffSchema = z.record(z.string(), valueChange);

export function readDiff(diffJson: string): FieldChange[] {
  return Object.entries(diffSchema.parse(JSON.parse(diffJson))).map(([path, change]) => {
    const [field = path, ...key] = path.split(".");
    return { ...change, field, key: key.length > 0 ? key.join(".") : null };
  });
}

export const NOTICE_STATES = ["waiting", "sent", "failed"] as const;
export type NoticeState = (typeof NOTICE_STATES)[number];

/** That one person is mailed about one history entry, and how far that mail has got. */
export const noticeSchema = syncedRow.extend({
  historyEntryId: id,
  memberId: id,
  mailId: id,
  state: z.enum(NOTICE_STATES),
});
export type Notice = z.infer<typeof noticeSchema>;
