import { describe, expect, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { aFakeSite, openApp, phoneOf, see, tap, type } from "../support/app";
import { anId } from "../support/builders";

/** A supervisor in the task list, whose calls to the server then meet a fault. */
async function withFault(...fault: Parameters<ReturnType<typeof aFakeSite>["backend"]["setMode"]>) {
  const scene = aFakeSite();
  const task = scene.backend.put("task", scene.site.aTask({ title: "Cracked tile" }));
  const phone = await scene.openAs("supervisor", "/tasks");
  await see("Cracked tile");
  scene.backend.setMode(...fault);

  function recover() {
    scene.backend.setMode("normal");
    phone.controls.setAirplaneMode(false);
  }
  return { ...scene, task, phone, recover };
}

async function recordTaskWithPhoto() {
  await tap("New task");
  await type("Title", "Loose handrail");
  await tap("Camera", "Save");
}

test("offline, the strip counts what is waiting", async () => {
  await withFault("offline");

  await recordTaskWithPhoto();

  expect(await see("Offline · 1 change and 1 photo waiting")).toBeOnTheScreen();
});

test("a fault of the server doesn't read as offline", async () => {
  await withFault("500");

  await recordTaskWithPhoto();

  expect(await see(/^The server has a problem · /)).toBeOnTheScreen();
});

test("the sync screen says what is waiting and since when", async () => {
  await withFault("offline");
  await recordTaskWithPhoto();

  await tap(/1 change and 1 photo waiting/);

  expect(await see("Task added, Photo added, Status changed · saved just now")).toBeOnTheScreen();
});

test("an ended session leads to sign-in, and says that the work is kept", async () => {
  const { phone } = await withFault("401");

  phone.controls.setForeground(true);

  expect(await see(/Sign in again; your unsent work is kept/)).toBeOnTheScreen();
});

test("signing out with unsent work warns with a count", async () => {
  await withFault("offline");
  await recordTaskWithPhoto();

  await tap(/switch project/, "Sign out");

  expect(await see(/Not sent yet: 1 change and 1 photo/)).toBeOnTheScreen();
});

test("the sync screen stays awake while a photo uploads", async () => {
  const { phone } = await withFault("hang", "POST /media");
  await recordTaskWithPhoto();

  await tap(/1 photo waiting/);

  await waitFor(() => expect(phone.controls.isKeptAwake()).toBe(true));
});

test("a failed photo arrives after Retry all", async () => {
  const { backend } = await withFault("400", "POST /media");
  await recordTaskWithPhoto();
  await tap(/1 upload failed/);

  backend.setMode("normal");
  await tap("Retry all");

  await waitFor(() => expect(backend.rows("photo")[0].remoteUrl).toMatch(/^\/media\//));
});

test("a move that someone else overtook is told", async () => {
  const { backend, task, recover } = await withFault("offline");
  await tap(/Cracked tile/, "Mark fixed", "Send as fixed");
  await see(/1 change waiting/);
  backend.put("task", { ...task, moveCount: 4 });

  recover();

  expect(await see("1 change overtaken")).toBeOnTheScreen();
});

describe("a task whose area was deleted meanwhile", () => {
  async function refusedTask() {
    const scene = await withFault("offline");
    await recordTaskWithPhoto();
    await see(/1 change and 1 photo waiting/);
    scene.backend.put("area", { ...scene.site.floor, deleted: true });
    scene.recover();
    await tap(/1 change not accepted/);
    return scene;
  }

  test("is listed with the server's message", async () => {
    await refusedTask();

    expect(await see("The area Floor 1 has been deleted.")).toBeOnTheScreen();
  });

  test("arrives whole once it is corrected", async () => {
    const { backend, site } = await refusedTask();

    await tap("Correct and resend", "Area", /Building A/, "Save");

    await see("All your work has reached the server.");
    expect(backend.rows("task").at(-1)).toMatchObject({
      title: "Loose handrail",
      status: "open",
      areaId: site.building.id,
    });
  });

  test("leaves nothing waiting once it is discarded", async () => {
    await refusedTask();

    await tap("Discard", "Discard for good");

    expect(await see("All your work has reached the server.")).toBeOnTheScreen();
  });
});

test("a link to someone else's project says that there is no access", async () => {
  const { backend, site } = aFakeSite();

  openApp(await phoneOf(backend, site.tiler), `/projects/${anId()}/tasks/${anId()}`);

  expect(await see(/^You don't have access to this project/)).toBeOnTheScreen();
});
