import { useState, type ReactNode } from "react";
import { CameraDeniedSheet } from "../components/photos/CameraDeniedSheet";
import { useAccount } from "../providers/AccountProvider";
import { useDevice } from "../providers/DeviceContext";
import { capturePhotos, type PhotoTarget } from "../services/photos/capture";
import { useAction } from "./useAction";

export interface PhotoCapture {
  takePhoto: () => void;
  pickPhotos: () => void;
  /** A photo is on its way, so the form must not be saved yet. */
  isBusy: boolean;
  /** To render anywhere in the screen. PhotoButtons does. */
  prompt: ReactNode;
}

export function usePhotoCapture(target: PhotoTarget): PhotoCapture {
  const account = useAccount();
  const device = useDevice();
  const [isDenied, setDenied] = useState(false);

  const capture = useAction(async (source: "camera" | "gallery") => {
    if (source === "camera" && !(await device.camera.requestPermission())) setDenied(true);
    else await capturePhotos(account, device, source, target);
  });
  const pickPhotos = (): void => capture.run("gallery");

  return {
    takePhoto: () => capture.run("camera"),
    pickPhotos,
    isBusy: capture.isBusy,
    prompt: isDenied && (
      <CameraDeniedSheet onGallery={pickPhotos} onClose={() => setDenied(false)} />
    ),
  };
}
