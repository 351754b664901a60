import { ImageManipulator } from "expo-image-manipulator";
import { images } from "./images";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

let image;
let context;

beforeEach(() => {
  const saveAsync = jest.fn(async () => ({
    uri: "file:///b.jpg",
    width: 1536,
    height: 2048,
    base64: null,
  }));
  image = { width: 3024, height: 4032, saveAsync, release: jest.fn() };
  context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
});

const toJpeg = (resize = () => null) => images.toJpeg("file:///a.heic", { resize, quality: 0.8 });

test("the size is chosen from the decoded, upright photo", async () => {
  const resize = jest.fn();

  await toJpeg(resize);

  expect(resize).toHaveBeenCalledWith({ width: 3024, height: 4032 });
});

test("the manipulator is given the one edge that was chosen", async () => {
  await toJpeg(() => ({ height: 2048 }));

  expect(context.resize.mock.calls).toEqual([[{ height: 2048 }]]);
});

test("a photo that keeps its size isn't resized", async () => {
  await toJpeg(() => null);

  expect(context.resize).not.toHaveBeenCalled();
});

test("every photo is saved as a JPEG of the given quality", async () => {
  await toJpeg();

  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("the result has the size of the saved file", async () => {
  expect(await toJpeg()).toEqual({ uri: "file:///b.jpg", width: 1536, height: 2048 });
});

test("a failed save still frees the bitmaps", async () => {
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(toJpeg()).rejects.toThrow("ENOSPC");

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
