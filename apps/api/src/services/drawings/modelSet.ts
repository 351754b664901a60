import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import type { Discipline, Drawing } from "@plumbmark/shared";
import type { Dependencies } from "../../dependencies";
import { fileAddress } from "../media/fileAddress";
import { newServerRow } from "../projects/newRows";
import type { LockedProject } from "../projects/transactions";

/** Makes the project's model set, and its manifest, agree with the project's model drawings. */
export async function refreshModelSet(
  { storage }: Dependencies,
  project: LockedProject,
): Promise<void> {
  const { projectId, source, now } = project;
  const drawings = await source.find("drawing", "format", ["ifc", "rvt"]);
  const disciplines = drawings.sort(byNameThenId).flatMap(asDiscipline);
  const [stored] = await source.find("modelSet", "projectId", [projectId]);
  if (isDeepStrictEqual(disciplines, stored?.disciplines ?? [])) return;

  const modelSet = stored ?? newServerRow(project);
  const assembledUrl = fileAddress(
    { projectId, entity: "modelSet", entityId: modelSet.id },
    `${randomUUID()}.json`,
  );
  await storage.withScratch(async (folder) => {
    const path = join(folder, "manifest");
    await writeFile(path, JSON.stringify({ disciplines }));
    await storage.keep(path, assembledUrl);
  });
  await project.save([
    {
      entity: "modelSet",
      row: { ...modelSet, disciplines, assembledUrl, updatedAt: now.toISOString() },
    },
  ]);
}

function byNameThenId(a: Drawing, b: Drawing): number {
  return a.name.localeCompare(b.name) || a.id.localeCompare(b.id);
}

function asDiscipline({
  id,
  name,
  deleted,
  fileUrl,
  modelUrl,
  modelOrigin,
}: Drawing): Discipline[] {
  if (deleted || fileUrl === null || modelUrl === null || modelOrigin === null) return [];
  return [{ drawingId: id, name, fileUrl, modelUrl, origin: modelOrigin }];
}
