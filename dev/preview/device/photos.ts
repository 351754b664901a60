import type { Camera, Images, PickedPhoto } from "@plumbmark/mobile/src/device";
import type { Size } from "@plumbmark/shared";
import type { Controls } from "../switches";
import { chooseFiles } from "./chooseFiles";
import type { Disk } from "./disk";
import { drawScene, SCENE } from "./scene";

const CAMERA_QUALITY = 0.9;

function paintJpeg(
  size: Size,
  quality: number,
  draw: (pen: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const pen = canvas.getContext("2d", { willReadFrequently: true });
  if (!pen) throw new Error("The browser gave no canvas.");
  draw(pen);
  return canvas.convertToBlob({ type: "image/jpeg", quality });
}

function scaledTo(target: { width: number } | { height: number }, size: Size): Size {
  const scale = "width" in target ? target.width / size.width : target.height / size.height;
  return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
}

export async function photographScene(disk: Disk): Promise<PickedPhoto> {
  return { uri: await disk.cache(await paintJpeg(SCENE, CAMERA_QUALITY, drawScene)), exif: {} };
}

export function browserCamera(controls: Controls, disk: Disk): Camera {
  return {
    requestPermission: async () => controls.get().camera,
    takePhoto: async () => [await photographScene(disk)],
    async pickFromGallery({ multiple }) {
      const chosen = await chooseFiles({ multiple, accept: "image/*" });
      return Promise.all(chosen.map(async (file) => ({ uri: await disk.cache(file), exif: {} })));
    },
    recoverPhotos: async () => [],
  };
}

export function browserImages(disk: Disk): Images {
  return {
    async toJpeg(uri, { resize, quality }) {
      const bitmap = await createImageBitmap(await disk.read(uri));
      const upright = { width: bitmap.width, height: bitmap.height };
      const size = scaledTo(resize(upright) ?? upright, upright);
      const jpeg = await paintJpeg(size, quality, (pen) => {
        pen.fillStyle = "white";
        pen.fillRect(0, 0, size.width, size.height);
        pen.imageSmoothingQuality = "high";
        pen.drawImage(bitmap, 0, 0, size.width, size.height);
      });
      bitmap.close();
      return { ...size, uri: await disk.cache(jpeg) };
    },
  };
}
