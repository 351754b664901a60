import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { startWmts, type WmtsService } from "../../dev/wmts";
import { openApp, phoneOf, realServer, see, tap, type, uploadFloorPlan } from "../support/app";

const server = realServer();
let wmts: WmtsService;

beforeAll(async () => void (wmts = await startWmts()));
afterAll(() => wmts.stop());

const tileLayers = () => screen.getByTestId("map").props.tileLayers;

async function addLayerAndSwitchToMap() {
  const site = await server.aSite();
  const drawingId = await uploadFloorPlan(server, site);
  const phone = await phoneOf(server, site.admin);
  openApp(phone, `/projects/${site.id}/layers`);

  await tap("Add WMTS layer");
  await type("Service address", wmts.url);
  await tap("Find layers", /^Harbour map/);
  await see("WMTS layer · Demo Harbour Survey");

  act(() => router.push(`/projects/${site.id}/drawings/${drawingId}`));
  await tap("Map");
  await see("Layers: Demo Harbour Survey");
}

test("an added WMTS layer is drawn in the map view", async () => {
  await addLayerAndSwitchToMap();

  expect(tileLayers()).toMatchObject([{ template: `${wmts.url}/harbour/{z}/{y}/{x}.png` }]);
});

test("it is hidden when toggled off", async () => {
  await addLayerAndSwitchToMap();

  await tap("Layers");
  fireEvent(await screen.findByLabelText("Harbour map"), "valueChange", false);
  await tap("Close");

  await waitFor(() => expect(tileLayers()).toEqual([]));
});
