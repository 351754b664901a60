import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { CameraView } from "./CameraView";

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const takePictureAsync = async ({ exif }) => ({
    uri: "file:///a.jpg",
    exif: exif && { Orientation: 1 },
  });
  return {
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync }));
      return <View testID="camera" {...props} />;
    },
  };
});

test("the view says when the camera is ready", () => {
  const onReady = jest.fn();
  render(<CameraView onReady={onReady} />);

  fireEvent(screen.getByTestId("camera"), "cameraReady");

  expect(onReady).toHaveBeenCalledTimes(1);
});

test("a photo comes with its EXIF tags", async () => {
  const ref = createRef();
  render(<CameraView ref={ref} />);

  expect(await ref.current.takePhoto()).toEqual({ uri: "file:///a.jpg", exif: { Orientation: 1 } });
});
