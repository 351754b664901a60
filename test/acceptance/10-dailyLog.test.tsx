import { expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { button, openApp, phoneOf, realServer, see, tap, type } from "../support/app";
import { remove, update } from "../support/server/items";

const server = realServer();

async function saveAndReopenDraft() {
  const site = await server.aSite();
  openApp(await phoneOf(server, site.supervisor), `/projects/${site.id}/logs`);
  await tap("New log", "Rain", "Add a company", "North Tiling");
  await type("People from North Tiling", "4");
  await type("Work done", "Grouted the bathrooms");
  await tap("Camera");
  await button("Photo 1");
  await tap("Save draft", /Grouted the bathrooms/);
  await button("Submit");
  return site;
}

async function submitLog() {
  const site = await saveAndReopenDraft();
  await tap("Submit", "Submit log");
  await waitFor(async () =>
    expect(await site.viewer.rows("photo")).toMatchObject([{ remoteUrl: expect.any(String) }]),
  );
  return site;
}

test("a reopened draft has kept its edits", async () => {
  await saveAndReopenDraft();

  expect(await screen.findByLabelText("People from North Tiling")).toHaveDisplayValue("4");
  expect(screen.getByLabelText("Weather")).toHaveDisplayValue("Rain");
  expect(screen.getByLabelText("Work done")).toHaveDisplayValue("Grouted the bathrooms");
  expect(await button("Photo 1")).toBeOnTheScreen();
});

test("a submitted log has no field to type in", async () => {
  await submitLog();

  await tap(/Grouted the bathrooms/);

  await see("Submitted. It can no longer be changed.");
  expect(screen.queryAllByDisplayValue(/./)).toEqual([]);
});

test("the server refuses every change to a submitted log", async () => {
  const { supervisor } = await submitLog();
  const [log] = await supervisor.rows("dailyLog");
  const [photo] = await supervisor.rows("photo");

  const results = await supervisor.push(
    update("dailyLog", log.id, { weather: { from: "Rain", to: "Sun" } }),
    remove("photo", photo.id),
  );

  expect(results).toMatchObject([{ outcome: "refused" }, { outcome: "refused" }]);
});
