import { z } from "zod";
import { id } from "../entities/fields";
import { LIMITS } from "../limits";

/** The entities whose rows own a file. A project's file is its logo. */
export const FILE_ENTITIES = ["photo", "voiceNote", "drawing", "mapLayer", "project"] as const;
export type FileEntity = (typeof FILE_ENTITIES)[number];

export const MAX_FILE_BYTES: Record<FileEntity, number> = {
  photo: LIMITS.photoBytes,
  voiceNote: LIMITS.voiceNoteBytes,
  drawing: LIMITS.drawingBytes,
  mapLayer: LIMITS.mapFileBytes,
  project: LIMITS.photoBytes,
};

/** The form fields that come before the file. */
export const uploadFieldsSchema = z.object({
  projectId: id,
  entity: z.enum(FILE_ENTITIES),
  entityId: id,
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadResponseSchema = z.object({ remoteUrl: z.string() });
