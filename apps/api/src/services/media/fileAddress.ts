import { field, FILE_ENTITIES } from "@plumbmark/shared";
import { z } from "zod";

export const ADDRESS_PREFIX = "/media/";

/** A file's address names the row that owns it, and whoever sees that row may read the file. */
export const fileLocationSchema = z.object({
  projectId: field.id,
  entity: z.enum([...FILE_ENTITIES, "modelSet"]),
  entityId: field.id,
  name: z.string().regex(/^[\w-]+\.\w+$/),
});
export type FileLocation = z.infer<typeof fileLocationSchema>;

export type FileOwner = Omit<FileLocation, "name">;

export function fileAddress({ projectId, entity, entityId }: FileOwner, name: string): string {
  return `${ADDRESS_PREFIX}${projectId}/${entity}/${entityId}/${name}`;
}
