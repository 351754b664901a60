import * as ImagePicker from "expo-image-picker";
import { camera } from "./camera";

jest.mock("expo-image-picker");

const HEIC = { uri: "file:///cache/a.heic", exif: { DateTimeOriginal: "2027:03:01 09:30:00" } };

beforeEach(() => jest.clearAllMocks());

test("a camera that is already allowed isn't asked for again", async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  await camera.requestPermission();

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("a refused camera is reported", async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
});

test("a photo comes with its EXIF tags", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ ...HEIC, width: 4032 }] });

  expect(await camera.takePhoto()).toEqual([HEIC]);
});

test("a cancelled camera gives no photo", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toEqual([]);
});

test("the gallery is asked for several untouched pictures", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [] });

  await camera.pickFromGallery({ multiple: true });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    allowsMultipleSelection: true,
    exif: true,
    quality: 1,
  });
});

test("a photo taken while Android killed the app is recovered", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [HEIC] });

  expect(await camera.recoverPhotos()).toEqual([HEIC]);
});

test.each([null, { code: "ERR_FAILED" }])(
  "a pending result of %j holds no photo",
  async (pending) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pending);

    expect(await camera.recoverPhotos()).toEqual([]);
  },
);
