import { expect, test } from "vitest";
import { anId } from "../support/builders";
import { photographing, updating } from "../support/items";
import { tinyJpeg } from "../support/tinyJpeg";
import type { SetScene } from "./scene";

export function fileContract(setScene: SetScene) {
  /** The server has the row of the tiler's photo. */
  async function withPhotoRow() {
    const scene = await setScene();
    const photo = await scene.tiler.save(photographing(scene.task));
    const sendBytes = (bytes = tinyJpeg()) => scene.tiler.upload("photo", photo.id, bytes);
    return { ...scene, sendBytes };
  }

  test("a photo comes back byte for byte, from the address in its row", async () => {
    const { viewer, sendBytes } = await withPhotoRow();
    await sendBytes();
    const [photo] = await viewer.rows("photo");

    const { bytes } = await viewer.download(String(photo.remoteUrl));

    expect(Buffer.from(bytes)).toEqual(tinyJpeg());
  });

  test("the same bytes again give the same address", async () => {
    const { sendBytes } = await withPhotoRow();
    const { body } = await sendBytes();

    expect(await sendBytes()).toEqual({ status: 200, body });
  });

  test("other bytes can't replace a photo", async () => {
    const { sendBytes } = await withPhotoRow();
    await sendBytes();

    expect((await sendBytes(tinyJpeg("other"))).status).toBe(409);
  });

  test("bytes that come before their row are a 404", async () => {
    const { tiler } = await setScene();

    expect((await tiler.upload("photo", anId(), tinyJpeg())).status).toBe(404);
  });

  test("the file of a hidden task is a 404", async () => {
    const { painter, sendBytes } = await withPhotoRow();
    const { body } = await sendBytes();

    expect((await painter.download(body.remoteUrl)).status).toBe(404);
  });

  test("a photo's author may send its bytes after the task has gone to another company", async () => {
    const { admin, site, task, sendBytes } = await withPhotoRow();
    await admin.save(updating("task", task, { responsibleCompanyId: site.painters.id }));

    expect((await sendBytes()).status).toBe(200);
  });

  test("a photo's author may send its bytes after being deactivated", async () => {
    const { admin, site, sendBytes } = await withPhotoRow();
    await admin.save(updating("member", site.tiler, { active: false }));

    expect((await sendBytes()).status).toBe(200);
  });
}
