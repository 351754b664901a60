import { z } from "zod";
import type { Db } from "../../db/database";
import { readMemo, writeMemo, type Memo } from "../../db/memos";
import type { Editor } from "../../sync/editor";
import type { Account } from "../account";
import { attachPhoto, localPhotoSchema, type LocalPhoto, type PhotoParent } from "./localPhoto";

// A tray holds the photos of a form that isn't saved yet. It outlives the app being killed.

function trayMemo(tray: string): Memo<LocalPhoto[]> {
  return { key: `tray/${tray}`, schema: z.array(localPhotoSchema) };
}

export async function readTray(db: Db, tray: string): Promise<LocalPhoto[]> {
  return (await readMemo(db, trayMemo(tray))) ?? [];
}

/** The files of photos that the change leaves out are removed. */
export async function changeTray(
  { database, device }: Account,
  tray: string,
  change: (photos: LocalPhoto[]) => LocalPhoto[],
): Promise<void> {
  const dropped = await database.write("memos", async (tx) => {
    const before = await readTray(tx, tray);
    const after = change(before);
    await writeMemo(tx, trayMemo(tray), after.length > 0 ? after : null);
    return before.filter((photo) => !after.some(({ id }) => id === photo.id));
  });
  for (const { path } of dropped) await device.files.remove(device.files.uriOf(path));
}

/** Empties the tray onto a row, in the transaction that saves the form. */
export async function attachTray(editor: Editor, tray: string, parent: PhotoParent): Promise<void> {
  for (const photo of await readTray(editor.tx, tray)) await attachPhoto(editor, photo, parent);
  await writeMemo(editor.tx, trayMemo(tray), null);
}
