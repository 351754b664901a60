import type { Project } from "@plumbmark/shared";
import { findUpload, forgetVersionsUpTo } from "../../../db/uploads";
import type { Account } from "../../../services/account";

/** A logo that has yet to be sent goes too, or it would come back. */
export async function removeLogo(account: Account, project: Project): Promise<void> {
  const { files } = account.device;
  const unsent = await account.edit(project.id, async (editor) => {
    await editor.update("project", project, { logoUrl: null });
    const latest = await findUpload(editor.tx, project.id);
    return latest ? forgetVersionsUpTo(editor.tx, latest) : [];
  });
  for (const { path } of unsent) await files.remove(files.uriOf(path));
}
