import { expect, test } from "vitest";
import { nodeCamera, nodeImages } from "../../../../../test/support/device/photos";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { capturePhotos, recoverPhotos } from "./capture";
import { readTray } from "./tray";

test("a picture left over from picking a logo doesn't land on the task photographed last", async () => {
  const { phone } = await phoneOnFake();
  const { camera, controls } = nodeCamera(phone.controls.cacheFile);
  const device = { camera, images: nodeImages(phone.controls.cacheFile) };
  await capturePhotos(phone.account(), device, "camera", { tray: "task" });

  controls.leaveInterruptedPhotos([{}]);
  await recoverPhotos(phone.account(), device);

  expect(await readTray(phone.db(), "task")).toHaveLength(1);
});
