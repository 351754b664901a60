import { writeFile } from "node:fs/promises";
import { Refusal, t, type FileEntity, type Photo } from "@plumbmark/shared";
import { SOUND_TYPES } from "./fileTypes";
import { readPicture } from "./pictures";
import type { Storage } from "./storage";

interface ReceivedFile {
  /** In a scratch folder. */
  path: string;
  extension: string;
  address: string;
}

export interface StoredFile {
  address: string;
  photo?: Pick<Photo, "width" | "height" | "smallUrl">;
}

/** Keeps a file unchanged, if it is of its entity's kind. Drawings and layers are judged by their job. */
export async function storeFile(
  storage: Storage,
  entity: FileEntity,
  file: ReceivedFile,
): Promise<StoredFile> {
  if (entity === "photo") return storePhoto(storage, file);
  if (entity === "project") await readPicture(file.path, file.extension);
  if (entity === "voiceNote" && !SOUND_TYPES.has(file.extension)) {
    throw new Refusal("unreadableFile", t("server.media.notSound"));
  }
  return { address: await storage.keep(file.path, file.address) };
}

async function storePhoto(
  storage: Storage,
  { path, extension, address }: ReceivedFile,
): Promise<StoredFile> {
  const { size, smallCopy } = await readPicture(path, extension);
  const smallPath = `${path}-small`;
  await writeFile(smallPath, smallCopy);
  const smallUrl = await storage.keep(smallPath, address.replace(`.${extension}`, "-small.jpg"));
  return { address: await storage.keep(path, address), photo: { ...size, smallUrl } };
}
