import type { Database } from "../db/database";
import type { CoreDevice } from "../device";
import type { Api } from "../services/api";

/** What every part of sync works with. All of it belongs to one signed-in user. */
export interface SyncContext {
  device: CoreDevice;
  api: Api;
  database: Database;
  /** This user's folder under the documents folder. */
  folder: string;
}

export interface TransferProgress {
  entityId: string;
  label: string;
  /** From 0 to 1. */
  fraction: number;
}
