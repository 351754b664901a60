import { projectSource } from "@plumbmark/db";
import { pinOf, versionOf, type Drawing, type Photo, type Task } from "@plumbmark/shared";
import type { Dependencies } from "../../../dependencies";
import { drawMarkedPhoto } from "./markedPhoto";
import { drawPinCrop } from "./pinCrop";

const MAX_PHOTOS = 4;

interface PictureSources {
  task: Task;
  drawing: Drawing | undefined;
  /** The latest first. */
  photos: Photo[];
}

export interface TaskPictures {
  place: { drawingName: string; jpeg: Buffer } | null;
  photos: { showsFix: boolean; jpeg: Buffer }[];
  photosToCome: number;
}

export async function findPictureSources(
  { db }: Dependencies,
  task: Task,
): Promise<PictureSources> {
  const source = projectSource(db, task.projectId);
  const [drawing] = task.drawingId ? await source.find("drawing", "id", [task.drawingId]) : [];
  const photos = (await source.find("photo", "rootId", [task.id]))
    .filter((photo) => !photo.deleted)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return { task, drawing, photos };
}

export function isStillUploading({ photos }: PictureSources): boolean {
  return photos.slice(0, MAX_PHOTOS).some((photo) => photo.smallUrl === null);
}

/** All the recipients of a change get the same pictures, so they are drawn once. */
export function picturesOf(
  dependencies: Dependencies,
  sources: PictureSources,
): Promise<TaskPictures> {
  return dependencies.recentPictures(JSON.stringify(sources), () =>
    drawPictures(dependencies, sources),
  );
}

/** A picture that can't be made is left out, and the mail goes without it. */
async function drawPictures(
  { storage, log }: Dependencies,
  { task, drawing, photos }: PictureSources,
): Promise<TaskPictures> {
  const leaveOut = (err: unknown): void =>
    log.warn({ err, taskId: task.id }, "A mail goes without one of its pictures");
  const photosToCome = photos.filter((photo) => photo.smallUrl === null).length;
  const pictures: TaskPictures = { place: null, photos: [], photosToCome };

  const pin = pinOf(task);
  if (drawing && pin) {
    const sheet = versionOf(drawing, task.drawingVersion);
    const jpeg = await drawPinCrop(storage, sheet, pin, task.status).catch(leaveOut);
    if (jpeg) pictures.place = { drawingName: drawing.name, jpeg };
  }

  for (const { smallUrl, markupJson, showsFix } of photos) {
    if (smallUrl === null || pictures.photos.length === MAX_PHOTOS) continue;
    const jpeg = await drawMarkedPhoto(storage.pathOf(smallUrl), markupJson).catch(leaveOut);
    if (jpeg) pictures.photos.push({ showsFix, jpeg });
  }
  return pictures;
}
