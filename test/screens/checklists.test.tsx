import { describe, expect, test } from "@jest/globals";
import type { Checklist } from "@plumbmark/shared";
import { screen, waitFor } from "@testing-library/react-native";
import { aFakeSite, button, see, seeNo, tap, type } from "../support/app";
import { aChecklist, anId } from "../support/builders";

const TILES = { id: anId(), text: "Tiles are whole" };
const SEALANT = { id: anId(), text: "Sealant is unbroken" };
const SEALANT_NOT_OK = { itemId: SEALANT.id, result: "notOk", note: "Gap", taskId: null } as const;

function aSiteWithChecklist(values: Partial<Checklist> = {}) {
  const scene = aFakeSite();
  const checklist = scene.backend.put(
    "checklist",
    aChecklist({ areaId: scene.site.floor.id, items: [TILES, SEALANT], ...values }),
  );
  const answersOnServer = () => scene.backend.rows("checklist")[0].answers;
  return { ...scene, checklist, answersOnServer, path: `/checklists/${checklist.id}` };
}

test("an admin makes a template from pasted lines", async () => {
  const { backend, openAs } = aFakeSite();
  await openAs("admin", "/checklists");

  await tap("New template");
  await type("Name", "Bathroom");
  await type("Items, one on each line", "1. Tiles\r\n\r\n2. Sealant\r\n");
  await tap("Save");

  await waitFor(() =>
    expect(backend.rows("checklistTemplate")).toMatchObject([
      { name: "Bathroom", items: [{ text: "Tiles" }, { text: "Sealant" }] },
    ]),
  );
});

test("no second task is offered while a colleague's is still a draft", async () => {
  const { openAs, path } = aSiteWithChecklist({ answers: [{ ...SEALANT_NOT_OK, taskId: anId() }] });

  await openAs("supervisor", path);

  expect(await see("A colleague has a draft task for this.")).toBeOnTheScreen();
});

test("the finish button says how many answers it lacks", async () => {
  const { openAs, path } = aSiteWithChecklist();
  await openAs("supervisor", path);

  await tap("Item 1: OK");

  expect(await screen.findByRole("button", { name: "Answer 1 more to finish" })).toBeDisabled();
});

test("finishing a checklist ticks its area", async () => {
  const { openAs } = aSiteWithChecklist();
  await openAs("supervisor", "/checklists");

  await tap(/Wet room/, "Item 1: OK", "Item 2: N/A", "Finish checklist", "Finish");
  await see("Finished");
  await tap("Back", /Tasks/, "Overview");

  expect(await screen.findByLabelText("A checklist is finished here")).toBeOnTheScreen();
});

describe("a note", () => {
  async function openNote() {
    const scene = aSiteWithChecklist();
    const phone = await scene.openAs("supervisor", "/checklists");
    await tap(/Wet room/, "Add a note to item 1");
    return { ...scene, phone };
  }

  test("is saved when the typing pauses", async () => {
    const { answersOnServer } = await openNote();

    await type("Note on item 1", "Two are chipped");

    await waitFor(() => expect(answersOnServer()).toMatchObject([{ note: "Two are chipped" }]));
  });

  test("is saved when the screen is left at once", async () => {
    const { answersOnServer } = await openNote();

    await type("Note on item 1", "Two are chipped");
    await tap("Back");

    await waitFor(() => expect(answersOnServer()).toMatchObject([{ note: "Two are chipped" }]));
  });

  test("that couldn't be saved isn't dropped without a question", async () => {
    const { phone } = await openNote();
    phone.controls.setDatabaseFull(true);

    await type("Note on item 1", "Two are chipped");
    await tap("Back");
    await see("Not saved");
    await tap("Back");

    expect(await see("Discard changes?")).toBeOnTheScreen();
  });
});

describe("the offer of a task", () => {
  test("comes back after Not now when Not OK is tapped again", async () => {
    const { openAs, path } = aSiteWithChecklist({ answers: [SEALANT_NOT_OK] });
    await openAs("supervisor", path);
    await tap("Not now");
    await seeNo("Create task");

    await tap("Item 2: Not OK");

    expect(await see("Create a task in Floor 1?")).toBeOnTheScreen();
  });

  test("isn't made again for an item that has one", async () => {
    const { openAs, path, backend, site, checklist } = aSiteWithChecklist();
    backend.put("task", site.aTask({ checklistId: checklist.id, checklistItemId: SEALANT.id }));
    await openAs("supervisor", path);

    await tap("Item 2: Not OK");

    await see("1 of 2 answered");
    expect(screen.queryByText("Create task")).toBeNull();
  });

  test("isn't made to a viewer", async () => {
    const { openAs, path } = aSiteWithChecklist({ answers: [SEALANT_NOT_OK] });
    await openAs("viewer", path);

    await see("Gap");
    expect(screen.queryByText("Create task")).toBeNull();
  });
});

test("an item leads to its task, which names the checklist", async () => {
  const { openAs, path, backend, site, checklist } = aSiteWithChecklist();
  backend.put("task", site.aTask({ checklistId: checklist.id, checklistItemId: SEALANT.id }));
  await openAs("supervisor", path);

  await tap("Task #1 · Open · Tilers");

  expect(await button("From checklist: Wet room")).toBeOnTheScreen();
});

test("a viewer can't answer", async () => {
  const { openAs, path } = aSiteWithChecklist();

  await openAs("viewer", path);

  expect(await screen.findByRole("button", { name: "Item 1: OK" })).toBeDisabled();
});
