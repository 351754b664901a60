import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";
import type {
  Camera,
  CameraViewProps,
  DatePickerProps,
  MapProps,
  Views,
  WebViewProps,
} from "../../../apps/mobile/src/device";

/**
 * Each view is an empty one that carries its props, so a test reads
 * `screen.getByTestId("map").props.pins` and fires `fireEvent(picker, "pick", "2027-03-01")`.
 */
export function standInViews(camera: Camera, messagesToPage: string[]): Views {
  function Map(props: MapProps) {
    return <View testID="map" {...props} />;
  }

  function DatePicker(props: DatePickerProps) {
    return <View testID="date-picker" {...props} />;
  }

  function WebView({ ref, ...props }: WebViewProps) {
    useImperativeHandle(
      ref,
      () => ({ postMessage: (message) => messagesToPage.push(message) }),
      [],
    );
    return <View testID="web-view" {...props} />;
  }

  async function takePhoto() {
    const [photo] = await camera.takePhoto();
    if (!photo) throw new Error("The picture could not be taken");
    return photo;
  }

  function CameraView({ ref, onReady }: CameraViewProps) {
    const reportReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    useEffect(() => void reportReady(), []);
    return <View testID="camera-view" />;
  }

  return { Map, DatePicker, WebView, CameraView };
}
