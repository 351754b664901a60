import { expect, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { aFakeSite, openApp, phoneOf, putFloorPlan, see, tap, type } from "../support/app";
import { aMapLayer } from "../support/builders";

const GEOREF = { lat: 60, lng: 10, rotation: 0, scale: 111.6 };
const ORTHO = { title: "Orthophoto", tileTemplate: "https://maps.invalid/{z}/{x}/{y}" };
const FENCE = { type: "FeatureCollection", bbox: [10, 60, 11, 61], features: [] };

const map = () => screen.getByTestId("map").props;

test("the map shows the tasks that have a place on the ground", async () => {
  const { backend, site, openAs } = aFakeSite();
  const plan = putFloorPlan(backend, site, { georef: GEOREF });
  backend.put("task", site.aTask({ drawingId: plan.id, pinX: 0, pinY: 0 }));
  backend.put("task", site.aTask());
  backend.put("task", site.aTask({ lat: 59.9, lng: 10.7 }));

  await openAs("supervisor", "/map");

  await waitFor(() =>
    expect(map().pins).toMatchObject([
      { label: "Task #1, Open", lat: 60, lng: 10 },
      { label: "Task #3, Open", lat: 59.9, lng: 10.7 },
    ]),
  );
});

test("a tap on a marker shows its task", async () => {
  const { backend, site, openAs } = aFakeSite();
  const task = backend.put("task", site.aTask({ title: "Gate unlocked", lat: 59.9, lng: 10.7 }));
  await openAs("supervisor", "/map");

  fireEvent(await screen.findByTestId("map"), "pressPin", task.id);

  expect(await see(/Gate unlocked/)).toBeOnTheScreen();
});

test("a tap on two tasks at one spot offers both", async () => {
  const { backend, site, openAs } = aFakeSite();
  const task = backend.put("task", site.aTask({ lat: 59.9, lng: 10.7 }));
  backend.put("task", site.aTask({ lat: 59.9, lng: 10.7 }));
  await openAs("supervisor", "/map");

  fireEvent(await screen.findByTestId("map"), "pressPin", task.id);

  expect(await see("2 tasks here")).toBeOnTheScreen();
});

test("a long-press inside the drawing makes a task with a pin on it", async () => {
  const { backend, site, openAs } = aFakeSite();
  const plan = putFloorPlan(backend, site, { georef: GEOREF });
  await openAs("supervisor", `/map?drawingId=${plan.id}`);

  fireEvent(await screen.findByTestId("map"), "longPress", { lat: 59.9999, lng: 10.001 });
  await type("Title", "Trench not fenced");
  await tap("Save");

  await waitFor(() =>
    expect(backend.rows("task")).toMatchObject([
      { lat: 59.9999, drawingId: plan.id, pinX: expect.closeTo(0.5) },
    ]),
  );
});

test("Locate me with a 30 m fix offers a task there", async () => {
  const phone = await aFakeSite().openAs("supervisor", "/map");
  phone.controls.setFix({ lat: 59.9, lng: 10.7, accuracy: 30 });

  await tap("Locate me");

  expect(await see("New task here")).toBeOnTheScreen();
});

test("a layer that is off by default can be switched on", async () => {
  const { backend, openAs } = aFakeSite();
  backend.put("mapLayer", aMapLayer({ ...ORTHO, visible: false }));
  await openAs("tiler", "/map");

  await tap("Layers", /^Orthophoto/, "Close");

  expect(map().tileLayers).toMatchObject([{ template: "https://maps.invalid/{z}/{x}/{y}" }]);
});

test("a GIS layer's shapes are drawn", async () => {
  const { backend, openAs } = aFakeSite();
  const layer = backend.put("mapLayer", aMapLayer({ kind: "gis" }));
  const geoJsonUrl = backend.putFile("mapLayer", layer.id, Buffer.from(JSON.stringify(FENCE)));
  backend.put("mapLayer", { ...layer, geoJsonUrl });

  await openAs("viewer", "/map");

  await waitFor(() => expect(map().shapeLayers).toMatchObject([{ geoJson: FENCE }]));
});

test("a picked GIS file is uploaded as a layer of that name", async () => {
  const { backend, openAs } = aFakeSite();
  const phone = await openAs("admin", "/layers");
  phone.controls.nextDocuments([{ name: "Site fence.geojson", content: JSON.stringify(FENCE) }]);

  await tap("Add GIS file");

  await waitFor(() =>
    expect(backend.rows("mapLayer")).toMatchObject([
      { kind: "gis", title: "Site fence", fileUrl: expect.any(String) },
    ]),
  );
});

test("an admin can credit a layer's source", async () => {
  const { backend, openAs } = aFakeSite();
  backend.put("mapLayer", aMapLayer(ORTHO));
  await openAs("admin", "/layers");

  await tap(/^Orthophoto/);
  await type("Attribution", "City Survey");
  await tap("Save", "Show the map");

  expect(await see("Layers: City Survey")).toBeOnTheScreen();
});

test("an Android build without a maps key says why it has no map", async () => {
  const { backend, site, home } = aFakeSite();
  const phone = await phoneOf(backend, site.supervisor);

  openApp({ ...phone, views: { ...phone.views, Map: null } }, `${home}/map`);

  expect(await see(/has no Google Maps key/)).toBeOnTheScreen();
});
