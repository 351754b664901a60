import {
  LIMITS,
  type LatLng,
  type Recording,
  type SiteWalk,
  type VoiceNote,
} from "@plumbmark/shared";
import type { Db } from "../../db/database";
import { fileOf } from "../../db/downloads";
import { getRow } from "../../db/rows";
import { findUpload } from "../../db/uploads";
import type { Audio, Images, PickedPhoto } from "../../device";
import type { Account } from "../account";
import { attachPhoto, importPhoto } from "../photos/localPhoto";
import { readContents } from "./contents";
import { endRecording } from "./walk";

export interface Frame {
  picked: PickedPhoto;
  /** From the track. A photo's own tags don't say how accurate their position is. */
  position: LatLng | null;
  /** Without it, the photo's own time counts. */
  takenAt?: string;
}

/** Adds a photo to the recording under way, and starts the next recording when that one is full. */
export async function addFrame(
  account: Account,
  images: Images,
  walk: SiteWalk,
  { picked, position, takenAt }: Frame,
): Promise<void> {
  const photo = await importPhoto(account, images, picked);
  const stamp = { takenAt: takenAt ?? photo.takenAt, lat: null, lng: null, ...position };
  await account.edit(walk.projectId, (editor) =>
    attachPhoto(editor, { ...photo, ...stamp }, { parentType: "siteWalk", parentId: walk.id }),
  );
  if (await isFull(account.database.db, walk.id))
    await endRecording(account, walk, { next: "recording" });
}

async function isFull(db: Db, walkId: string): Promise<boolean> {
  const walk = await getRow(db, "siteWalk", walkId);
  const recording = walk?.recordings.at(-1);
  if (!walk || !recording) return false;
  return (await readContents(db, walk, recording)).photos.length >= LIMITS.listLength;
}

export interface SpokenNote {
  recordedAt: string;
  stopAndSave(): Promise<void>;
}

export async function startVoiceNote(
  account: Account,
  audio: Audio,
  walk: SiteWalk,
  recording: Recording,
): Promise<SpokenNote> {
  const { clock, files, newId } = account.device;
  const microphone = await audio.record();
  const recordedAt = clock.now().toISOString();

  async function stopAndSave(): Promise<void> {
    const { uri, durationMs } = await microphone.stop();
    const id = newId();
    const path = `${account.folder}/voiceNotes/${id}.m4a`;
    await files.move(uri, path);
    await account.edit(walk.projectId, async (editor) => {
      const fields = { siteWalkId: walk.id, recordingId: recording.id, recordedAt, durationMs };
      await editor.create("voiceNote", fields, id);
      await editor.attachFile("voiceNote", id, path);
    });
  }

  return { recordedAt, stopAndSave };
}

/** The path of its file, which is downloaded if need be. Null while another phone has yet to upload it. */
export async function fetchVoiceNote(account: Account, note: VoiceNote): Promise<string | null> {
  const spokenHere = await findUpload(account.database.db, note.id);
  if (spokenHere) return spokenHere.path;
  const download = fileOf(note.id, note.remoteUrl, "");
  return download && account.sync.transfers.downloader.fetch(download);
}
