import { describe, expect, test } from "vitest";
import { aChecklist, aDrawing, anId, aPhoto, onTask } from "../../../../../test/support/builders";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { reporterOn } from "../../../../../test/support/reports";

describe("a report of tasks", () => {
  test("has a cover with the project, the date and its author", async () => {
    const { phone, task } = await phoneOnFake("viewer");

    const { cover } = await (await reporterOn(phone)).outlineTasks([task]);

    expect(cover.facts.map(({ value }) => value)).toEqual([
      "Harbour Yard",
      "1 Mar 2027",
      "Vera Aas",
    ]);
  });

  test("counts its tasks by status", async () => {
    const { backend, site, phone, task } = await phoneOnFake();
    const closed = [1, 2].map(() => backend.put("task", site.aTask({ status: "closed" })));
    backend.put("task", site.aTask({ status: "fixed" }));

    const { cover } = await (await reporterOn(phone)).outlineTasks([task, ...closed]);

    expect(cover.summary.map(({ label, count }) => `${count} ${label}`)).toEqual([
      "1 Open",
      "0 Fixed",
      "2 Closed",
      "0 Rejected",
    ]);
  });

  test("gives a task's facts in words", async () => {
    const { backend, site, phone } = await phoneOnFake();
    const task = backend.put(
      "task",
      site.aTask({
        responsibleMemberId: site.tiler.id,
        dueDate: "2027-02-26",
        listValues: { Room: "Hall" },
      }),
    );

    const { entries } = await (await reporterOn(phone)).outlineTasks([task]);

    expect(entries[0]?.facts.map(({ label, value }) => `${label}: ${value}`)).toEqual([
      "Place: Building A › Floor 1",
      "Responsible: Tilers · Tom Dahl",
      "Due date: 26 Feb 2027 · Overdue",
      "Type: Snag",
      "Room: Hall",
      "Recorded: 5 Jan 2026 · Sam Berg",
    ]);
  });

  test("shows a pin on the version that it was placed on", async () => {
    const { backend, site, phone } = await phoneOnFake();
    const first = aDrawing({
      areaId: site.floor.id,
      width: 400,
      height: 300,
      tilesUrl: "/media/first.zip",
    });
    backend.put("drawing", {
      ...first,
      version: 2,
      tilesUrl: "/media/second.zip",
      earlierVersions: [first],
    });
    const task = backend.put(
      "task",
      site.aTask({ drawingId: first.id, drawingVersion: 1, pinX: 0.5, pinY: 0.5 }),
    );

    const { entries } = await (await reporterOn(phone)).outlineTasks([task]);

    expect(entries[0]?.pin).toMatchObject({
      caption: "Floor 1 plan · version 1",
      tiles: { url: "/media/first.zip" },
    });
  });

  test("leaves out a deleted photo", async () => {
    const { backend, phone, task } = await phoneOnFake("admin");
    backend.put("photo", aPhoto({ ...onTask(task), deleted: true }));

    const { entries } = await (await reporterOn(phone)).outlineTasks([task]);

    expect(entries[0]?.photos).toEqual([]);
  });

  test("is refused when its only task has been deleted", async () => {
    const { backend, phone, task } = await phoneOnFake("admin");
    backend.put("task", { ...task, deleted: true });

    await expect((await reporterOn(phone)).outlineTasks([task])).rejects.toThrow(
      "A report needs at least one task or a checklist.",
    );
  });
});

describe("a report of a checklist", () => {
  async function outlineOfBathroom() {
    const { backend, site, phone } = await phoneOnFake();
    const [tiles, sealant, drain] = [anId(), anId(), anId()];
    const checklist = backend.put(
      "checklist",
      aChecklist({
        areaId: site.floor.id,
        items: [
          { id: tiles, text: "Tiles" },
          { id: sealant, text: "Sealant" },
          { id: drain, text: "Drain" },
        ],
        answers: [
          { itemId: sealant, result: "notOk", note: "Gap at the back", taskId: null },
          { itemId: tiles, result: "ok", note: "", taskId: null },
        ],
      }),
    );
    backend.put(
      "task",
      site.aTask({ title: "Reseal", checklistId: checklist.id, checklistItemId: sealant }),
    );
    backend.put(
      "photo",
      aPhoto({
        parentType: "checklistItem",
        parentId: sealant,
        rootEntity: "checklist",
        rootId: checklist.id,
      }),
    );
    return (await reporterOn(phone)).outlineChecklist(checklist);
  }

  test("gives each item's answer in the checklist's order", async () => {
    const { entries } = await outlineOfBathroom();

    expect(entries.map(({ title, badge }) => `${title}: ${badge.label}`)).toEqual([
      "Tiles: OK",
      "Sealant: Not OK",
      "Drain: Not answered",
    ]);
  });

  test("keeps all that was recorded on an item with that item", async () => {
    const { entries } = await outlineOfBathroom();

    expect(entries[1]).toMatchObject({
      text: "Gap at the back",
      facts: [{ label: "Linked task", value: "#2 Reseal · Open · Tilers" }],
      photos: [{ caption: "Photo 1 · 5 Jan 2026, 09:00" }],
    });
  });
});
