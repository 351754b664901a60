import { expect, test } from "vitest";
import { aDrawing } from "../../../../../test/support/builders";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { prepareModelPage } from "./modelPage";

async function aSiteWithModels() {
  const { backend, site, phone } = await phoneOnFake();
  const { files } = phone.device;

  function putModel(glb: string, drawingId = aDrawing().id) {
    const drawing = backend.put(
      "drawing",
      aDrawing({ id: drawingId, areaId: site.floor.id, format: "ifc" }),
    );
    const modelUrl = backend.putFile("drawing", drawingId, Buffer.from(glb));
    backend.put("drawing", { ...drawing, state: "ready", modelUrl });
    return { drawingId, name: glb, fileUrl: "", modelUrl, origin: [0, 0, 0] };
  }

  async function scriptOf(discipline) {
    const page = await prepareModelPage(phone.account(), [discipline]);
    return files.readText(
      files.uriOf(page.pagePath.replace("viewer.html", page.disciplines[0].scriptFile)),
    );
  }

  return { phone, putModel, scriptOf };
}

test("a model that came with a sync opens for the first time in airplane mode", async () => {
  const { phone, putModel, scriptOf } = await aSiteWithModels();
  const walls = putModel("walls");
  await phone.sync();

  phone.controls.setAirplaneMode(true);

  expect(await scriptOf(walls)).toContain('"d2FsbHM="');
});

test("a new version takes the place of the old one", async () => {
  const { putModel, scriptOf } = await aSiteWithModels();
  const first = putModel("walls");
  await scriptOf(first);

  expect(await scriptOf(putModel("moved", first.drawingId))).toContain('"bW92ZWQ="');
});

test("a discipline that isn't on the phone doesn't hold back the others", async () => {
  const { phone, putModel } = await aSiteWithModels();
  const walls = putModel("walls");
  await phone.sync();
  phone.controls.setAirplaneMode(true);

  const page = await prepareModelPage(phone.account(), [putModel("pipes"), walls]);

  expect(page).toMatchObject({
    disciplines: [{ id: walls.drawingId }],
    missing: [{ name: "pipes" }],
  });
});
