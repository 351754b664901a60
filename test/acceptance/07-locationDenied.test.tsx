import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import {
  button,
  layOutViewport,
  openApp,
  phoneOf,
  realServer,
  tap,
  type,
  uploadFloorPlan,
} from "../support/app";

const server = realServer();

async function openGeoreferencedPlan(permission: "granted" | "denied") {
  const site = await server.aSite();
  const drawingId = await uploadFloorPlan(server, site, {
    georef: { lat: 51.5, lng: -0.1, rotation: 0, scale: 60 },
  });
  const phone = await phoneOf(server, site.supervisor);
  phone.controls.setLocationPermission(permission);
  openApp(phone, `/projects/${site.id}/drawings/${drawingId}`);
  await layOutViewport();
  await button("New task");
}

test("with location allowed, a georeferenced drawing has a Locate me button", async () => {
  await openGeoreferencedPlan("granted");

  expect(screen.getByLabelText("Locate me")).toBeOnTheScreen();
});

test("with location denied, it has none", async () => {
  await openGeoreferencedPlan("denied");

  expect(screen.queryByLabelText("Locate me")).toBeNull();
});

test("with location denied, a pin can be placed by hand", async () => {
  await openGeoreferencedPlan("denied");

  await tap("New task", "Place here");
  await type("Title", "Loose handrail");
  await tap("Company", "North Tiling", "Save");

  expect(await button("Task #1, Open")).toBeOnTheScreen();
});
