import { expect, test } from "vitest";
import { anId } from "../support/builders";
import { commenting, creating, moving, opening, updating } from "../support/items";
import { NOW } from "../support/site";
import type { SetScene } from "./scene";

export function pushContract(setScene: SetScene) {
  test("a new task is a draft with the project's next number", async () => {
    const { supervisor, site } = await setScene();

    expect(await supervisor.send(creating("task", site.taskFields))).toMatchObject({
      outcome: "accepted",
      number: 2,
      row: { number: 2, status: "draft", createdBy: site.supervisor.id, createdAt: NOW },
    });
  });

  test("each result holds the row as it is after the whole batch", async () => {
    const { supervisor, site } = await setScene();
    const draft = creating("task", site.taskFields);

    const [created] = await supervisor.push([draft, opening(draft.entityId)]);

    expect(created).toMatchObject({ id: draft.id, row: { status: "open" } });
  });

  test("a result's row is the same as the one that a pull brings", async () => {
    const { supervisor, task } = await setScene();

    expect(await supervisor.rows("task")).toEqual([task]);
  });

  test("an item that is sent again gets its first answer", async () => {
    const { supervisor, site } = await setScene();
    const draft = creating("task", site.taskFields);
    const first = await supervisor.send(draft);

    expect(await supervisor.send(draft)).toEqual(first);
  });

  test("a refused item stays refused under the same id, though the cause is gone", async () => {
    const { admin, viewer, site, task } = await setScene();
    const comment = commenting(task);
    await viewer.send(comment);
    await admin.save(updating("member", site.viewer, { role: "supervisor" }));

    expect(await viewer.send(comment)).toMatchObject({ outcome: "refused", code: "forbidden" });
  });

  test.each([
    ["a status", { status: "closed" }],
    ["a number", { number: 99 }],
    ["an author", { createdBy: anId() }],
    ["a deleted flag", { deleted: true }],
    ["a NUL", { title: "a\0b" }],
    ["half an emoji", { description: "\uD83E" }],
    ["a NUL in a list's name", { listValues: { "a\0b": "Bath" } }],
    ["a NUL in a field's name", { "a\0b": 1 }],
    ["an integer that is too large", { drawingVersion: 2 ** 31 }],
    ["a day in the year 0", { dueDate: "0000-01-01" }],
  ])("a task with %s is refused without stopping the next item", async (_name, fields) => {
    const { supervisor, site, task } = await setScene();
    const invalid = creating("task", { ...site.taskFields, ...fields });

    expect(await supervisor.push([invalid, commenting(task)])).toMatchObject([
      { outcome: "refused", code: "invalid" },
      { outcome: "accepted" },
    ]);
  });

  test("a task can't name another project's area", async () => {
    const { supervisor, task, addOtherSite } = await setScene();
    const { floor } = await addOtherSite();

    const { code } = await supervisor.send(updating("task", task, { areaId: floor.id }));

    expect(code).toBe("notFound");
  });

  test("a row can't take an id that another project uses", async () => {
    const { admin, addOtherSite } = await setScene();
    const { floor } = await addOtherSite();

    const result = await admin.send(creating("area", { kind: "zone", name: "Yard" }, floor.id));

    expect([result.code, result.row]).toEqual(["conflict", undefined]);
  });

  test("a push to someone else's project is a 404", async () => {
    const { admin, addOtherSite } = await setScene();
    const { project } = await addOtherSite();

    const answer = await admin.call("/sync/push", {
      projectId: project.id,
      sentAt: NOW,
      items: [],
    });

    expect(answer.status).toBe(404);
  });

  test("a push of more than 500 items is a 400", async () => {
    const { admin, site, task } = await setScene();
    const items = Array.from({ length: 501 }, () => ({ ...commenting(task), editedAt: NOW }));

    const answer = await admin.call("/sync/push", {
      projectId: site.project.id,
      sentAt: NOW,
      items,
    });

    expect(answer.status).toBe(400);
  });

  test("a hidden task is answered just as a missing one", async () => {
    const { painter, task } = await setScene();

    const hidden = await painter.send(moving("task", task, "fixed"));
    const missing = await painter.send(moving("task", { ...task, id: anId() }, "fixed"));

    expect(hidden).toEqual({ ...missing, id: hidden.id, code: "notFound" });
  });

  test("a deactivated member gets earlier receipts, but nothing new is taken", async () => {
    const { admin, tiler, site, task } = await setScene();
    const earlier = commenting(task);
    await tiler.send(earlier);
    await admin.save(updating("member", site.tiler, { active: false }));

    const results = await tiler.push([earlier, commenting(task)]);

    expect(results.map(({ outcome, row }) => [outcome, row])).toEqual([
      ["accepted", undefined],
      ["refused", undefined],
    ]);
  });
}
