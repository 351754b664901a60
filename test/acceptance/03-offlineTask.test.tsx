import { expect, test } from "@jest/globals";
import { act, waitFor } from "@testing-library/react-native";
import {
  button,
  drawOnPhoto,
  layOutViewport,
  longPress,
  openApp,
  phoneOf,
  realServer,
  see,
  tap,
  type,
  uploadFloorPlan,
} from "../support/app";

const server = realServer();

async function recordInAirplaneMode() {
  const site = await server.aSite();
  await uploadFloorPlan(server, site);
  const phone = await phoneOf(server, site.supervisor);
  openApp(phone, `/projects/${site.id}`);
  await see(/Ready offline/);
  act(() => phone.controls.setAirplaneMode(true));

  await tap(/Ready offline/);
  await layOutViewport();
  await longPress();
  await type("Title", "Crack in plaster");
  await tap("Company", "Bright Paint");
  for (const photo of ["Photo 1", "Photo 2"]) {
    await tap("Camera", photo, "Circle");
    await layOutViewport();
    await drawOnPhoto([200, 150], [240, 150]);
    await tap("Done");
  }
  await tap("Save");
  await button("Task #pending, Open");
  return { site, phone };
}

test("a task recorded in airplane mode shows #pending", async () => {
  await recordInAirplaneMode();

  await tap("Task #pending, Open");

  expect(await see("#pending")).toBeOnTheScreen();
});

test("it gets its number when the network is back", async () => {
  const { phone } = await recordInAirplaneMode();

  act(() => phone.controls.setAirplaneMode(false));

  expect(await button("Task #1, Open")).toBeOnTheScreen();
});

test("its two marked-up photos are uploaded when the network is back", async () => {
  const { site, phone } = await recordInAirplaneMode();

  act(() => phone.controls.setAirplaneMode(false));

  const uploaded = {
    remoteUrl: expect.stringMatching(/^\/media\//),
    markupJson: expect.stringContaining("circle"),
  };
  await waitFor(async () =>
    expect(await site.painter.rows("photo")).toMatchObject([uploaded, uploaded]),
  );
});
