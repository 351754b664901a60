import * as ImagePicker from "expo-image-picker";
import type { Camera, PickedPhoto } from "../capture";
import { askUnlessGranted } from "./permission";

// At full quality the picker copies the file as it is, so a photo is compressed only once, by us.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], exif: true, quality: 1 };

function photosOf({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? {} }));
}

export const camera: Camera = {
  requestPermission: () =>
    askUnlessGranted(
      ImagePicker.getCameraPermissionsAsync,
      ImagePicker.requestCameraPermissionsAsync,
    ),

  takePhoto: async () => photosOf(await ImagePicker.launchCameraAsync(OPTIONS)),

  async pickFromGallery({ multiple }) {
    const options = { ...OPTIONS, allowsMultipleSelection: multiple };
    return photosOf(await ImagePicker.launchImageLibraryAsync(options));
  },

  async recoverPhotos() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && "assets" in pending ? photosOf(pending) : [];
  },
};
