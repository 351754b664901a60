import { Refusal, t, type Recording, type SiteWalk } from "@plumbmark/shared";
import { getRow } from "../../db/rows";
import type { Account } from "../account";
import { lastActivity, readContents } from "./contents";
import { takeKeptPoints, thinned } from "./track";

function newRecording({ device }: Account): Recording {
  return { id: device.newId(), startT: device.clock.now().toISOString(), endT: null, photoIds: [] };
}

export function startWalk(account: Account, projectId: string): Promise<SiteWalk> {
  const recording = newRecording(account);
  return account.edit(projectId, (editor) =>
    editor.create("siteWalk", { startedAt: recording.startT, recordings: [recording] }),
  );
}

export interface Ending {
  next: "recording" | "finish";
  /** The app was closed during the recording, which therefore ended when it last recorded anything. */
  wasInterrupted?: boolean;
}

/** Ends the recording under way. Its track and its list of photos go into the walk in one change. */
export function endRecording(
  account: Account,
  { id: walkId, projectId }: Pick<SiteWalk, "id" | "projectId">,
  { next, wasInterrupted }: Ending,
): Promise<SiteWalk> {
  return account.edit(projectId, async (editor) => {
    const walk = await getRow(editor.tx, "siteWalk", walkId);
    if (!walk) throw new Refusal("notFound", t("general.absent"));
    const current = walk.recordings.at(-1) ?? newRecording(account);
    const contents = await readContents(editor.tx, walk, current);
    const endT = wasInterrupted
      ? lastActivity(current, contents)
      : account.device.clock.now().toISOString();
    const photoIds = contents.photos.map(({ id }) => id);
    const recordings = [...walk.recordings.slice(0, -1), { ...current, endT, photoIds }];
    const track = thinned([...walk.track, ...(await takeKeptPoints(editor.tx, walk.id))]);

    return editor.update(
      "siteWalk",
      walk,
      next === "finish"
        ? { track, recordings, endedAt: endT }
        : { track, recordings: [...recordings, newRecording(account)] },
    );
  });
}
