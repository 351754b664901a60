import { expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { aFakeSite, see, tap, type } from "../support/app";

function aSiteHandedOver() {
  const scene = aFakeSite();
  scene.backend.put("project", { ...scene.site.project, handoverDate: "2028-02-29" });
  return scene;
}

test("without a handover date the reviews say what they wait for", async () => {
  await aFakeSite().openAs("supervisor", "/reviews");

  expect(await see(/handover date, which an admin has yet to set/)).toBeOnTheScreen();
});

test("a handover on 29 February puts both reviews on the 28th", async () => {
  await aSiteHandedOver().openAs("viewer", "/reviews");

  const dates = await screen.findAllByText(/^Due /);

  expect(dates.map((text) => text.props.children)).toEqual(["Due 28 Feb 2029", "Due 28 Feb 2033"]);
});

test("a review counts only its own tasks", async () => {
  const { backend, site, openAs } = aSiteHandedOver();
  backend.put("task", site.aTask({ type: "review1y" }));
  backend.put("task", site.aTask({ type: "review1y", status: "closed" }));
  backend.put("task", site.aTask({ type: "snag" }));

  await openAs("supervisor", "/reviews");

  expect(await see("1 of 2 closed")).toBeOnTheScreen();
});

test("a review opens the list of just its tasks", async () => {
  const { backend, site, openAs } = aSiteHandedOver();
  backend.put("task", site.aTask({ type: "review5y", title: "Roof leaks" }));
  backend.put("task", site.aTask({ type: "snag", title: "Patchy paint" }));
  await openAs("supervisor", "/reviews");

  await tap("Show tasks");
  await see(/Roof leaks/);

  expect(screen.queryByText(/Patchy paint/)).toBeNull();
});

test("a task started from a review is due on its date", async () => {
  const { backend, openAs } = aSiteHandedOver();
  await openAs("supervisor", "/reviews");

  await tap("New 1-year task");
  await type("Title", "Settlement crack");
  await tap("Save");

  await waitFor(() =>
    expect(backend.rows("task")).toMatchObject([{ type: "review1y", dueDate: "2029-02-28" }]),
  );
});
