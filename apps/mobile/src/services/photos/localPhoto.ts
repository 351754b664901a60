import { photoFields, type Photo, type Size } from "@plumbmark/shared";
import { z } from "zod";
import { copyOf } from "../../db/downloads";
import { findUpload } from "../../db/uploads";
import type { Images, JpegOptions, PickedPhoto } from "../../device";
import type { Editor } from "../../sync/editor";
import type { Account } from "../account";
import { readPosition, readTakenAt } from "./exif";

const PHOTO_LONG_EDGE = 2048;
const PHOTO_QUALITY = 0.8;

/** A photo whose file is safe on the phone, but which belongs to no row yet. */
export const localPhotoSchema = photoFields
  .omit({ parentType: true, parentId: true, showsFix: true })
  .extend({ id: z.string(), path: z.string() });
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

export const photoParentSchema = photoFields.pick({
  parentType: true,
  parentId: true,
  showsFix: true,
});
export type PhotoParent = z.input<typeof photoParentSchema>;

/** Shrinks by the long edge, and never enlarges. */
export function shrinkTo(longEdge: number): JpegOptions["resize"] {
  return ({ width, height }: Size) => {
    if (Math.max(width, height) <= longEdge) return null;
    return width >= height ? { width: longEdge } : { height: longEdge };
  };
}

function newPhotoFile({ device, folder }: Account): { id: string; path: string } {
  const id = device.newId();
  return { id, path: `${folder}/photos/${id}.jpg` };
}

/** Compresses what the camera or the gallery gave, and moves it out of the cache. */
export async function importPhoto(
  account: Account,
  images: Images,
  picked: PickedPhoto,
): Promise<LocalPhoto> {
  const { files, clock } = account.device;
  const file = newPhotoFile(account);
  const { uri, width, height } = await images.toJpeg(picked.uri, {
    resize: shrinkTo(PHOTO_LONG_EDGE),
    quality: PHOTO_QUALITY,
  });
  await files.move(uri, file.path);
  await files.remove(picked.uri);
  const takenAt = readTakenAt(picked.exif) ?? clock.now().toISOString();
  return localPhotoSchema.parse({ ...file, width, height, takenAt, ...readPosition(picked.exif) });
}

/**
 * The path of a photo's file, which is downloaded if need be. Null while another phone has yet to
 * upload it. Throws an ApiError without signal.
 */
export async function fetchPhoto(
  account: Account,
  photo: Photo,
  size: "small" | "full",
): Promise<string | null> {
  const takenHere = await findUpload(account.database.db, photo.id);
  if (takenHere) return takenHere.path;
  const download = copyOf(photo, size);
  return download && account.sync.transfers.downloader.fetch(download);
}

/** A copy for another row, since a photo is seen only by those who see its own row. As fetchPhoto. */
export async function copyPhoto(account: Account, photo: Photo): Promise<LocalPhoto | null> {
  const { files } = account.device;
  const path = await fetchPhoto(account, photo, "full");
  if (path === null) return null;
  const file = newPhotoFile(account);
  await files.copy(files.uriOf(path), file.path);
  return localPhotoSchema.parse({ ...photo, ...file });
}

/** Makes the photo's row, and queues its file. */
export async function attachPhoto(
  editor: Editor,
  { id, path, ...fields }: LocalPhoto,
  parent: PhotoParent,
): Promise<void> {
  await editor.create("photo", { ...fields, ...parent }, id);
  await editor.attachFile("photo", id, path);
}
