import { describe, expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import {
  aFakeSite,
  button,
  layOutViewport,
  openApp,
  phoneOf,
  putFloorPlan,
  see,
  seeNo,
  tap,
  type,
} from "../support/app";
import { aChecklist, aDrawing, anArea } from "../support/builders";
import { manualClock } from "../support/device";

function siteWithPlan(values: Parameters<typeof putFloorPlan>[2] = {}) {
  const scene = aFakeSite();
  const { backend, site } = scene;
  const flat = backend.put(
    "area",
    anArea({ parentId: site.floor.id, kind: "inspectionArea", name: "Flat 1.01" }),
  );
  return { ...scene, flat, plan: putFloorPlan(backend, site, values) };
}

describe("the Drawings tab", () => {
  test("says when a floor's plan is on the phone", async () => {
    await siteWithPlan().openAs("supervisor");

    expect(await see("Ready offline · 1 area")).toBeOnTheScreen();
  });

  test("counts a flat's open tasks on its floor", async () => {
    const { backend, site, flat, openAs } = siteWithPlan();
    backend.put("task", site.aTask({ areaId: flat.id }));

    await openAs("supervisor");

    await waitFor(async () => expect(await button("Floor 1")).toHaveTextContent(/1 open/));
  });

  test("opens the floor's plan for a flat with none, recording in that flat", async () => {
    await siteWithPlan().openAs("supervisor");

    await tap("Show what is in Floor 1", /Flat 1.01/);
    await layOutViewport();

    expect(await button("New tasks go to")).toHaveAccessibilityValue({ text: "Flat 1.01" });
  });

  test("ticks an area that has a finished checklist", async () => {
    const { backend, site, openAs } = siteWithPlan();
    backend.put("checklist", aChecklist({ areaId: site.floor.id, status: "done" }));

    await openAs("supervisor");

    expect(await screen.findByRole("img", { name: /checklist/i })).toBeOnTheScreen();
  });

  test("unfolds the pages of a PDF under their floor", async () => {
    const { backend, site, plan, openAs } = siteWithPlan();
    putFloorPlan(backend, site, { name: "Floor plan (page 2)", page: 2, firstPageId: plan.id });
    await openAs("supervisor");

    await tap("Show what is in Floor 1");

    expect(await see("Floor plan (page 2)")).toBeOnTheScreen();
  });

  test("says which version stays in use when a new one fails", async () => {
    await siteWithPlan({ state: "failed", error: "This PDF has a password." }).openAs("admin");

    expect(await see("This PDF has a password. Version 1 stays in use.")).toBeOnTheScreen();
  });

  test("shows a converted drawing without waiting for the usual sync", async () => {
    const clock = manualClock();
    const { backend, site, home, plan } = siteWithPlan({
      state: "processing",
      updatedAt: clock.now().toISOString(),
    });
    openApp(await phoneOf(backend, site.admin, { clock }), home);
    await waitFor(() => expect(clock.waits()).toContain(4_000));

    backend.put("drawing", { ...plan, state: "ready" });
    await clock.advance(4_000);

    expect(await see("Ready offline")).toBeOnTheScreen();
  });

  test("finds a flat that is folded away", async () => {
    await siteWithPlan().openAs("supervisor");

    await tap("Search");
    await type("Search drawings and areas", "1.01");

    expect(await see("Flat 1.01")).toBeOnTheScreen();
  });

  test("lets nobody but an admin add drawings", async () => {
    await siteWithPlan().openAs("supervisor");
    await see("Floor 1");

    expect(screen.queryByLabelText("Add drawings")).toBeNull();
  });

  test("shows an admin only what is left to set up", async () => {
    await aFakeSite().openAs("admin");

    expect(await see("Add the drawings")).toBeOnTheScreen();
    await seeNo("Add the areas");
  });
});

describe("the assembled model", () => {
  test("is processing until a discipline is converted", async () => {
    const { backend, site, openAs } = aFakeSite();
    backend.put("drawing", aDrawing({ areaId: site.building.id, format: "ifc" }));

    await openAs("supervisor");

    await waitFor(async () =>
      expect(await button(/Assembled model/)).toHaveTextContent(/Processing/),
    );
  });

  test("counts its disciplines once they are on the phone", async () => {
    const { backend, site, openAs } = aFakeSite();
    for (const format of ["ifc", "rvt"] as const) {
      const model = backend.put("drawing", aDrawing({ areaId: site.building.id, format }));
      const modelUrl = backend.putFile("drawing", model.id, new Uint8Array([1]));
      backend.put("drawing", { ...model, state: "ready", modelUrl });
    }

    await openAs("supervisor");

    expect(await see("Ready offline · 2 disciplines")).toBeOnTheScreen();
  });
});

describe("adding drawings", () => {
  async function pick(...files: { name: string; content: string }[]) {
    const scene = aFakeSite();
    const phone = await scene.openAs("admin");
    phone.controls.nextDocuments(files);
    await tap("Add drawings");
    return { ...scene, phone };
  }

  test("uploads each of several files", async () => {
    const { backend } = await pick(
      { name: "Floor 1.pdf", content: "a" },
      { name: "Building A.dwg", content: "b" },
    );

    await tap("Upload 2 drawings");

    await waitFor(() => expect(backend.requestsTo("POST /media")).toHaveLength(2));
  });

  test("shows how far an upload has got", async () => {
    const { backend } = await pick({ name: "Floor 1.pdf", content: "a" });
    backend.setMode("hang", "POST /media");

    await tap("Upload 1 drawing");

    expect(await see("Uploading 0%")).toBeOnTheScreen();
  });

  test("keeps a file for later when there is no signal", async () => {
    const { phone } = await pick({ name: "Floor 1.pdf", content: "a" });
    phone.controls.setAirplaneMode(true);

    await tap("Upload 1 drawing");

    expect(await see("Waiting to upload")).toBeOnTheScreen();
  });

  test("asks for the area of a file whose name doesn't tell", async () => {
    await pick({ name: "Scan.pdf", content: "a" });

    expect(await see("Choose an area for 1 drawing")).toBeOnTheScreen();
  });

  test("names an empty file", async () => {
    await pick({ name: "Floor 1.pdf", content: "" });

    expect(await see("“Floor 1.pdf” is empty.")).toBeOnTheScreen();
  });
});

describe("a drawing's page", () => {
  async function openPage(values?: Parameters<typeof siteWithPlan>[0]) {
    const scene = siteWithPlan(values);
    const phone = await scene.openAs("admin", "/drawings");
    await tap(/Floor plan/);
    const expectStored = (fields: Record<string, unknown>) =>
      waitFor(() => expect(scene.backend.rows("drawing")).toMatchObject([fields]));
    return { ...scene, phone, expectStored };
  }

  test("renames it", async () => {
    const { expectStored } = await openPage();

    await tap("Rename");
    await type("Name", "Ground plan");
    await tap("Save");

    await expectStored({ name: "Ground plan" });
  });

  test("moves it to another area", async () => {
    const { flat, expectStored } = await openPage();

    await tap("Move to another area", /Flat 1.01/);

    await expectStored({ areaId: flat.id });
  });

  test("sends a new version to the same drawing", async () => {
    const { backend, phone } = await openPage();
    phone.controls.nextDocuments([{ name: "Revision B.pdf", content: "b" }]);

    await tap(/Upload a new version/);

    await waitFor(() => expect(backend.requestsTo("POST /media")).toHaveLength(1));
    expect(backend.rows("drawing")).toHaveLength(1);
  });

  test("opens an earlier version", async () => {
    await openPage({ version: 2, earlierVersions: [aDrawing({ tilesUrl: "/media/first.zip" })] });

    await tap("Version 1");

    expect(await see("This is version 1. Show the current one.")).toBeOnTheScreen();
  });

  test("deletes it", async () => {
    const { expectStored } = await openPage();

    await tap("Delete drawing", "Delete");

    await expectStored({ deleted: true });
  });
});
