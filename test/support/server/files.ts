import sharp from "sharp";
import { create, type Item } from "./items";

/** A picture of one colour. */
export function aJpeg({
  width = 640,
  height = 480,
  colour = "grey",
  orientation = 1,
} = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** The item that adds a photo's row to a task. */
export function photoOn(taskId: string, fields: object = {}): Item {
  return create("photo", {
    parentType: "task",
    parentId: taskId,
    takenAt: "2027-01-14T09:00:00.000Z",
    ...fields,
  });
}
