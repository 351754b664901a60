import { expect, test } from "@jest/globals";
import {
  button,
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

async function pinTaskOnFloorPlan() {
  const site = await server.aSite();
  await uploadFloorPlan(server, site);
  openApp(await phoneOf(server, site.supervisor));
  await tap(/Harbour House/, /Ready offline/);
  await layOutViewport();

  await longPress();
  await type("Title", "Cracked tile");
  await tap("Company", "North Tiling", "Save");
}

test("a task saved on a drawing gets a pin in the open colour", async () => {
  await pinTaskOnFloorPlan();

  const pin = await button("Task #1, Open");

  expect(pin.findAllByProps({ fill: "#2563eb" })).not.toHaveLength(0);
});

test("a task saved on a drawing is listed under that floor", async () => {
  await pinTaskOnFloorPlan();
  await button("Task #1, Open");

  await tap("Back", /^Tasks/);

  expect(await see("Building A › Floor 2")).toBeOnTheScreen();
  expect(await see("Cracked tile")).toBeOnTheScreen();
});
