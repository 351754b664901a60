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
  const downloadProblem = createSignal<SyncProblem | null>(null);
  // Looking for either reads every file's row, which a poll with nothing new shouldn't pay for.
  let mayWantFiles = true;
  let mayHaveOrphans = true;

  const upload = oneAtATime(async () => {
    try {
      const sent = await uploader.sendWaiting();
      if (sent.length > 0) onUploaded(sent.map((file) => file.projectId));
    } catch (error) {
      problemOf(error, context.device);
    }
  });

  const download = oneAtATime(async () => {
    if (!mayWantFiles) return;
    mayWantFiles = false;
    try {
      if (mayHaveOrphans) await downloader.removeOrphans();
      mayHaveOrphans = false;
      await downloader.fetchWanted();
      downloadProblem.set(null);
    } catch (error) {
      mayWantFiles = true;
      downloadProblem.set(problemOf(error, context.device));
    }
  });

  return {
    uploader,
    downloader,
    downloadProblem,
    notePage({ hasNews, hasDropped }) {
      mayWantFiles ||= hasNews;
      mayHaveOrphans ||= hasDropped;
    },
    async run() {
      await Promise.all([upload(), download()]);
    },
  };
}
