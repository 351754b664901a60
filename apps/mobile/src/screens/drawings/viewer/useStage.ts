import type { Point, Size } from "@plumbmark/shared";
import { useState } from "react";
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  centredOn,
  fitScale,
  maxScale,
  middleOf,
  outlookOf,
  toContent,
  type Camera,
  type Outlook,
} from "../../../components/zoom/camera";
import { fittedCamera } from "../../../components/zoom/panZoomGesture";

/** How much closer than the whole sheet a pin is shown when the viewer goes to it. */
const CLOSE_UP = 4;

/** A sheet on the screen. A `pin` is a place in fractions of the sheet. */
export interface Stage {
  sheet: Size;
  viewport: Size;
  camera: SharedValue<Camera>;
  outlook: Outlook;
  pinInMiddle: () => Point;
  showPin: (pin: Point) => void;
  /** False when it can go no closer. */
  zoomInOn: (pin: Point) => boolean;
}

export function useStage(sheet: Size, viewport: Size, startAt: Point | null): Stage {
  const closeUp = fitScale(sheet, viewport) * CLOSE_UP;
  const cameraOn = (pin: Point, scale: number): Camera =>
    centredOn({ x: pin.x * sheet.width, y: pin.y * sheet.height }, scale, viewport);
  const start = startAt ? cameraOn(startAt, closeUp) : fittedCamera(sheet, viewport);
  const camera = useSharedValue(start);
  const [outlook, setOutlook] = useState(() => outlookOf(start, viewport));

  useAnimatedReaction(
    () => outlookOf(camera.get(), viewport),
    (now, before) => {
      if (JSON.stringify(now) !== JSON.stringify(before)) scheduleOnRN(setOutlook, now);
    },
  );

  return {
    sheet,
    viewport,
    camera,
    outlook,
    pinInMiddle() {
      const { x, y } = toContent(camera.get(), middleOf(viewport));
      const onSheet = (fraction: number): number => Math.min(1, Math.max(0, fraction));
      return { x: onSheet(x / sheet.width), y: onSheet(y / sheet.height) };
    },
    showPin(pin) {
      camera.set(withTiming({ ...cameraOn(pin, Math.max(closeUp, camera.get().scale)) }));
    },
    zoomInOn(pin) {
      const { scale } = camera.get();
      const closest = maxScale(sheet, viewport);
      camera.set(withTiming({ ...cameraOn(pin, Math.min(closest, scale * CLOSE_UP)) }));
      return scale < closest;
    },
  };
}
