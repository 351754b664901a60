import { expect, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { button, openApp, phoneOf, realServer, see, tap, type } from "../support/app";
import { anId } from "../support/builders";
import { create } from "../support/server/items";

const server = realServer();

async function acceptOfferOnNotOk() {
  const site = await server.aSite();
  const flatId = await site.addArea({
    kind: "inspectionArea",
    name: "Flat 2.04",
    parentId: site.floorId,
  });
  await site.admin.save(
    create("checklistTemplate", {
      name: "Bathroom handover",
      items: [{ id: anId(), text: "Sealant is unbroken" }],
    }),
  );
  openApp(await phoneOf(server, site.supervisor), `/projects/${site.id}/checklists`);

  await tap("Start a checklist", "Template", /Bathroom handover/, "Area", /^Flat 2.04/, "Start");
  await tap("Item 1: Not OK");
  await type("Note on item 1", "Gap along the back edge");
  await tap("Take a photo for item 1");
  await see("It takes this item’s text, note and photo.");
  await tap("Create task", "Company", "North Tiling", "Save");
  await button("Task #1 · Open · North Tiling");
  return { site, flatId };
}

test("accepting the offer on Not OK creates a task in the same area", async () => {
  const { site, flatId } = await acceptOfferOnNotOk();

  expect(await site.admin.rows("task")).toMatchObject([
    { areaId: flatId, title: "Sealant is unbroken", description: "Gap along the back edge" },
  ]);
});

test("the task is linked to its answer both ways", async () => {
  const { site } = await acceptOfferOnNotOk();

  const [task] = await site.admin.rows("task");
  expect(await site.admin.rows("checklist")).toMatchObject([
    { id: task.checklistId, answers: [{ itemId: task.checklistItemId, taskId: task.id }] },
  ]);
});

test("the contractor gets the item's photo with the task", async () => {
  const { site } = await acceptOfferOnNotOk();

  await waitFor(async () =>
    expect(await site.tiler.rows("photo")).toMatchObject([
      { parentType: "task", remoteUrl: expect.stringMatching(/^\/media\//) },
    ]),
  );
});
