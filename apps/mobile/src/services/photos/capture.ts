import { z } from "zod";
import { readMemo, writeMemo, type Memo } from "../../db/memos";
import type { Device, PickedPhoto } from "../../device";
import type { Account } from "../account";
import { attachPhoto, importPhoto, photoParentSchema } from "./localPhoto";
import { changeTray } from "./tray";

const photoTargetSchema = z.union([
  z.object({ tray: z.string() }),
  z.object({ projectId: z.string(), parent: photoParentSchema }),
]);

/** Where new photos go: into an unsaved form's tray, or straight onto a row. */
export type PhotoTarget = z.input<typeof photoTargetSchema>;

const openTargetMemo: Memo<PhotoTarget> = { key: "photoTarget", schema: photoTargetSchema };

type PhotoDevice = Pick<Device, "camera" | "images">;

export async function capturePhotos(
  account: Account,
  device: PhotoDevice,
  source: "camera" | "gallery",
  target: PhotoTarget,
): Promise<void> {
  const { db } = account.database;
  const { camera } = device;
  // Android may kill the app while the camera is open.
  await writeMemo(db, openTargetMemo, target);
  const picking =
    source === "camera" ? camera.takePhoto() : camera.pickFromGallery({ multiple: true });
  const picked = await picking.finally(() => writeMemo(db, openTargetMemo, null));
  await deliver(account, device, picked, target);
}

/** Delivers the photo that was being taken when the app was killed. */
export async function recoverPhotos(account: Account, device: PhotoDevice): Promise<void> {
  const { db } = account.database;
  const target = await readMemo(db, openTargetMemo);
  if (!target) return;
  await writeMemo(db, openTargetMemo, null);
  await deliver(account, device, await device.camera.recoverPhotos(), target);
}

async function deliver(
  account: Account,
  { images }: PhotoDevice,
  picked: PickedPhoto[],
  target: PhotoTarget,
): Promise<void> {
  // One at a time: a decoded photo takes some 50 MB.
  for (const original of picked) {
    const photo = await importPhoto(account, images, original);
    if ("tray" in target) await changeTray(account, target.tray, (photos) => [...photos, photo]);
    else
      await account.edit(target.projectId, (editor) => attachPhoto(editor, photo, target.parent));
  }
}
