import { t, type Drawing } from "@plumbmark/shared";
import type { Db } from "../../../db/database";
import { listDownloaded } from "../../../db/downloads";
import { listRows } from "../../../db/rows";
import type { Upload } from "../../../db/schema";
import { listUnsentUploads } from "../../../db/uploads";

// What most needs telling comes first.
const STAGES = ["failed", "waiting", "processing", "notDownloaded", "readyOffline"] as const;

export interface DrawingStatus {
  drawingId: string;
  stage: (typeof STAGES)[number];
  /** Why it failed. */
  cause?: string;
}

export interface DrawingOnPhone extends Drawing {
  status: DrawingStatus;
}

/** The project's drawings, oldest first, each with how far its latest file has got. */
export async function listDrawings(db: Db, projectId: string): Promise<DrawingOnPhone[]> {
  const drawings = await listRows(db, projectId, "drawing");
  const unsent = await listUnsentUploads(db);
  const latestUploads = new Map(unsent.map((upload) => [upload.entityId, upload]));
  const downloaded = new Set(await listDownloaded(db, drawings.map(convertedUrl)));
  return drawings.map((drawing) => ({
    ...drawing,
    status: {
      drawingId: drawing.id,
      ...stageOf(drawing, latestUploads.get(drawing.id), downloaded.has(convertedUrl(drawing))),
    },
  }));
}

/** Some version of it has been converted, so there is something to show. */
export function isViewable(drawing: Drawing): boolean {
  return convertedUrl(drawing) !== "";
}

/** The status to show for several drawings that share one row. */
export function mostPressing(drawings: DrawingOnPhone[]): DrawingStatus | undefined {
  const statuses = drawings.map(({ status }) => status);
  return statuses.sort((a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage))[0];
}

function convertedUrl({ tilesUrl, modelUrl }: Drawing): string {
  return tilesUrl ?? modelUrl ?? "";
}

function stageOf(
  drawing: Drawing,
  upload: Upload | undefined,
  isDownloaded: boolean,
): Omit<DrawingStatus, "drawingId"> {
  if (upload?.state === "pending") return { stage: "waiting" };
  if (upload) return { stage: "failed", cause: explain(drawing, upload.message) };
  if (drawing.state === "failed")
    return { stage: "failed", cause: explain(drawing, drawing.error) };
  if (drawing.state === "processing") return { stage: "processing" };
  return { stage: isDownloaded ? "readyOffline" : "notDownloaded" };
}

function explain(drawing: Drawing, message: string | null): string {
  const cause = message ?? t("drawings.uploadFailed");
  return isViewable(drawing)
    ? t("drawings.staysInUse", { cause, version: drawing.version })
    : cause;
}
