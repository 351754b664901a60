import { z } from "zod";
import { isMarkupJson } from "../markup/shapes";
import { t } from "../texts";
import { count, fileAddress, id, instant, latitude, longitude, orNull, text } from "./fields";
import { syncedRow } from "./syncedRow";

export const PHOTO_PARENT_TYPES = ["task", "checklistItem", "dailyLog", "siteWalk"] as const;
export type PhotoParentType = (typeof PHOTO_PARENT_TYPES)[number];

// Twice what the most points and shapes take at full precision.
const MAX_MARKUP_LENGTH = 1_000_000;

export const photoFields = z.object({
  parentType: z.enum(PHOTO_PARENT_TYPES),
  parentId: id,
  takenAt: instant,
  markupJson: orNull(text(MAX_MARKUP_LENGTH).refine(isMarkupJson, t("rules.field.markup"))),
  showsFix: z.boolean().default(false),
  /** Upright, in pixels. The server sets both from the file once it has it. */
  width: orNull(count),
  height: orNull(count),
  lat: orNull(latitude),
  lng: orNull(longitude),
});
export const photoSchema = syncedRow.extend({
  ...photoFields.shape,
  remoteUrl: fileAddress,
  /** The 1024 px copy. */
  smallUrl: fileAddress,
});
export type Photo = z.infer<typeof photoSchema>;
