import { unzipSync } from "fflate";
import { forgetOrphans, listDownloaded, listWanted, markDownloaded } from "../db/downloads";
import type { Download } from "../db/schema";
import { isDiskFull } from "../services/diskFull";
import { isNoAnswer } from "../services/http";
import { createSignal, type Signal } from "../services/signal";
import type { SyncContext, TransferProgress } from "./context";

const WANTED_PER_QUERY = 500;

export interface Downloader {
  progress: Signal<TransferProgress | null>;
  /** The file's path, or for tiles their folder's. Downloads it first if it isn't on the phone. */
  fetch(download: Download): Promise<string>;
  /** Downloads all that is wanted. Throws if anything is left over. */
  fetchWanted(): Promise<void>;
  removeOrphans(): Promise<void>;
}

export function createDownloader({ api, database, device, folder }: SyncContext): Downloader {
  const { files } = device;
  const progress = createSignal<TransferProgress | null>(null);
  const underWay = new Map<string, Promise<string>>();

  function pathOf({ url }: Download): string {
    return `${folder}/downloads/${url.replace(/[^\w.-]/g, "_")}`;
  }

  // A file counts only once the database says so, which is after its last byte is in place.
  async function fetchOnce(download: Download): Promise<string> {
    const { url, entityId, label } = download;
    const path = pathOf(download);
    if ((await listDownloaded(database.db, [url])).length > 0) return path;

    const partPath = `${path}.part`;
    try {
      await api.download(url, partPath, (fraction) => progress.set({ entityId, label, fraction }));
      if (download.kind === "tiles") await unpack(partPath, path);
      else await files.move(files.uriOf(partPath), path);
    } finally {
      progress.set(null);
      await files.remove(files.uriOf(partPath));
    }
    await database.write("files", (tx) => markDownloaded(tx, download));
    return path;
  }

  async function unpack(archivePath: string, tilesFolder: string): Promise<void> {
    const archive = await files.readBytes(files.uriOf(archivePath));
    const tiles = unzipSync(archive, { filter: ({ name }) => /^[\w/]+\.webp$/.test(name) });
    for (const [name, bytes] of Object.entries(tiles))
      await files.write(`${tilesFolder}/${name}`, bytes);
  }

  function fetch(download: Download): Promise<string> {
    const fetching =
      underWay.get(download.url) ??
      fetchOnce(download).finally(() => underWay.delete(download.url));
    underWay.set(download.url, fetching);
    return fetching;
  }

  async function fetchWanted(): Promise<void> {
    const failures = new Map<string, unknown>();
    let wanted: Download[];
    do {
      wanted = await listWanted(database.db, [...failures.keys()], WANTED_PER_QUERY);
      for (const download of wanted) {
        await fetch(download).catch((error: unknown) => {
          // One file that is missing or damaged must not keep the others from the phone.
          if (isNoAnswer(error) || isDiskFull(error)) throw error;
          failures.set(download.url, error);
        });
      }
    } while (wanted.length === WANTED_PER_QUERY);

    const [failure] = failures.values();
    if (failure) throw failure;
  }

  async function removeOrphans(): Promise<void> {
    for (const orphan of await database.write("files", forgetOrphans)) {
      if (orphan.kind === "tiles") await files.removeFolder(pathOf(orphan));
      else await files.remove(files.uriOf(pathOf(orphan)));
    }
  }

  return { progress, fetch, fetchWanted, removeOrphans };
}
