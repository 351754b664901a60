import { writeFile } from "node:fs/promises";
import { Refusal, t, type FileEntity, type Photo, type Size } from "@plumbmark/shared";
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

/** Keeps a file if it is of its entity's kind. Drawings and layers are judged by their job. */
export async function storeFile(
  storage: Storage,
  entity: FileEntity,
  file: ReceivedFile,
): Promise<StoredFile> {
  if (entity === "photo") return storePhoto(storage, file);
  if (entity === "project") return storeLogo(storage, file);
  if (entity === "voiceNote" && !SOUND_TYPES.has(file.extension)) {
    throw new Refusal("unreadableFile", t("server.media.notSound"));
  }
  return { address: await storage.keep(file.path, file.address) };
}

async function storePhoto(storage: Storage, file: ReceivedFile): Promise<StoredFile> {
  const photo = await keepSmallCopy(storage, file);
  return { address: await storage.keep(file.path, file.address), photo };
}

/** Every report holds the logo inline, so only its small copy is kept. */
async function storeLogo(storage: Storage, file: ReceivedFile): Promise<StoredFile> {
  const { smallUrl } = await keepSmallCopy(storage, file);
  return { address: smallUrl };
}

/** Gives the copy's address, with the size of the original. */
async function keepSmallCopy(
  storage: Storage,
  { path, extension, address }: ReceivedFile,
): Promise<Size & { smallUrl: string }> {
  const { size, smallCopy } = await readPicture(path, extension);
  const smallPath = `${path}-small`;
  await writeFile(smallPath, smallCopy);
  const smallUrl = await storage.keep(smallPath, address.replace(`.${extension}`, "-small.jpg"));
  return { ...size, smallUrl };
}
