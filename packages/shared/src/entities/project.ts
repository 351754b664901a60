import { z } from "zod";
import { LIMITS } from "../limits";
import { day, fileAddress, id, name, orNull, text, timeZone } from "./fields";
import { syncedRow } from "./syncedRow";

export const projectFields = z.object({
  name,
  address: text(LIMITS.lineLength).default(""),
  timeZone,
  handoverDate: orNull(day),
  archived: z.boolean().default(false),
});
/** A logo arrives as an upload, so an edit can only remove it. */
export const projectEditFields = projectFields.extend({ logoUrl: z.null() });
export const projectSchema = syncedRow.extend({ ...projectFields.shape, logoUrl: fileAddress });
export type Project = z.infer<typeof projectSchema>;

export const AREA_KINDS = ["building", "floor", "zone", "inspectionArea"] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

export const areaFields = z.object({
  parentId: orNull(id),
  kind: z.enum(AREA_KINDS),
  name,
  sort: z.int32().default(0),
});
export const areaSchema = syncedRow.extend(areaFields.shape);
export type Area = z.infer<typeof areaSchema>;
