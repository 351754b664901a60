import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { findFileOwner, MAX_FILE_BYTES, Refusal, t } from "@plumbmark/shared";
import type { EntityRow, FileEntity, Photo, UploadFields } from "@plumbmark/shared";
import type { Dependencies } from "../../dependencies";
import { queueConversion } from "../drawings/uploads";
import { accessOf } from "../projects/membership";
import {
  readProject,
  writeProject,
  type LockedProject,
  type ProjectView,
} from "../projects/transactions";
import { fileAddress } from "./fileAddress";
import { extensionByContent, SOUND_TYPES } from "./fileTypes";
import { readPicture } from "./pictures";
import { receiveBytes } from "./receiveBytes";
import type { Storage } from "./storage";

type FileRow = EntityRow<FileEntity>;

interface StoredFile {
  address: string;
  photo?: Pick<Photo, "width" | "height" | "smallUrl">;
}

/** Stores the file of a row and gives its address. The project is locked only for the last step. */
export async function receiveUpload(
  dependencies: Dependencies,
  userId: string,
  fields: UploadFields,
  content: Readable,
): Promise<string> {
  const { storage } = dependencies;
  // Asked first too, so that nothing is stored for someone who may not send it.
  await readProject(dependencies, fields.projectId, (project) =>
    needOwner(project, userId, fields),
  );

  const file = await storage.withScratch((folder) => storeFile(storage, folder, fields, content));

  await writeProject(dependencies, fields.projectId, async (project) => {
    const subject = await needOwner(project, userId, fields);
    await attach(dependencies, project, subject, file);
  });
  return file.address;
}

async function needOwner(
  project: ProjectView,
  userId: string,
  { entity, entityId }: UploadFields,
): Promise<FileRow> {
  const owner = await findFileOwner(
    project.ledger,
    await accessOf(project, userId),
    entity,
    entityId,
  );
  if (owner.entity === "mapLayer" && owner.row.kind !== "gis") {
    throw new Refusal("invalid", t("server.media.layerTakesNoFile"));
  }
  return owner;
}

async function storeFile(
  storage: Storage,
  folder: string,
  fields: UploadFields,
  content: Readable,
): Promise<StoredFile> {
  const path = join(folder, "upload");
  const digest = await receiveBytes(content, path, MAX_FILE_BYTES[fields.entity]);
  const extension = await extensionByContent(path);
  const file: StoredFile = { address: fileAddress(fields, `${digest}.${extension}`) };

  if (fields.entity === "voiceNote" && !SOUND_TYPES.has(extension)) {
    throw new Refusal("unreadableFile", t("server.media.notSound"));
  }
  if (fields.entity === "project") await readPicture(path, extension);
  if (fields.entity === "photo") {
    const { size, smallCopy } = await readPicture(path, extension);
    const smallPath = join(folder, "small");
    await writeFile(smallPath, smallCopy);
    const smallUrl = await storage.keep(smallPath, fileAddress(fields, `${digest}-small.jpg`));
    file.photo = { ...size, smallUrl };
  }

  await storage.keep(path, file.address);
  return file;
}

async function attach(
  dependencies: Dependencies,
  project: LockedProject,
  subject: FileRow,
  { address, photo }: StoredFile,
): Promise<void> {
  const { entity, row } = subject;
  if ("remoteUrl" in row && row.remoteUrl !== null && row.remoteUrl !== address) {
    throw new Refusal("conflict", t("server.media.cannotReplace"));
  }

  if (entity === "drawing" || entity === "mapLayer") {
    await queueConversion(dependencies, project, subject, address);
  }
  if (entity === "project" && row.logoUrl !== address) {
    await project.save([{ entity, row: { ...row, logoUrl: address } }]);
  }
  if (entity === "voiceNote" && row.remoteUrl === null) {
    await project.save([{ entity, row: { ...row, remoteUrl: address } }]);
  }
  if (entity === "photo" && row.remoteUrl === null) {
    await project.save([{ entity, row: { ...row, ...photo, remoteUrl: address } }]);
  }
}
