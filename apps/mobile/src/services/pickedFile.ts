import { MAX_FILE_BYTES, MEGABYTE, Refusal, t, type FileEntity } from "@plumbmark/shared";
import type { PickedFile } from "../device";
import type { Account } from "./account";
const EXTENSION = /\.([a-z][a-z\d]{1,6})$/i;

/** "Floor 2.03.PDF" gives "Floor 2.03" and "pdf". */
export function splitFileName(name: string): { stem: string; extension: string } {
  const [, extension = ""] = EXTENSION.exec(name) ?? [];
  const stem = name.normalize("NFC").replace(EXTENSION, "").trim();
  return { stem: stem || name, extension: extension.toLowerCase() };
}

/** Why the server wouldn't take a file of this size, or null if it would. */
export function sizeRefusal(entity: FileEntity, { name, size }: PickedFile): Refusal | null {
  const limit = MAX_FILE_BYTES[entity];
  if (size === 0) return new Refusal("unreadableFile", t("admin.file.empty", { name }));
  if (size > limit)
    return new Refusal("tooLarge", t("admin.file.tooLarge", { name, megabytes: limit / MEGABYTE }));
  return null;
}

/**
 * Moves a picked file out of the cache, and gives its path for `editor.attachFile`.
 * Throws a Refusal for an empty or too large one.
 */
export async function keepPickedFile(
  { device, folder }: Account,
  entity: FileEntity,
  file: PickedFile,
): Promise<string> {
  const refusal = sizeRefusal(entity, file);
  if (refusal) throw refusal;
  const path = `${folder}/picked/${device.newId()}.${splitFileName(file.name).extension || "bin"}`;
  await device.files.move(file.uri, path);
  return path;
}
