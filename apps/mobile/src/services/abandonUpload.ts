import { Refusal } from "@plumbmark/shared";
import { getRow } from "../db/rows";
import type { Upload } from "../db/schema";
import { findUpload } from "../db/uploads";
import { discardUpload } from "../sync/refusedWork";
import type { Account } from "./account";

/** Discards a failed file. A row that has no other is deleted, or it would wait for one for ever. */
export async function abandonUpload(account: Account, upload: Upload): Promise<void> {
  const { db } = account.database;
  const { projectId, entity, entityId } = upload;
  await discardUpload(account, upload);
  if (entity === "project") return;

  const row = await getRow(db, entity, entityId);
  if (!row || (await findUpload(db, entityId))) return;
  if (("fileUrl" in row ? row.fileUrl : row.remoteUrl) !== null) return;
  await account
    .edit(projectId, (editor) => editor.remove(entity, entityId))
    .catch((error: unknown) => {
      // Where the person may no longer delete it, as on a submitted log, the row stays.
      if (!(error instanceof Refusal)) throw error;
    });
}
