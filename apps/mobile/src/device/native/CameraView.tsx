import { CameraView as ExpoCameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { CameraViewProps } from "../views";

export function CameraView({ ref, onReady }: CameraViewProps): ReactElement {
  const camera = useRef<ExpoCameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        // The shutter's click would land in a voice note.
        const picture = await camera.current?.takePictureAsync({ exif: true, shutterSound: false });
        if (!picture) throw new Error("The camera is closed.");
        return { uri: picture.uri, exif: picture.exif ?? {} };
      },
    }),
    [],
  );

  return (
    <ExpoCameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      mute
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
    />
  );
}
