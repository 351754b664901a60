import { expect, test } from "vitest";
import { aDrawing } from "../../../../test/support/builders";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { abandonUpload } from "./abandonUpload";

async function drawingAfterAbandoning(fileUrl: string | null) {
  const { backend, site, phone } = await phoneOnFake("admin");
  const drawing = backend.put("drawing", aDrawing({ areaId: site.floor.id, fileUrl }));
  await phone.sync();
  await phone.edit((editor) => editor.attachFile("drawing", drawing.id, "lost.pdf"));
  await phone.sync();

  await abandonUpload(phone.account(), (await phone.unsentFiles())[0]);
  return phone.row("drawing", drawing.id);
}

test("a drawing whose only file is given up doesn't stay behind as Processing", async () => {
  expect(await drawingAfterAbandoning(null)).toMatchObject({ deleted: true });
});

test("a drawing whose new version is given up keeps its earlier one", async () => {
  expect(await drawingAfterAbandoning("/media/first.pdf")).toMatchObject({ deleted: false });
});
