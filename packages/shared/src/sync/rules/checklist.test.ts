import { describe, expect, test } from "vitest";
import { anId } from "../../../../../test/support/builders";
import {
  deleting,
  moving,
  photographing,
  restoring,
  updating,
} from "../../../../../test/support/items";
import { siteOnFake } from "../../../../../test/support/siteOn";

async function withChecklist() {
  const scene = await siteOnFake();
  const item = { id: anId(), text: "Membrane is whole" };
  const items = [item];
  const template = await scene.admin.create("checklistTemplate", { name: "Wet room", items });
  const fields = { templateId: template.id, areaId: scene.site.floor.id, items };
  const checklist = await scene.supervisor.create("checklist", fields);
  const answering = (answer: object) =>
    updating("checklist", checklist, { answers: [{ itemId: item.id, ...answer }] });
  return { ...scene, checklist, item, answering };
}

test("a checklist can be finished once every item has an answer", async () => {
  const { supervisor, checklist, answering } = await withChecklist();

  const done = await supervisor.save(
    answering({ result: "na" }),
    moving("checklist", checklist, "done"),
  );

  expect(done.status).toBe("done");
});

test("a note alone doesn't answer an item", async () => {
  const { supervisor, checklist, answering } = await withChecklist();
  await supervisor.save(answering({ note: "Covered up" }));

  const { message } = await supervisor.send(moving("checklist", checklist, "done"));

  expect(message).toBe("A finished checklist needs an answer to every item.");
});

test("an answer must be to one of the checklist's own items", async () => {
  const { supervisor, answering } = await withChecklist();

  const { message } = await supervisor.send(answering({ itemId: anId(), result: "ok" }));

  expect(message).toBe("An answer names an item that isn't on this checklist.");
});

test("an answer that names someone else's draft is refused as if there were no such task", async () => {
  const { supervisor, inspector, site, answering } = await withChecklist();
  const draft = await inspector.create("task", site.taskFields);

  const hidden = await supervisor.send(answering({ taskId: draft.id }));
  const missing = await supervisor.send(answering({ taskId: anId() }));

  expect(hidden).toMatchObject({ code: "notFound", message: missing.message });
});

test("an admin can restore a checklist that names its author's draft", async () => {
  const { admin, supervisor, site, checklist, answering } = await withChecklist();
  const draft = await supervisor.create("task", site.taskFields);
  await supervisor.save(answering({ taskId: draft.id }));
  await supervisor.save(deleting("checklist", checklist));

  expect((await admin.send(restoring("checklist", checklist))).outcome).toBe("accepted");
});

test("an item's photo hangs on the checklist", async () => {
  const { supervisor, checklist, item } = await withChecklist();

  const photo = await supervisor.save(photographing(item, "checklistItem"));

  expect(photo).toMatchObject({ rootEntity: "checklist", rootId: checklist.id });
});

describe("a finished checklist", () => {
  async function withFinished() {
    const scene = await withChecklist();
    const { supervisor, checklist, item, answering } = scene;
    const photo = await supervisor.save(photographing(item, "checklistItem"));
    await supervisor.save(
      answering({ result: "notOk", note: "Leak" }),
      moving("checklist", checklist, "done"),
    );
    return { ...scene, photo };
  }

  test("refuses a colleague's late answer", async () => {
    const { inspector, answering } = await withFinished();

    const { message } = await inspector.send(answering({ result: "ok" }));

    expect(message).toBe("This checklist has been finished and can't be changed.");
  });

  test("can't be moved to another area", async () => {
    const { supervisor, site, checklist } = await withFinished();

    const { code } = await supervisor.send(
      updating("checklist", checklist, { areaId: site.building.id }),
    );

    expect(code).toBe("readOnly");
  });

  test("keeps its photos", async () => {
    const { supervisor, photo } = await withFinished();

    expect((await supervisor.send(deleting("photo", photo))).code).toBe("readOnly");
  });

  test("takes a colleague's late photo with its bytes", async () => {
    const { inspector, item } = await withFinished();

    const late = await inspector.save(photographing(item, "checklistItem"));

    expect((await inspector.upload("photo", late.id, Uint8Array.of(1))).status).toBe(200);
  });

  test("takes a link to a task from someone who hasn't seen the answer's note", async () => {
    const { inspector, checklist, item, task } = await withFinished();
    const answer = { itemId: item.id, result: "notOk" };
    const seen = { ...checklist, answers: [answer] };

    const linked = await inspector.save(
      updating("checklist", seen, { answers: [{ ...answer, taskId: task.id }] }),
    );

    expect(linked).toMatchObject({ answers: [{ note: "Leak", taskId: task.id }] });
  });

  test("can be deleted and restored", async () => {
    const { admin, checklist } = await withFinished();

    const results = await admin.push([
      deleting("checklist", checklist),
      restoring("checklist", checklist),
    ]);

    expect(results.map(({ outcome }) => outcome)).toEqual(["accepted", "accepted"]);
  });
});
