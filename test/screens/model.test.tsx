import { expect, test } from "@jest/globals";
import { modelSetSchema } from "@plumbmark/shared";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { aFakeSite, see, tap, type, type TestDevice } from "../support/app";
import { aDrawing } from "../support/builders";

const WALL_ID = "2O2Fr$t4X7Zf8NOew3FLOH";

function aSiteWithModel() {
  const scene = aFakeSite();
  const { backend, site } = scene;
  const disciplines = ["Architecture", "Structure"].map((name) => {
    const model = aDrawing({ name, areaId: site.building.id, format: "ifc", state: "ready" });
    backend.put("drawing", model);
    const modelUrl = backend.putFile("drawing", model.id, Buffer.from(name));
    return { drawingId: model.id, name, fileUrl: "", modelUrl, origin: [0, 0, 0] };
  });
  backend.put("modelSet", modelSetSchema.parse({ ...aDrawing(), disciplines, assembledUrl: "" }));
  const [architectureId, structureId] = disciplines.map(({ drawingId }) => drawingId);
  const wall = { globalId: WALL_ID, name: "South wall", disciplineId: architectureId };
  return { ...scene, architectureId, structureId, wall };
}

async function pageSays(...events: object[]) {
  const view = await screen.findByTestId("web-view");
  for (const event of events)
    await act(async () => fireEvent(view, "message", JSON.stringify(event)));
}

const pageLoads = () => pageSays({ type: "ready" }, { type: "loaded" });
const commandsTo = (phone: TestDevice) =>
  phone.controls.messagesToPage.map((text) => JSON.parse(text));

test("a model reads Processing until the server has converted it", async () => {
  const { backend, site, openAs } = aFakeSite();
  backend.put("drawing", aDrawing({ areaId: site.building.id, format: "ifc" }));

  await openAs("supervisor", "/model");

  expect(await see(/^Processing/)).toBeOnTheScreen();
});

test("switching a discipline off leaves the other", async () => {
  const { openAs, structureId } = aSiteWithModel();
  const phone = await openAs("viewer", "/model");
  await pageLoads();

  await tap("Architecture");

  expect(commandsTo(phone).at(-1)).toMatchObject({
    type: "show",
    disciplines: [{ id: structureId }],
  });
});

test("the cut goes down in steps", async () => {
  const phone = await aSiteWithModel().openAs("viewer", "/model");
  await pageLoads();

  await tap("Cut lower", "Cut lower");

  expect(commandsTo(phone).at(-1)).toEqual({ type: "cut", height: 0.9 });
});

test("a tapped element gives a task linked to its GlobalId", async () => {
  const { backend, site, openAs, architectureId, wall } = aSiteWithModel();
  await openAs("supervisor", "/model");
  await pageLoads();

  await pageSays({ type: "selected", element: wall });
  await tap("New task");
  await type("Title", "Wind barrier torn");
  await tap("Save");

  await waitFor(() =>
    expect(backend.rows("task")).toMatchObject([
      { modelElementId: WALL_ID, drawingId: architectureId, areaId: site.building.id },
    ]),
  );
});

test("a tap on an element leaves the camera where it is", async () => {
  const { openAs, wall } = aSiteWithModel();
  const phone = await openAs("supervisor", "/model");
  await pageLoads();

  await pageSays({ type: "selected", element: wall });

  expect(commandsTo(phone).map((command) => command.type)).toEqual(["show", "cut"]);
});

async function openModelFromTask() {
  const { backend, site, openAs, architectureId } = aSiteWithModel();
  const task = backend.put(
    "task",
    site.aTask({ drawingId: architectureId, modelElementId: WALL_ID }),
  );
  const phone = await openAs("tiler", `/tasks/${task.id}`);
  await tap("Show in the model");
  await pageLoads();
  return phone;
}

test("a task opens the model at its element", async () => {
  const phone = await openModelFromTask();

  expect(commandsTo(phone).at(-1)).toEqual({ type: "select", globalId: WALL_ID });
});

test("a task whose element has left the model says so", async () => {
  await openModelFromTask();

  await pageSays({ type: "selected", element: null });

  expect(await see("This task's element is no longer in the model.")).toBeOnTheScreen();
});

test("a page that the system killed starts again with fewer disciplines", async () => {
  const { openAs, architectureId } = aSiteWithModel();
  const phone = await openAs("supervisor", "/model");

  fireEvent(await screen.findByTestId("web-view"), "crash");
  await tap("Structure", "Try again");
  await pageLoads();

  expect(commandsTo(phone)[0]).toMatchObject({ disciplines: [{ id: architectureId }] });
});
