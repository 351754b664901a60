import { fileURLToPath } from "node:url";
import sharp from "sharp";
import type { Camera, Images, PickedPhoto } from "../../../apps/mobile/src/device";
import type { Disk } from "./disk";

export interface Shot {
  /** The file's content. By default a plain JPEG of `width` by `height`. */
  bytes?: Uint8Array;
  width?: number;
  height?: number;
  colour?: string;
  exif?: Record<string, unknown>;
}

function plainJpeg({ width = 640, height = 480, colour = "#94a3b8" }: Shot) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

export function nodeCamera(cacheFile: Disk["cache"]) {
  const upcoming: Shot[][] = [];
  const interrupted: Shot[] = [];
  let isAllowed = true;

  async function develop(shot: Shot): Promise<PickedPhoto> {
    const uri = await cacheFile("photo.jpg", shot.bytes ?? (await plainJpeg(shot)));
    return { uri, exif: shot.exif ?? {} };
  }

  const developNext = () => Promise.all((upcoming.shift() ?? [{}]).map(develop));

  const camera: Camera = {
    requestPermission: async () => isAllowed,
    async takePhoto() {
      if (!isAllowed) throw new Error("Missing camera permission");
      return developNext();
    },
    pickFromGallery: developNext,
    recoverPhotos: () => Promise.all(interrupted.splice(0).map(develop)),
  };

  const controls = {
    allowCamera(allowed: boolean) {
      isAllowed = allowed;
    },
    /** Queues what one use of a camera or the gallery gives; [] cancels. Unasked, one plain photo. */
    nextPhotos(shots: Shot[]) {
      upcoming.push(shots);
    },
    /** What the camera held when Android killed the app. */
    leaveInterruptedPhotos(shots: Shot[]) {
      interrupted.push(...shots);
    },
  };

  return { camera, controls };
}

export function nodeImages(cacheFile: Disk["cache"]): Images {
  return {
    async toJpeg(uri, { resize, quality }) {
      const image = sharp(fileURLToPath(uri)).autoOrient();
      const { autoOrient: upright } = await image.metadata();
      const { data, info } = await image
        .resize(resize(upright) ?? {})
        .flatten({ background: "white" })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
      return { uri: await cacheFile("resized.jpg", data), width: info.width, height: info.height };
    },
  };
}
