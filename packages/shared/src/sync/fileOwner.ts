import type { Access } from "../access";
import type { FileEntity } from "../api";
import { entityRow, type EntityRow } from "../entities";
import { checkRights, checkWritable } from "./checks";
import type { Ledger } from "./ledger";
import { findRoot } from "./lookups";

/** The row that an upload is for. Refuses unless this person may send its file. */
export async function findFileOwner(
  ledger: Ledger,
  access: Access,
  entity: FileEntity,
  id: string,
): Promise<EntityRow<FileEntity>> {
  const owner = entityRow(entity, await ledger.need(entity, id));
  // The bytes follow the row, maybe days later, so its author may send them whatever came between.
  if (owner.row.createdBy === access.memberId && !replacesFile(owner)) return owner;

  const change = { entity, op: "update", payload: {} } as const;
  const root = await findRoot(ledger, owner);
  checkRights(access, change, owner, root);
  await checkWritable(ledger, change, root);
  return owner;
}

/** A photo or a voice note keeps its first bytes, so sending them again replaces nothing. */
function replacesFile({ entity, row }: EntityRow<FileEntity>): boolean {
  if (entity === "photo" || entity === "voiceNote") return false;
  return entity === "project" || row.fileUrl !== null;
}
