import { join } from "node:path";
import type { Readable } from "node:stream";
import { findFileOwner, MAX_FILE_BYTES, Refusal, t } from "@plumbmark/shared";
import type { Access, EntityRow, FileEntity, UploadFields } from "@plumbmark/shared";
import type { Dependencies } from "../../dependencies";
import { queueConversion } from "../drawings/uploads";
import { accessOf } from "../projects/membership";
import { newUpdateEntry } from "../projects/newRows";
import {
  readProject,
  writeProject,
  type LockedProject,
  type ProjectView,
} from "../projects/transactions";
import { fileAddress } from "./fileAddress";
import { extensionByContent } from "./fileTypes";
import { receiveBytes } from "./receiveBytes";
import { storeFile, type StoredFile } from "./storeFile";

type FileRow = EntityRow<FileEntity>;

/** Stores the file of a row and gives its address. The project is locked only for the last step. */
export async function receiveUpload(
  dependencies: Dependencies,
  userId: string,
  fields: UploadFields,
  content: Readable,
): Promise<string> {
  const { storage } = dependencies;
  // Asked first too, so that nothing is stored for someone who may not send it.
  const owner = await readProject(dependencies, fields.projectId, async (project) =>
    needOwner(project, await accessOf(project, userId), fields),
  );

  const file = await storage.withScratch(async (folder) => {
    const path = join(folder, "upload");
    const digest = await receiveBytes(content, path, MAX_FILE_BYTES[fields.entity]);
    const extension = await extensionByContent(path);
    const address = fileAddress(fields, `${digest}.${extension}`);
    checkMayReplace(owner, address);
    return storeFile(storage, fields.entity, { path, extension, address });
  });

  await writeProject(dependencies, fields.projectId, async (project) => {
    const sender = await accessOf(project, userId);
    const subject = await needOwner(project, sender, fields);
    checkMayReplace(subject, file.address);
    await attach(dependencies, project, sender, subject, file);
  });
  return file.address;
}

async function needOwner(
  project: ProjectView,
  sender: Access,
  { entity, entityId }: UploadFields,
): Promise<FileRow> {
  const owner = await findFileOwner(project.ledger, sender, entity, entityId);
  if (owner.entity === "mapLayer" && owner.row.kind !== "gis") {
    throw new Refusal("invalid", t("server.media.layerTakesNoFile"));
  }
  return owner;
}

function checkMayReplace({ row }: FileRow, address: string): void {
  if ("remoteUrl" in row && row.remoteUrl !== null && row.remoteUrl !== address) {
    throw new Refusal("conflict", t("server.media.cannotReplace"));
  }
}

async function attach(
  dependencies: Dependencies,
  project: LockedProject,
  sender: Access,
  subject: FileRow,
  { address, photo }: StoredFile,
): Promise<void> {
  const { entity, row } = subject;
  if (entity === "drawing" || entity === "mapLayer") {
    await queueConversion(dependencies, project, sender, subject, address);
  }
  if (entity === "project" && row.logoUrl !== address) {
    const now = project.now.toISOString();
    // Dated, so that an earlier removal that arrives late doesn't take this logo away.
    const editTimes = { ...row.editTimes, logoUrl: now };
    await project.save([
      { entity, row: { ...row, logoUrl: address, updatedAt: now, editTimes } },
      newUpdateEntry(project, sender, subject, { logoUrl: { from: row.logoUrl, to: address } }),
    ]);
  }
  if (entity === "voiceNote" && row.remoteUrl === null) {
    await project.save([{ entity, row: { ...row, remoteUrl: address } }]);
  }
  if (entity === "photo" && row.remoteUrl === null) {
    await project.save([{ entity, row: { ...row, ...photo, remoteUrl: address } }]);
  }
}
