import { z } from "zod";
import { id, instant, orNull } from "./fields";

/** The entities that other rows hang on, and that decide who sees those rows. */
export const ROOT_ENTITIES = ["task", "checklist", "dailyLog", "siteWalk"] as const;
export type RootEntity = (typeof ROOT_ENTITIES)[number];

/** What every synced row carries. None of it is a person's to set. */
export const syncedRow = z.object({
  id,
  projectId: id,
  rootEntity: orNull(z.enum(ROOT_ENTITIES)),
  rootId: orNull(id),
  /** A member's id. Null on what the server made. */
  createdBy: orNull(id),
  createdAt: instant,
  updatedAt: instant,
  deleted: z.boolean().default(false),
  /** The project's change number at the last write. 0 until the server has the row. */
  changeNumber: z.int().default(0),
  /** When each field was last edited, for settling conflicts. The others date from createdAt. */
  editTimes: z.record(z.string(), z.string()).default({}),
});
export type SyncedRow = z.infer<typeof syncedRow>;
