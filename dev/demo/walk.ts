import { randomUUID } from "node:crypto";
import type { FileEntity, Point, PushItem, Recording, TrackPoint } from "@plumbmark/shared";
import { onGround } from "./ground";
import { create, daysAgo } from "./person";
import { drawnPhoto, type Surface } from "./photos";
import type { Team } from "./team";
import { TONE_MS, toneWav } from "./tone";

const STEP_MS = 50_000;

/** A spot on the way, and what was photographed there. */
type Step = Point & { shows?: Surface };

const ROUTES: Step[][] = [
  [
    { x: 12, y: -17 },
    { x: 11, y: -9 },
    { x: 10, y: -3, shows: "door" },
    { x: 3, y: -4 },
    { x: -3, y: -2, shows: "wall" },
    { x: -4, y: 9 },
    { x: -2, y: 19, shows: "tiles" },
  ],
  [
    { x: 1, y: 20 },
    { x: 9, y: 18, shows: "wall" },
    { x: 18, y: 20 },
    { x: 27, y: 19 },
    { x: 26, y: 8, shows: "door" },
    { x: 28, y: -3 },
    { x: 15, y: -6 },
  ],
];

/** Yesterday's walk round the building: two recordings, each with photos and a voice note. */
export async function addWalk({ supervisor }: Team): Promise<void> {
  const walkId = randomUUID();
  const startedAt = daysAgo(1);
  const timeAt = (step: number): string =>
    new Date(Date.parse(startedAt) + step * STEP_MS).toISOString();
  const track: TrackPoint[] = [];
  const recordings: Recording[] = [];
  const files: { item: PushItem; entity: FileEntity; content: Uint8Array }[] = [];

  for (const route of ROUTES) {
    const startT = timeAt(track.length);
    const endT = timeAt(track.length + route.length - 1);
    const recording: Recording = { id: randomUUID(), startT, endT, photoIds: [] };
    for (const step of route) {
      const position = onGround(step);
      const takenAt = timeAt(track.length);
      track.push({ ...position, t: takenAt, accuracy: 5 });
      if (!step.shows) continue;
      const item = create(
        "photo",
        { parentType: "siteWalk", parentId: walkId, takenAt, ...position },
        takenAt,
      );
      recording.photoIds.push(item.entityId);
      files.push({
        item,
        entity: "photo",
        content: await drawnPhoto(step.shows, { hasFlaw: true }),
      });
    }
    const note = {
      siteWalkId: walkId,
      recordingId: recording.id,
      recordedAt: endT,
      durationMs: TONE_MS,
    };
    files.push({ item: create("voiceNote", note, endT), entity: "voiceNote", content: toneWav() });
    recordings.push(recording);
  }

  const walk = create(
    "siteWalk",
    { startedAt, endedAt: timeAt(track.length), track, recordings },
    startedAt,
  );
  await supervisor.push([{ ...walk, entityId: walkId }, ...files.map(({ item }) => item)]);
  for (const { item, entity, content } of files)
    await supervisor.upload(entity, item.entityId, content);
}
