import type { Documents, Files } from "../../../apps/mobile/src/device";
import type { Disk } from "./disk";

export interface ChosenFile {
  name: string;
  content: Uint8Array | string;
  /** Claims another size than the content's, to try a limit without a huge file. */
  size?: number;
}

export function nodeDocuments(files: Files, cacheFile: Disk["cache"]) {
  const upcoming: ChosenFile[][] = [];
  const prints: { html: string; margin: number }[] = [];
  const sharedPaths: string[] = [];
  const savedPaths: string[] = [];
  let isSaveCancelled = false;

  async function existing(path: string) {
    if (!(await files.exists(path))) throw new Error(`There is no file at ${path}.`);
    return path;
  }

  const documents: Documents = {
    pick: () =>
      Promise.all(
        (upcoming.shift() ?? []).map(async ({ name, content, size }) => ({
          uri: await cacheFile(name, content),
          name,
          size: size ?? Buffer.byteLength(content),
        })),
      ),
    printPdf(html, margin) {
      prints.push({ html, margin });
      return cacheFile("print.pdf", "%PDF-1.4\n");
    },
    async sharePdf(path) {
      sharedPaths.push(await existing(path));
    },
    async savePdfs(paths) {
      if (isSaveCancelled) return false;
      savedPaths.push(...(await Promise.all(paths.map(existing))));
      return true;
    },
  };

  const controls = {
    /** Queues what one use of the file picker gives. Unasked, it is cancelled. */
    nextDocuments(chosen: ChosenFile[]) {
      upcoming.push(chosen);
    },
    cancelSaving(isCancelled: boolean) {
      isSaveCancelled = isCancelled;
    },
    prints,
    sharedPaths,
    savedPaths,
  };

  return { documents, controls };
}
