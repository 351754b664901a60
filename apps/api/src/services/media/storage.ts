import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { SetupFault } from "../../settings";
import { ADDRESS_PREFIX } from "./fileAddress";

/** The media folder. A file is written in a scratch folder and gets its address only when whole. */
export interface Storage {
  /** Gives the work an empty folder, and removes that afterwards. */
  withScratch<Result>(work: (folder: string) => Promise<Result>): Promise<Result>;
  /** Moves a file from a scratch folder to its address, and gives that address back. */
  keep(scratchPath: string, address: string): Promise<string>;
  pathOf(address: string): string;
  clearAbandonedScratch(): Promise<void>;
}

const ABANDONED_AFTER_MS = 24 * 60 * 60_000;

export async function openStorage(mediaDir: string): Promise<Storage> {
  const scratchRoot = resolve(mediaDir, "scratch");
  await mkdir(scratchRoot, { recursive: true }).catch((error: Error) => {
    throw new SetupFault(`The media folder can't be made (${error.message}): correct MEDIA_DIR.`);
  });
  const pathOf = (address: string): string =>
    resolve(mediaDir, address.slice(ADDRESS_PREFIX.length));

  return {
    pathOf,

    async withScratch(work) {
      const folder = await mkdtemp(join(scratchRoot, "work-"));
      try {
        return await work(folder);
      } finally {
        await removeFolder(folder);
      }
    },

    async keep(scratchPath, address) {
      await flushToDisk(scratchPath);
      await mkdir(dirname(pathOf(address)), { recursive: true });
      await rename(scratchPath, pathOf(address));
      return address;
    },

    async clearAbandonedScratch() {
      for (const name of await readdir(scratchRoot)) {
        const folder = join(scratchRoot, name);
        const { mtimeMs } = await stat(folder);
        if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await removeFolder(folder);
      }
    },
  };
}

function removeFolder(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true });
}

// A phone lets go of a photo once it has our answer, so the bytes must outlast a power cut.
async function flushToDisk(path: string): Promise<void> {
  const file = await open(path, "r+");
  await file.sync().finally(() => file.close());
}
