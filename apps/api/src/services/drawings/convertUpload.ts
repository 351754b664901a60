import type { Conversion } from "@plumbmark/convert";
import { tables, type Upload } from "@plumbmark/db";
import { entityRow, t } from "@plumbmark/shared";
import { eq } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import type { JobResult } from "../jobs/worker";
import { writeProject, type LockedProject } from "../projects/transactions";
import { withClaimOn } from "./claims";
import { keepResult, type KeptResult } from "./keepResult";
import { refreshModelSet } from "./modelSet";
import { findUploads } from "./uploads";
import { findMisfit, saveVersions } from "./versions";

// So that a file which takes its server down with it isn't tried for ever.
const MAX_STARTS = 3;

/** The job that turns an uploaded file into a drawing's next version, or a GIS layer's shapes. */
export function convertUpload(
  dependencies: Dependencies,
  uploadId: string,
  signal: AbortSignal,
): Promise<JobResult> {
  const { storage } = dependencies;
  return withClaimOn(dependencies, uploadId, async (upload) => {
    const result = await storage.withScratch(async (outputDir) =>
      keepResult(storage, upload, await convertFile(dependencies, upload, outputDir, signal)),
    );
    await writeProject(dependencies, upload.projectId, async (project) => {
      await settle(project, upload, result);
      if (result.outcome === "versions") await refreshModelSet(dependencies, project);
    });
  });
}

async function convertFile(
  { convert, storage, settings }: Dependencies,
  upload: Upload,
  outputDir: string,
  signal: AbortSignal,
): Promise<Conversion> {
  if (upload.starts > MAX_STARTS) {
    return { outcome: "failed", message: t("server.drawing.interrupted") };
  }

  const job = {
    kind: upload.entity,
    inputPath: storage.pathOf(upload.fileUrl),
    outputDir,
    rvtToIfcCommand: settings.RVT_TO_IFC_COMMAND,
  };
  return convert(job, { signal });
}

/**
 * Uploads may finish in any order. The row ends on the latest file that worked, and its state is
 * that of the latest file.
 */
async function settle(project: LockedProject, upload: Upload, result: KeptResult): Promise<void> {
  const uploads = await findUploads(project, upload);
  if (!uploads.some(({ id, state }) => id === upload.id && state === "processing")) return;

  const later = uploads.filter(({ sequence }) => sequence > upload.sequence);
  const isOvertaken = later.some(({ state }) => state === "ready");
  const error = isOvertaken ? null : await useResult(project, upload, result);
  const state = error === null ? "ready" : "failed";
  await project.tx.update(tables.upload).set({ state }).where(eq(tables.upload.id, upload.id));
  if (later.length > 0) return;

  const row = await project.ledger.need(upload.entity, upload.entityId);
  await project.save([entityRow(upload.entity, { ...row, state, error })]);
}

/** Puts the result on its row. Gives the cause if it can't be used, and null if it was. */
async function useResult(
  project: LockedProject,
  { entityId, fileUrl }: Upload,
  result: KeptResult,
): Promise<string | null> {
  if (result.outcome === "failed") return result.message;

  if (result.outcome === "shapes") {
    const layer = await project.ledger.need("mapLayer", entityId);
    await project.save([
      { entity: "mapLayer", row: { ...layer, fileUrl, geoJsonUrl: result.geoJsonUrl } },
    ]);
    return null;
  }

  const drawing = await project.ledger.need("drawing", entityId);
  const misfit = findMisfit(drawing, result.pages);
  if (misfit === null) await saveVersions(project, drawing, result.pages);
  return misfit;
}
