import type { SiteWalk, TrackPoint } from "@plumbmark/shared";
import { useState } from "react";
import type { CameraViewHandle, CameraViewProps } from "../../../device";
import { useAction, type Action } from "../../../hooks/useAction";
import { useAccount } from "../../../providers/AccountProvider";
import { useDevice } from "../../../providers/DeviceContext";
import { addFrame } from "../../../services/siteWalks/media";
import { positionNow } from "../../../services/siteWalks/track";

export interface Shutter extends Action {
  /** Undefined until the person has answered. */
  hasCamera: boolean | undefined;
  isCameraReady: boolean;
  cameraProps: CameraViewProps;
}

/** Takes a photo for the walk or, without the camera, picks some from the gallery. */
export function useShutter(
  walk: SiteWalk,
  hasCamera: boolean | undefined,
  latest: TrackPoint | null,
): Shutter {
  const account = useAccount();
  const { camera, clock, images } = useDevice();
  const [view, setView] = useState<CameraViewHandle | null>(null);
  const [isCameraReady, setCameraReady] = useState(false);

  async function takePhoto(from: CameraViewHandle): Promise<void> {
    const now = clock.now();
    const stamp = { takenAt: now.toISOString(), position: positionNow(latest, now) };
    await addFrame(account, images, walk, { ...stamp, picked: await from.takePhoto() });
  }

  async function pickPhotos(): Promise<void> {
    for (const picked of await camera.pickFromGallery({ multiple: true }))
      await addFrame(account, images, walk, { picked, position: null });
  }

  const action = useAction(() => (view ? takePhoto(view) : pickPhotos()));
  const cameraProps = { ref: setView, onReady: () => setCameraReady(true) };
  return { ...action, hasCamera, isCameraReady, cameraProps };
}
