import { describe, expect, jest, test } from "@jest/globals";
import type { Drawing } from "@plumbmark/shared";
import { act, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import {
  aFakeSite,
  button,
  killApp,
  layOutViewport,
  longPress,
  openApp,
  putFloorPlan,
  see,
  tap,
  type,
  type DeviceOptions,
} from "../support/app";
import { aCompany, aListField, anArea, aStandardText } from "../support/builders";
import { manualClock } from "../support/device";

/** The plan is 100 m wide, with its top left corner here. */
const GEOREF = { lat: 60, lng: 10, rotation: 0, scale: 100 };
const ON_THE_PLAN = { lat: 59.9997, lng: 10.0009 };

function aFloorPlan(values: Partial<Drawing> = {}) {
  const scene = aFakeSite();
  const { backend, site } = scene;
  const drawing = putFloorPlan(backend, site, values);
  const flat = backend.put(
    "area",
    anArea({ kind: "inspectionArea", name: "Flat 2.03", parentId: site.floor.id }),
  );
  const pinned = { drawingId: drawing.id, drawingVersion: 1, pinX: 0.2, pinY: 0.2 };

  async function open(options?: DeviceOptions) {
    const phone = await scene.openAs("supervisor", `/drawings/${drawing.id}`, options);
    await layOutViewport();
    return phone;
  }

  const lastTaskIs = (expected: Record<string, unknown>) =>
    waitFor(() => expect(backend.rows("task").at(-1)).toMatchObject(expected));
  return { ...scene, drawing, flat, pinned, open, lastTaskIs };
}

describe("the next snag", () => {
  test("takes four taps: long-press, standard text, camera, Save", async () => {
    const { backend, site, flat, pinned, open } = aFloorPlan();
    backend.put("standardText", aStandardText({ text: "Sealant missing" }));
    backend.put("task", site.aTask({ ...pinned, areaId: flat.id }));
    await open();
    await see("Flat 2.03");

    await longPress();
    await tap("Sealant missing", "Camera", "Save");

    expect(await see("Flat 2.03 · Tilers · Edit")).toBeOnTheScreen();
  });

  test("is pinned where the finger was", async () => {
    const { open, lastTaskIs } = aFloorPlan();
    await open();

    await longPress({ x: 100, y: 375 });
    await type("Title", "Crack");
    await tap("Save");

    await lastTaskIs({ pinX: 0.25, pinY: 0.75 });
  });

  test("goes to the company last used with its standard text", async () => {
    const { backend, site, pinned, open, lastTaskIs } = aFloorPlan();
    const text = backend.put("standardText", aStandardText({ text: "Patchy paint" }));
    backend.put(
      "task",
      site.aTask({ standardTextId: text.id, responsibleCompanyId: site.painters.id }),
    );
    backend.put("task", site.aTask({ ...pinned, responsibleCompanyId: site.tilers.id }));
    await open();

    await longPress();
    await tap("Patchy paint");
    await screen.findAllByDisplayValue("Patchy paint");
    await tap("Save");

    await lastTaskIs({ title: "Patchy paint", responsibleCompanyId: site.painters.id });
  });

  test("goes to the flat chosen in the viewer", async () => {
    const { flat, open, lastTaskIs } = aFloorPlan();
    await open();

    await tap("New tasks go to", /Flat 2.03/);
    await longPress();
    await type("Title", "Crack");
    await tap("Save");

    await lastTaskIs({ areaId: flat.id });
  });

  test("isn't made by a thumb that rests and then pans", async () => {
    const { backend, open } = aFloorPlan();
    await open();
    const rested = [State.BEGAN, State.ACTIVE, State.CANCELLED].map((state) => ({
      state,
      x: 40,
      y: 180,
    }));

    await act(async () => fireGestureHandler(getByGestureTestId("longPress"), rested));
    await longPress({ x: 200, y: 300 });
    await type("Title", "Crack");
    await tap("Save");

    await waitFor(() => expect(backend.rows("task")).toMatchObject([{ pinX: 0.5 }]));
  });
});

describe("the editor", () => {
  async function inEditor(prepare?: (scene: ReturnType<typeof aFloorPlan>) => void) {
    const scene = aFloorPlan();
    prepare?.(scene);
    const phone = await scene.open();
    await longPress();
    return { ...scene, phone };
  }

  test("says that a title is needed", async () => {
    await inEditor();

    await tap("Save");

    expect(await see("Fill this in.")).toBeOnTheScreen();
  });

  test("says what a draft lacks", async () => {
    await inEditor();

    await type("Title", "Crack");
    await tap("Save");

    expect(await see(/It needs a company to be opened/)).toBeOnTheScreen();
  });

  test("says when a company has nobody to mail", async () => {
    await inEditor(({ backend }) => backend.put("company", aCompany({ name: "Oak Joinery" })));

    await tap("Company", "Oak Joinery");

    expect(await see(/Oak Joinery has nobody on the project yet/)).toBeOnTheScreen();
  });

  test("says that a review needs a handover date", async () => {
    await inEditor();

    await tap("Type", /1-year review/);

    expect(await see(/once the project has a handover date/)).toBeOnTheScreen();
  });

  test("records a list value", async () => {
    const { lastTaskIs } = await inEditor(({ backend }) =>
      backend.put("listField", aListField({ name: "Room", values: ["Hall"] })),
    );

    await type("Title", "Crack");
    await tap("Room", "Hall", "Save");

    await lastTaskIs({ listValues: { Room: "Hall" } });
  });

  test("asks before it drops what was typed", async () => {
    await inEditor();

    await type("Title", "Crack");
    await tap("Back");

    expect(await see("Discard changes?")).toBeOnTheScreen();
  });

  test("goes back to the drawing once the changes are discarded", async () => {
    await inEditor();

    await type("Title", "Crack");
    await tap("Back", "Discard");

    expect(await button("New tasks go to")).toBeOnTheScreen();
  });

  test("has what was typed after the app is killed", async () => {
    const { backend, phone } = await inEditor();
    await type("Title", "Half a thought");
    await screen.findByDisplayValue("Half a thought");

    backend.setMode("offline");
    openApp(await killApp(backend, phone));

    expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  test("has its photo after the app is killed", async () => {
    const { backend, phone } = await inEditor();
    await tap("Camera");
    await button("Photo 1");

    backend.setMode("offline");
    openApp(await killApp(backend, phone));

    expect(await button("Photo 1")).toBeOnTheScreen();
  });

  test("gets the photo that was being taken when Android killed the app", async () => {
    const { backend, phone } = await inEditor();
    const takePhoto = jest.spyOn(phone.camera, "takePhoto").mockReturnValue(new Promise(() => {}));
    await tap("Camera");
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());

    const restarted = await killApp(backend, phone);
    await restarted.controls.leaveInterruptedPhotos([{}]);
    openApp(restarted);

    expect(await button("Photo 1")).toBeOnTheScreen();
  });

  test("keeps what was typed while a sync finishes", async () => {
    const { backend, drawing, phone } = await inEditor();
    await type("Title", "Half a thought");

    backend.put("drawing", { ...drawing, name: "Renamed plan" });
    phone.controls.setAirplaneMode(false);
    await see("On Renamed plan");

    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  test("takes several photos from the gallery at once", async () => {
    const { phone } = await inEditor();
    await phone.controls.nextPhotos([{}, {}, {}]);

    await tap("Gallery");

    expect(await button("Photo 3")).toBeOnTheScreen();
  });

  test("leads to Settings when the camera is denied", async () => {
    const { phone } = await inEditor();
    phone.controls.allowCamera(false);

    await tap("Camera", "Open Settings");

    expect(phone.controls.hasOpenedSettings()).toBe(true);
  });

  test("offers the gallery when the camera is denied", async () => {
    const { phone } = await inEditor();
    phone.controls.allowCamera(false);

    await tap("Camera", "Pick from the gallery");

    expect(await button("Photo 1")).toBeOnTheScreen();
  });
});

describe("a pin", () => {
  test("lets a supervisor close its task without leaving the drawing", async () => {
    const { backend, site, pinned, open } = aFloorPlan();
    backend.put("task", site.aTask({ ...pinned, number: 7, status: "fixed" }));
    await open();

    await tap("Task #7, Fixed", "Close task");

    expect(await button("Task #7, Closed")).toBeOnTheScreen();
  });

  test("is hidden by a filter that its task doesn't pass", async () => {
    const { backend, site, pinned, open } = aFloorPlan();
    backend.put("task", site.aTask({ ...pinned, number: 7, status: "closed" }));
    backend.put("task", site.aTask({ ...pinned, number: 8, status: "open" }));
    await open();
    await button("2 tasks here");

    await tap("Filter pins", "Open", "Done");

    expect(await button("Task #8, Open")).toBeOnTheScreen();
  });

  test("from an earlier version leads to that version", async () => {
    const { backend, site, drawing, pinned, open } = aFloorPlan();
    backend.put("drawing", { ...drawing, version: 2, earlierVersions: [drawing] });
    backend.put("task", site.aTask({ ...pinned, number: 7, drawingVersion: 1 }));
    await open();

    await tap("Task #7, Open", /Placed on version 1/);

    expect(await see("This is version 1. Show the current one.")).toBeOnTheScreen();
  });

  test("can be moved from the editor", async () => {
    const { backend, site, pinned, openAs, lastTaskIs } = aFloorPlan();
    const task = backend.put("task", site.aTask(pinned));
    await openAs("supervisor", `/tasks/${task.id}`);

    await tap("Edit task", "Move the pin");
    await layOutViewport();
    await longPress({ x: 360, y: 300 });
    await tap("Save");

    await lastTaskIs({ pinX: 0.3, pinY: 0.2 });
  });
});

test("a task that is moved to another floor is offered that floor's plan", async () => {
  const { backend, site, pinned, openAs } = aFloorPlan();
  const upstairs = backend.put("area", anArea({ name: "Floor 3", parentId: site.building.id }));
  putFloorPlan(backend, site, { areaId: upstairs.id, name: "Upstairs plan" });
  await openAs("supervisor", `/tasks/${backend.put("task", site.aTask(pinned)).id}`);

  await tap("Edit task", "Area", /^Floor 3/);

  expect(await button("Place a pin on Upstairs plan")).toBeOnTheScreen();
});

test("a deleted drawing takes no new tasks", async () => {
  await aFloorPlan({ deleted: true }).open();
  await see(/This drawing has been deleted/);

  expect(screen.queryByLabelText("New task")).toBeNull();
});

describe("Locate me", () => {
  async function locateWith(fix: { lat: number; lng: number; accuracy: number }) {
    const scene = aFloorPlan({ georef: GEOREF });
    const clock = manualClock();
    (await scene.open({ clock })).controls.setFix(fix);
    await tap("Locate me");
    return { ...scene, clock };
  }

  test("offers a task at an accurate position", async () => {
    const { lastTaskIs } = await locateWith({ ...ON_THE_PLAN, accuracy: 30 });

    await tap("New task here");
    await type("Title", "Open trench");
    await tap("Save");

    await lastTaskIs({ ...ON_THE_PLAN, pinX: expect.closeTo(0.5), pinY: expect.closeTo(0.446) });
  });

  test("asks for a pin by hand when the position is rougher than 30 m", async () => {
    const { clock } = await locateWith({ ...ON_THE_PLAN, accuracy: 31 });

    await clock.advance(15_000);

    expect(
      await see("GPS is only accurate to 31 m here. Place the pin by hand."),
    ).toBeOnTheScreen();
  });

  test("asks for a pin by hand when the position is off the sheet", async () => {
    await locateWith({ lat: 60.1, lng: 10, accuracy: 5 });

    expect(await see(/You are outside this drawing/)).toBeOnTheScreen();
  });
});

test("an admin georeferences a drawing from two typed positions", async () => {
  const { backend, drawing, openAs } = aFloorPlan();
  await openAs("admin", `/drawings/${drawing.id}/georeference`);
  await layOutViewport();

  await longPress({ x: 0, y: 150 });
  await type("Latitude, longitude", "60.0, 10.0");
  await tap("Next point");
  await longPress({ x: 400, y: 150 });
  await type("Latitude, longitude", "60.0, 10.001792");
  await tap("Save");

  await waitFor(() => expect(backend.rows("drawing")[0].georef?.scale).toBeCloseTo(100, 1));
});

test("an admin who stands on a point takes its position from the GPS", async () => {
  const { drawing, openAs } = aFloorPlan();
  const phone = await openAs("admin", `/drawings/${drawing.id}/georeference`);
  phone.controls.setFix({ lat: 60.5, lng: 10.25, accuracy: 4 });
  await layOutViewport();

  await tap("Place here", "Use my position");

  expect(await screen.findByDisplayValue("60.500000, 10.250000")).toBeOnTheScreen();
});

test("a drawing opens on its earlier version while the new one can't be fetched", async () => {
  const { backend, drawing, openAs } = aFloorPlan();
  const phone = await openAs("supervisor");
  await see(/Ready offline/);
  backend.put("drawing", {
    ...drawing,
    version: 2,
    tilesUrl: "/media/not-yet.zip",
    earlierVersions: [drawing],
  });
  phone.controls.setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText(/Ready offline/)).toBeNull());

  await tap(/^Floor 1/);
  await layOutViewport();

  expect(await see("This is version 1. Show the current one.")).toBeOnTheScreen();
});
