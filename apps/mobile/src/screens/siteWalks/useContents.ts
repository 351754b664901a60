import type { Recording, SiteWalk } from "@plumbmark/shared";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { readContents, type RecordingContents } from "../../services/siteWalks/contents";

export function useContents(walk: SiteWalk, recording: Recording): RecordingContents | undefined {
  // Ending a recording moves its track into the walk's row, which must then be read anew.
  return useLocalQuery(["recording", recording.id, recording.endT], (db) =>
    readContents(db, walk, recording),
  );
}
