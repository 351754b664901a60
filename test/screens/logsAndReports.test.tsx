import { describe, expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { aFakeSite, button, killApp, openApp, see, tap, type } from "../support/app";
import { aChecklist, aDailyLog, aPhoto, onTask } from "../support/builders";

describe("daily logs", () => {
  test("are listed with the latest date first", async () => {
    const { backend, openAs } = aFakeSite();
    for (const date of ["2027-02-26", "2027-03-02", "2027-03-01"])
      backend.put("dailyLog", aDailyLog({ date, status: "submitted" }));

    await openAs("viewer", "/logs");

    const titles = await screen.findAllByText(/day \d/);
    expect(titles.map(({ props }) => props.children)).toEqual([
      "Tuesday 2 Mar",
      "Monday 1 Mar",
      "Friday 26 Feb",
    ]);
  });

  test("aren't a viewer's to write", async () => {
    await aFakeSite().openAs("viewer", "/logs");

    await see("No daily logs yet.");
    expect(screen.queryByText("New log")).toBeNull();
  });

  test("start from the last log's companies", async () => {
    const { backend, site, openAs } = aFakeSite();
    backend.put(
      "dailyLog",
      aDailyLog({ status: "submitted", workforce: [{ companyId: site.painters.id, count: 3 }] }),
    );
    await openAs("supervisor", "/logs");

    await tap("New log", "One more from Painters");

    expect(screen.getByLabelText("People from Painters")).toHaveDisplayValue("1");
  });

  test("add picked weather to what was typed", async () => {
    await aFakeSite().openAs("supervisor", "/logs/new");
    await type("Weather", "-2,5 °C");

    await tap("Snow");

    expect(screen.getByLabelText("Weather")).toHaveDisplayValue("-2,5 °C, Snow");
  });

  test("keep unsaved text when the app is killed", async () => {
    const { backend, home, openAs } = aFakeSite();
    const phone = await openAs("supervisor", "/logs/new");
    await type("Work done", "Poured the slab");
    await tap("Camera");
    await button("Photo 1");

    openApp(await killApp(backend, phone), `${home}/logs`);
    await tap("Continue the unsaved log");

    expect(await screen.findByLabelText("Work done")).toHaveDisplayValue("Poured the slab");
  });

  test("start empty again after a discard", async () => {
    await aFakeSite().openAs("supervisor", "/logs");
    await tap("New log");
    await type("Work done", "Poured the slab");

    await tap("Back", "Discard", "New log");

    expect(await screen.findByLabelText("Work done")).toHaveDisplayValue("");
  });
});

describe("reports", () => {
  function aSiteWithTwoTasks() {
    const scene = aFakeSite();
    const crack = scene.backend.put("task", scene.site.aTask({ title: "Crack" }));
    scene.backend.put("task", scene.site.aTask({ title: "Stain", status: "closed" }));
    return { ...scene, crack };
  }

  test.each([
    ["Pick tasks", "Pick at least one task"],
    ["Current filter", "No tasks to report on"],
    ["A checklist", "Pick a checklist first"],
  ])("with nothing under %s, the button is off and says: %s", async (source, name) => {
    await aFakeSite().openAs("viewer", "/reports");

    await tap(source);

    expect(await screen.findByRole("button", { name })).toBeDisabled();
  });

  test("hold only the picked tasks", async () => {
    const phone = await aSiteWithTwoTasks().openAs("tiler", "/reports");

    await tap(/Crack/, "Make a report of 1 task");

    await see("The report is ready.");
    expect(phone.controls.prints[0].html.match(/Crack|Stain/g)).toEqual(["Crack"]);
  });

  test("follow the task list's filter", async () => {
    const phone = await aSiteWithTwoTasks().openAs("supervisor", "/tasks");
    await tap(/^Closed$/);

    await tap(/^More/, /^Reports/, "Current filter", "Make a report of 1 task");

    await see("The report is ready.");
    expect(phone.controls.prints[0].html.match(/Crack|Stain/g)).toEqual(["Stain"]);
  });

  test("of a checklist can be saved to files", async () => {
    const { backend, site, openAs } = aFakeSite();
    backend.put("checklist", aChecklist({ areaId: site.floor.id }));
    const phone = await openAs("viewer", "/reports");

    await tap("A checklist", /Wet room/, "Make a report of this checklist", "Save to files");

    await waitFor(() =>
      expect(phone.controls.savedPaths).toEqual([expect.stringContaining("/Wet-room-Floor-1-")]),
    );
  });

  test("say when a photo is missing", async () => {
    const { backend, crack, openAs } = aSiteWithTwoTasks();
    backend.put("photo", aPhoto(onTask(crack)));
    await openAs("supervisor", "/reports");

    await tap(/Crack/, "Make a report of 1 task");

    expect(await see(/1 picture couldn't be fetched/)).toBeOnTheScreen();
  });

  test("can be tried again after a full disk", async () => {
    const phone = await aSiteWithTwoTasks().openAs("supervisor", "/reports");
    await tap(/Crack/);
    phone.controls.setDiskFull(true);
    await tap("Make a report of 1 task");
    await button("Try again");

    phone.controls.setDiskFull(false);
    await tap("Try again");

    expect(await see("The report is ready.")).toBeOnTheScreen();
  });
});
