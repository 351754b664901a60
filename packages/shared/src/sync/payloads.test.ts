import { expect, test } from "vitest";
import { aChecklist, anId, aTask } from "../../../../test/support/builders";
import { readEdit, updatePayload } from "./payloads";

test("an update holds only the fields that changed", () => {
  const payload = updatePayload(aTask({ title: "Crack" }), { title: "Cracked tile", type: "snag" });

  expect(payload).toEqual({ title: { from: "Crack", to: "Cracked tile" } });
});

test("a latitude travels with its longitude", () => {
  expect(updatePayload(aTask({ lat: 59, lng: 10 }), { lat: 60 })).toEqual({
    lat: { from: 59, to: 60 },
    lng: { from: 10, to: 10 },
  });
});

test("a new answer travels without the checklist's other answers", () => {
  const first = { itemId: anId(), result: "ok" as const, note: "", taskId: null };
  const second = { ...first, itemId: anId() };

  const payload = updatePayload(aChecklist({ answers: [first] }), { answers: [first, second] });

  expect(payload).toEqual({ answers: { from: [], to: [second] } });
});

test("a cleared list value travels as one that is gone", () => {
  const task = aTask({ listValues: { Room: "Bath", Trade: "Tiling" } });

  const payload = updatePayload(task, { listValues: { Trade: "Tiling" } });

  expect(payload).toEqual({ listValues: { from: { Room: "Bath" }, to: {} } });
});

test.each(["status", "number", "createdBy", "deleted", "moveCount", "constructor"])(
  "an update can't set a task's %s",
  (field) => {
    expect(() => readEdit("task", { [field]: { to: 1 } })).toThrow("This can't be set here.");
  },
);

test("an update can't move a photo to another task", () => {
  expect(() => readEdit("photo", { parentId: { to: anId() } })).toThrow("This can't be set here.");
});

test("a change with no new value doesn't clear the field", () => {
  expect(() => readEdit("task", { description: { from: "Long" } })).toThrow("Description");
});
