import {
  entityRow,
  findFileOwner,
  findVisible,
  notFound,
  parseOrRefuse,
  Refusal,
  uploadFieldsSchema,
} from "@plumbmark/shared";
import type { EntityName, FileEntity, User } from "@plumbmark/shared";
import { createHash } from "node:crypto";
import { enterProject, type Routes, type World } from "./route";

// Nothing is converted here: a photo is its own small copy, and a drawing stays "processing".
const ADDRESS_FIELDS: Record<FileEntity, string[]> = {
  photo: ["remoteUrl", "smallUrl"],
  voiceNote: ["remoteUrl"],
  drawing: ["fileUrl"],
  mapLayer: ["fileUrl"],
  project: ["logoUrl"],
};

/** Keeps a row's file, and gives its address. */
export function storeFile(world: World, entity: FileEntity, entityId: string, bytes: Uint8Array) {
  const address = `/media/${entity}/${entityId}/${createHash("sha1").update(bytes).digest("hex")}`;
  world.files.set(address, bytes);
  return address;
}

export function mediaRoutes(world: World): Routes {
  const { store } = world;

  async function needVisible(user: User, entity: EntityName, id: string) {
    const stored = store.rows(entity).find((row) => row.id === id);
    if (!stored) throw notFound(entity);
    const { ledger, access } = await enterProject(world, user, stored.projectId);
    if (!(await findVisible(ledger, access, entity, id))) throw notFound(entity);
    return stored;
  }

  return {
    async "POST /media"({ input, file, user }) {
      const { projectId, entity, entityId } = parseOrRefuse(uploadFieldsSchema, input);
      const { ledger, access } = await enterProject(world, user(), projectId);
      const { row } = await findFileOwner(ledger, access, entity, entityId);
      const remoteUrl = storeFile(world, entity, entityId, file);
      if ("remoteUrl" in row && row.remoteUrl !== null) {
        if (row.remoteUrl === remoteUrl) return { remoteUrl };
        throw new Refusal("conflict", "This already has another file.");
      }
      const addresses = Object.fromEntries(ADDRESS_FIELDS[entity].map((name) => [name, remoteUrl]));
      store.write(projectId, [entityRow(entity, { ...row, ...addresses })]);
      return { remoteUrl };
    },
    async "GET /media/*"({ param, user }) {
      const [entity, entityId] = param.split("/") as [FileEntity, string];
      await needVisible(user(), entity, entityId);
      const bytes = world.files.get(`/media/${param}`);
      if (!bytes) throw notFound(entity);
      return bytes;
    },
    "GET /drawings/*": ({ param, user }) => needVisible(user(), "drawing", param),
  };
}
