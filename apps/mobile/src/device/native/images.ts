import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";
import type { Images } from "../capture";

/** A decoded photo takes some 50 MB, too much to leave to the garbage collector. */
async function withRendered<Result>(
  context: ImageManipulatorContext,
  read: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  return read(image).finally(() => image.release());
}

export const images: Images = {
  async toJpeg(sourceUri, { resize, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      // Only the decoded image has the upright size: a picker's may be that of the unturned pixels.
      const target = await withRendered(context, async ({ width, height }) =>
        resize({ width, height }),
      );
      if (target) context.resize(target);
      const { uri, width, height } = await withRendered(context, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
      );
      return { uri, width, height };
    } finally {
      context.release();
    }
  },
};
