import type { User } from "@plumbmark/shared";
import type { Database } from "../db/database";
import type { CoreDevice } from "../device";
import type { SyncContext } from "../sync/context";
import { openEditor, type Editor } from "../sync/editor";
import { createSyncEngine, type SyncEngine } from "../sync/engine";
import { createApi } from "./api";
import type { Session } from "./session";

/** A signed-in person's own database, files and sync. */
export interface Account extends SyncContext {
  user: User;
  sync: SyncEngine;
  /** Makes the edits in one transaction: all of them, or none if one is refused. */
  edit<Result>(projectId: string, work: (editor: Editor) => Promise<Result>): Promise<Result>;
}

export function createAccount(device: CoreDevice, session: Session, database: Database): Account {
  const { user } = session;
  const context: SyncContext = {
    device,
    database,
    api: createApi(device, session),
    folder: `users/${user.id}`,
  };
  const sync = createSyncEngine(context);
  return {
    ...context,
    user,
    sync,
    async edit(projectId, work) {
      const result = await database.write("rows", async (tx) =>
        work(await openEditor(tx, device, user.id, projectId)),
      );
      sync.afterSave();
      return result;
    },
  };
}
