import type { Size } from "@plumbmark/shared";
import { Gesture, type SimultaneousGesture } from "react-native-gesture-handler";
import { withTiming, type SharedValue } from "react-native-reanimated";
import { centredOn, fitScale, maxScale, middleOf, pannedBy, zoomedBy, type Camera } from "./camera";

const DOUBLE_TAP_ZOOM = 2.5;

export function fittedCamera(content: Size, viewport: Size): Camera {
  return centredOn(middleOf(content), fitScale(content, viewport), viewport);
}

/** Pan, pinch and double-tap. They move the camera on the UI thread, and never call React. */
export function panZoomGesture(
  camera: SharedValue<Camera>,
  content: Size,
  viewport: Size,
): SimultaneousGesture {
  const fitted = fittedCamera(content, viewport);

  const pan = Gesture.Pan()
    .withTestId("pan")
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      camera.set(pannedBy(camera.get(), { x: changeX, y: changeY }, content, viewport));
    });

  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      camera.set(zoomedBy(camera.get(), scaleChange, { x: focalX, y: focalY }, content, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      "worklet";
      const isClosest = camera.get().scale >= maxScale(content, viewport);
      camera.set(
        withTiming(
          isClosest
            ? { ...fitted }
            : { ...zoomedBy(camera.get(), DOUBLE_TAP_ZOOM, { x, y }, content, viewport) },
        ),
      );
    });

  return Gesture.Simultaneous(pan, pinch, doubleTap);
}
