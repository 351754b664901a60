import type { Photo, Recording, SiteWalk, TrackPoint, VoiceNote } from "@plumbmark/shared";
import type { Db } from "../../db/database";
import { listHanging } from "../../db/rows";
import { readKeptPoints, trackDuring } from "./track";

export interface RecordingContents {
  photos: Photo[];
  voiceNotes: VoiceNote[];
  track: TrackPoint[];
}

/** A recording lists its photos when it ends, so those that none lists are the last one's. */
function photosIn(recording: Recording, { recordings }: SiteWalk, photos: Photo[]): Photo[] {
  const listedBy = new Map(
    recordings.flatMap(({ id, photoIds }) => photoIds.map((photoId) => [photoId, id])),
  );
  return photos.filter(({ id }) => (listedBy.get(id) ?? recordings.at(-1)?.id) === recording.id);
}

export async function readContents(
  db: Db,
  walk: SiteWalk,
  recording: Recording,
): Promise<RecordingContents> {
  const photos = await listHanging(db, walk.projectId, "photo", [walk.id]);
  const voiceNotes = await listHanging(db, walk.projectId, "voiceNote", [walk.id]);
  return {
    photos: photosIn(recording, walk, photos),
    voiceNotes: voiceNotes.filter(({ recordingId }) => recordingId === recording.id),
    track: trackDuring(recording, [...walk.track, ...(await readKeptPoints(db, walk.id))]),
  };
}

/** When anything was last recorded. */
export function lastActivity(
  { startT }: Recording,
  { photos, voiceNotes, track }: RecordingContents,
): string {
  const instants = [
    ...photos.map(({ takenAt }) => takenAt),
    ...voiceNotes.map(({ recordedAt }) => recordedAt),
    ...track.map(({ t }) => t),
  ];
  return instants.reduce((latest, instant) => (instant > latest ? instant : latest), startT);
}
