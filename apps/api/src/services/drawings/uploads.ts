import { randomUUID } from "node:crypto";
import { tables, type Upload } from "@plumbmark/db";
import { entityRow, type Access, type EntityRow } from "@plumbmark/shared";
import { and, desc, eq } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { newUpdateEntry } from "../projects/newRows";
import type { LockedProject, ProjectView } from "../projects/transactions";

const { upload } = tables;

type UploadOwner = Pick<Upload, "entity" | "entityId">;

/** Every file that was sent for a drawing or a layer, the latest first. */
export function findUploads(
  { tx }: ProjectView,
  { entity, entityId }: UploadOwner,
): Promise<Upload[]> {
  return tx
    .select()
    .from(upload)
    .where(and(eq(upload.entity, entity), eq(upload.entityId, entityId)))
    .orderBy(desc(upload.sequence));
}

/** The same bytes again change nothing, unless they failed: a converter may have been set up. */
export async function queueConversion(
  { jobs }: Dependencies,
  project: LockedProject,
  sender: Access,
  subject: EntityRow<Upload["entity"]>,
  fileUrl: string,
): Promise<void> {
  const { entity, row } = subject;
  const owner = { entity, entityId: row.id };
  const [latest] = await findUploads(project, owner);
  if (latest?.fileUrl === fileUrl && latest.state !== "failed") return;

  const id = randomUUID();
  await project.tx.insert(upload).values({ ...owner, id, projectId: project.projectId, fileUrl });
  await jobs.add(project.tx, "conversion", [id]);
  const updatedAt = project.now.toISOString();
  await project.save([
    entityRow(entity, { ...row, state: "processing", error: null, updatedAt }),
    newUpdateEntry(project, sender, subject, { fileUrl: { from: row.fileUrl, to: fileUrl } }),
  ]);
}
