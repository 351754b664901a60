import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import type { Readable } from "node:stream";
import { notFound } from "@plumbmark/shared";
import type { Dependencies } from "../../dependencies";
import { needVisible } from "../projects/membership";
import { readProject } from "../projects/transactions";
import { fileAddress, type FileLocation } from "./fileAddress";

export async function openFile(
  dependencies: Dependencies,
  userId: string,
  location: FileLocation,
): Promise<{ size: number; content: Readable }> {
  const { projectId, entity, entityId, name } = location;
  await readProject(dependencies, projectId, (project) =>
    needVisible(project, userId, entity, entityId),
  );

  const path = dependencies.storage.pathOf(fileAddress(location, name));
  const { size } = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT" ? notFound(entity) : error;
  });
  return { size, content: createReadStream(path) };
}
