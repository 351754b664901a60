import { useState } from "react";
import type { Db } from "../../../db/database";
import { listDownloaded } from "../../../db/downloads";
import { getRow } from "../../../db/rows";
import { useLocalQuery } from "../../../hooks/useLocalQuery";

/** Signal may end between the news of a new version and its tiles. The one before it still serves. */
async function findNewestOnPhone(db: Db, drawingId: string): Promise<number | null> {
  const drawing = await getRow(db, "drawing", drawingId);
  if (!drawing) return null;
  const versions = [drawing, ...drawing.earlierVersions].sort((a, b) => b.version - a.version);
  const onPhone = await listDownloaded(
    db,
    versions.flatMap(({ tilesUrl }) => tilesUrl ?? []),
  );
  return (versions.find(({ tilesUrl }) => onPhone.includes(tilesUrl ?? "")) ?? drawing).version;
}

/** The version that a drawing opens on. It stays, so that no sync swaps the sheet under a thumb. */
export function useOpenedVersion(drawingId: string): number | undefined {
  const newest = useLocalQuery(["newestOnPhone", drawingId], (db) =>
    findNewestOnPhone(db, drawingId),
  );
  const [opened, setOpened] = useState<number>();
  if (opened === undefined && newest) setOpened(newest);
  return opened;
}
