import { t } from "@plumbmark/shared";
import type { Upload } from "../db/schema";
import { forgetVersionsUpTo, listSendable, updateUpload } from "../db/uploads";
import { ApiError } from "../services/http";
import { createSignal, type Signal } from "../services/signal";
import type { SyncContext, TransferProgress } from "./context";

export const MAX_UPLOAD_ATTEMPTS = 5;

interface UploadPass {
  sent: Upload[];
  wasCutOff: boolean;
}

export interface Uploader {
  progress: Signal<TransferProgress | null>;
  /** Tries each waiting file once, until the connection breaks. */
  sendWaiting(): Promise<UploadPass>;
}

export function createUploader({ api, database, device }: SyncContext): Uploader {
  const { files } = device;
  const progress = createSignal<TransferProgress | null>(null);

  async function send(upload: Upload): Promise<void> {
    const { projectId, entity, entityId, path, label } = upload;
    if (!(await files.exists(path))) throw new ApiError("refused", t("sync.fileMissing"));
    progress.set({ entityId, label, fraction: 0 });
    await api.upload({ projectId, entity, entityId }, path, (fraction) =>
      progress.set({ entityId, label, fraction }),
    );

    // The phone goes on showing its own photos and voice notes. Other files come back converted.
    if (entity === "photo" || entity === "voiceNote") {
      await database.write("files", (tx) => updateUpload(tx, upload, { state: "uploaded" }));
      return;
    }
    const versions = await database.write("files", (tx) => forgetVersionsUpTo(tx, upload));
    for (const version of versions) await files.remove(files.uriOf(version.path));
  }

  async function countFailure(upload: Upload, error: ApiError): Promise<void> {
    const attempts = upload.attempts + 1;
    const isRefused = error.kind === "refused";
    const state = isRefused || attempts >= MAX_UPLOAD_ATTEMPTS ? "failed" : "pending";
    const message = isRefused ? error.message : null;
    await database.write("files", (tx) => updateUpload(tx, upload, { attempts, state, message }));
  }

  async function sendWaiting(): Promise<UploadPass> {
    const sent: Upload[] = [];
    for (const upload of await listSendable(database.db)) {
      try {
        await send(upload);
        sent.push(upload);
      } catch (error) {
        if (!(error instanceof ApiError) || error.kind === "signedOut") throw error;
        await countFailure(upload, error);
        if (!error.isAnswer) return { sent, wasCutOff: true };
      }
    }
    return { sent, wasCutOff: false };
  }

  return { progress, sendWaiting: () => sendWaiting().finally(() => progress.set(null)) };
}
