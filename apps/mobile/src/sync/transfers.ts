import { createSignal, type Signal } from "../services/signal";
import type { SyncContext } from "./context";
import { createDownloader, type Downloader } from "./downloader";
import { oneAtATime } from "./oneAtATime";
import { problemOf, type SyncProblem } from "./problems";
import type { PulledPage } from "./pull";
import { createUploader, type Uploader } from "./uploader";

/** Files travel beside the sync loop, so that no change ever waits behind a photo. */
export interface Transfers {
  uploader: Uploader;
  downloader: Downloader;
  isUploading: Signal<boolean>;
  isDownloading: Signal<boolean>;
  /** Why the wanted files aren't all on the phone. */
  downloadProblem: Signal<SyncProblem | null>;
  notePage(page: PulledPage): void;
  /** One pass each way. Only for when the server has just answered: a try without signal counts. */
  run(): Promise<void>;
}

export function createTransfers(
  context: SyncContext,
  onUploaded: (projectIds: string[]) => void,
): Transfers {
  const uploader = createUploader(context);
  const downloader = createDownloader(context);
  const isUploading = createSignal(false);
  const isDownloading = createSignal(false);
  const downloadProblem = createSignal<SyncProblem | null>(null);
  // A pass that was asked for before the connection broke would only use up another try.
  let isConnectionBroken = false;
  // Looking for either reads every file's row, which a poll with nothing new shouldn't pay for.
  let mayWantFiles = true;
  let mayHaveOrphans = true;

  const upload = oneAtATime(async () => {
    if (isConnectionBroken) return;
    isUploading.set(true);
    try {
      const { sent, wasCutOff } = await uploader.sendWaiting();
      isConnectionBroken = wasCutOff;
      if (sent.length > 0) onUploaded(sent.map((file) => file.projectId));
    } catch (error) {
      problemOf(error, context.device);
    }
    isUploading.set(false);
  });

  const download = oneAtATime(async () => {
    if (!mayWantFiles) return;
    mayWantFiles = false;
    isDownloading.set(true);
    try {
      if (mayHaveOrphans) {
        mayHaveOrphans = false;
        await downloader.removeOrphans();
      }
      await downloader.fetchWanted();
      downloadProblem.set(null);
    } catch (error) {
      mayWantFiles = mayHaveOrphans = true;
      downloadProblem.set(problemOf(error, context.device));
    }
    isDownloading.set(false);
  });

  return {
    uploader,
    downloader,
    isUploading,
    isDownloading,
    downloadProblem,
    notePage({ hasNews, hasDropped }) {
      mayWantFiles ||= hasNews;
      mayHaveOrphans ||= hasDropped;
    },
    async run() {
      isConnectionBroken = false;
      await Promise.all([upload(), download()]);
    },
  };
}
