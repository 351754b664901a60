import { z } from "zod";
import { LIMITS } from "../limits";
import { count, fileAddress, id, instant, latitude, listOf, longitude, orNull } from "./fields";
import { syncedRow } from "./syncedRow";

export const trackPointSchema = z.object({
  lat: latitude,
  lng: longitude,
  t: instant,
  /** In metres. */
  accuracy: orNull(z.number().min(0)),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

const recording = z.object({
  id,
  startT: instant,
  endT: orNull(instant),
  photoIds: listOf(id, LIMITS.listLength).default([]),
});
export type Recording = z.infer<typeof recording>;

export const siteWalkFields = z.object({
  startedAt: instant,
  endedAt: orNull(instant),
  track: listOf(trackPointSchema, LIMITS.trackPoints).default([]),
  recordings: listOf(recording, LIMITS.listLength).default([]),
});
export const siteWalkSchema = syncedRow.extend(siteWalkFields.shape);
export type SiteWalk = z.infer<typeof siteWalkSchema>;

export const voiceNoteFields = z.object({
  siteWalkId: id,
  recordingId: id,
  recordedAt: instant,
  durationMs: count,
});
export const voiceNoteSchema = syncedRow.extend({
  ...voiceNoteFields.shape,
  remoteUrl: fileAddress,
});
export type VoiceNote = z.infer<typeof voiceNoteSchema>;
