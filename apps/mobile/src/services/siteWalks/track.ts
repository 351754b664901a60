import {
  isAccurate,
  trackPointSchema,
  type LatLng,
  type Recording,
  type TrackPoint,
} from "@plumbmark/shared";
import { z } from "zod";
import type { Db } from "../../db/database";
import { listMemos, readMemo, writeMemo, type Memo } from "../../db/memos";
import type { Fix } from "../../device";
import { metresBetween } from "../maps/bounds";

const LEAST_STEP_MS = 5_000;
const LEAST_STEP_METRES = 2;
/** Far under what the server takes, since each update sends the track as it was and as it is. */
const MOST_POINTS = 2_000;
/** At a walking pace, an older fix is some 20 m behind. */
const FRESH_FOR_MS = 15_000;

export function pointAt({ lat, lng, accuracy }: Fix, moment: Date): TrackPoint {
  return {
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    accuracy: accuracy === null ? null : Math.ceil(accuracy),
    t: moment.toISOString(),
  };
}

/** Rough fixes and standing still add nothing to a track. */
export function extendsTrack(last: TrackPoint | null, point: TrackPoint): boolean {
  if (!isAccurate(point)) return false;
  if (!last) return true;
  const elapsedMs = Math.abs(Date.parse(point.t) - Date.parse(last.t));
  return elapsedMs >= LEAST_STEP_MS && metresBetween(last, point) >= LEAST_STEP_METRES;
}

export function isFresh(point: TrackPoint, now: Date): boolean {
  return now.getTime() - Date.parse(point.t) <= FRESH_FOR_MS;
}

/** Where a photo taken now is, if the latest fix can say. */
export function positionNow(latest: TrackPoint | null, now: Date): LatLng | null {
  if (!latest || !isAccurate(latest) || !isFresh(latest, now)) return null;
  return { lat: latest.lat, lng: latest.lng };
}

/** Evenly in time, so that thinning again later costs the morning no more than the afternoon. */
export function thinned(track: TrackPoint[], stepMs = LEAST_STEP_MS): TrackPoint[] {
  if (track.length <= MOST_POINTS) return track;
  const byStep = new Map(track.map((point) => [Math.floor(Date.parse(point.t) / stepMs), point]));
  return thinned([...byStep.values()], stepMs * 2);
}

export function trackDuring({ startT, endT }: Recording, track: TrackPoint[]): TrackPoint[] {
  return track.filter(({ t }) => t >= startT && (endT === null || t <= endT));
}

export function trackMetres(track: TrackPoint[]): number {
  return track.reduce(
    (sum, point, index) => sum + metresBetween(track[index - 1] ?? point, point),
    0,
  );
}

// Until its recording ends, a track waits in a memo for each minute, so a step is a small write.
function minuteMemo(walkId: string, instant = ""): Memo<TrackPoint[]> {
  const minute = instant.slice(0, "YYYY-MM-DDTHH:MM".length);
  return { key: `track/${walkId}/${minute}`, schema: z.array(trackPointSchema) };
}

export async function keepPoint(tx: Db, walkId: string, point: TrackPoint): Promise<void> {
  const memo = minuteMemo(walkId, point.t);
  await writeMemo(tx, memo, [...((await readMemo(tx, memo)) ?? []), point]);
}

/** The points that the walk's row doesn't hold yet, oldest first. */
export async function readKeptPoints(db: Db, walkId: string): Promise<TrackPoint[]> {
  const minutes = await listMemos(db, minuteMemo(walkId));
  return minutes.flat().sort((a, b) => Date.parse(a.t) - Date.parse(b.t));
}

export async function takeKeptPoints(tx: Db, walkId: string): Promise<TrackPoint[]> {
  const points = await readKeptPoints(tx, walkId);
  for (const [first] of await listMemos(tx, minuteMemo(walkId)))
    await writeMemo(tx, minuteMemo(walkId, first?.t), null);
  return points;
}
