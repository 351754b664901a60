import { CROP_FRAME, type ReportPart, type ReportPicture } from "@plumbmark/report";
import {
  cropAroundPin,
  type Photo,
  type PinCrop,
  type Project,
  type Tile,
} from "@plumbmark/shared";
import { copyOf, fileOf, listDownloaded } from "../../db/downloads";
import type { Download } from "../../db/schema";
import { findUpload } from "../../db/uploads";
import type { Images } from "../../device";
import type { Account } from "../account";
import { ApiError, isNoAnswer } from "../http";
import { shrinkTo } from "../photos/localPhoto";
import type { SheetPin } from "./outline";

// A photo prints 60 mm wide, so this leaves room to zoom in on a screen.
const PRINTED_LONG_EDGE = 800;
const PRINTED_QUALITY = 0.7;
// The server shrinks a logo. One that it has yet to receive may be too large for a page to hold.
const UNSENT_LOGO_CHARACTERS = 2_000_000;

/** Reads the pictures of one report. What it can't fetch it gives as missing, and counts. */
export interface PictureReader {
  logo(project: Project): Promise<ReportPart["logo"]>;
  photo(photo: Photo): Promise<ReportPicture | null>;
  /** Adds the crop's tiles to a part's, unless they are there already. */
  crop(pin: SheetPin, partTiles: ReportPart["tiles"]): Promise<PinCrop | null>;
  missingCount(): number;
}

export function createPictureReader(
  { database, device, sync }: Account,
  images: Images,
): PictureReader {
  const { files } = device;
  const tileKeys = new Map<string, string>();
  let isOffline = false;
  let missingCount = 0;

  function missing(): null {
    missingCount += 1;
    return null;
  }

  // After one request has gone unanswered, hundreds more must not each wait out their deadline.
  async function reach(download: Download | null): Promise<string | null> {
    if (!download) return missing();
    if (isOffline && (await listDownloaded(database.db, [download.url])).length === 0)
      return missing();
    try {
      return await sync.transfers.downloader.fetch(download);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      isOffline = isNoAnswer(error);
      return missing();
    }
  }

  async function inlined(uri: string): Promise<string> {
    const format = /\.(png|webp)$/.exec(uri)?.[1] ?? "jpeg";
    return `data:image/${format};base64,${await files.readBase64(uri)}`;
  }

  return {
    async logo({ id, logoUrl, name }) {
      const chosenHere = await findUpload(database.db, id);
      if (chosenHere?.state === "pending") {
        const source = await inlined(files.uriOf(chosenHere.path));
        return { source: source.length <= UNSENT_LOGO_CHARACTERS ? source : missing() };
      }
      if (logoUrl === null) return null;
      const path = await reach(fileOf(id, logoUrl, name));
      return { source: path && (await inlined(files.uriOf(path))) };
    },

    async photo(photo) {
      const takenHere = await findUpload(database.db, photo.id);
      const path = takenHere?.path ?? (await reach(copyOf(photo, "small")));
      if (path === null) return null;
      const { uri, width, height } = await images.toJpeg(files.uriOf(path), {
        resize: shrinkTo(PRINTED_LONG_EDGE),
        quality: PRINTED_QUALITY,
      });
      const source = await inlined(uri);
      await files.remove(uri);
      return { source, width, height };
    },

    async crop({ tiles: archive, sheet, at }, partTiles) {
      const folder = await reach(archive);
      if (folder === null) return null;
      const crop = cropAroundPin(sheet, at, CROP_FRAME);
      const tiles: Tile[] = [];
      for (const tile of crop.tiles) {
        const uri = files.uriOf(`${folder}/${tile.path}`);
        const key = tileKeys.get(uri) ?? `tile-${tileKeys.size}`;
        tileKeys.set(uri, key);
        if (!partTiles.has(key)) partTiles.set(key, await inlined(uri));
        tiles.push({ ...tile, path: key });
      }
      return { ...crop, tiles };
    },

    missingCount: () => missingCount,
  };
}
