import { expect, test } from "vitest";
import { aChecklist, aDailyLog, anId, aSiteWalk, aTask } from "../../../../test/support/builders";
import { mergeEdit } from "./merge";

const MONDAY = "2027-03-01T09:00:00.000Z";
const TUESDAY = "2027-03-02T09:00:00.000Z";
const WEDNESDAY = "2027-03-03T09:00:00.000Z";

const retitledOnTuesday = aTask({ title: "Theirs", editTimes: { title: TUESDAY } });
const retitling = (from: string, to: string) => ({ from: { title: from }, to: { title: to } });

test("a field that still has the value that was seen takes the edit, however old", () => {
  const { diff } = mergeEdit(retitledOnTuesday, retitling("Theirs", "Mine"), MONDAY);

  expect(diff).toEqual({ title: { from: "Theirs", to: "Mine" } });
});

test("the later of two edits wins", () => {
  expect(mergeEdit(retitledOnTuesday, retitling("Crack", "Mine"), WEDNESDAY)).toEqual({
    values: { title: "Mine" },
    editTimes: { title: WEDNESDAY },
    diff: { title: { from: "Theirs", to: "Mine", conflict: "won" } },
  });
});

test("the earlier of two edits loses, though it arrives later", () => {
  expect(mergeEdit(retitledOnTuesday, retitling("Crack", "Mine"), MONDAY)).toEqual({
    values: { title: "Theirs" },
    editTimes: { title: TUESDAY },
    diff: { title: { from: "Theirs", to: "Mine", conflict: "lost" } },
  });
});

test("a tie goes to the later arrival", () => {
  const { values } = mergeEdit(retitledOnTuesday, retitling("Crack", "Mine"), TUESDAY);

  expect(values).toEqual({ title: "Mine" });
});

test("a field's edit time never goes back", () => {
  const { editTimes } = mergeEdit(retitledOnTuesday, retitling("Theirs", "Mine"), MONDAY);

  expect(editTimes).toEqual({ title: TUESDAY });
});

test("an edit to the value that the field has already only advances its time", () => {
  const merge = mergeEdit(retitledOnTuesday, retitling("Crack", "Theirs"), WEDNESDAY);

  expect(merge).toEqual({ values: { title: "Theirs" }, editTimes: { title: WEDNESDAY }, diff: {} });
});

test("an edit that loses one field keeps its others", () => {
  const edit = {
    from: { title: "Crack", dueDate: null },
    to: { title: "Mine", dueDate: "2027-04-01" },
  };

  const { values } = mergeEdit(retitledOnTuesday, edit, MONDAY);

  expect(values).toEqual({ title: "Theirs", dueDate: "2027-04-01" });
});

test.each([
  ["loses", MONDAY, { pinX: 0.9, pinY: 0.1 }],
  ["wins", WEDNESDAY, { pinX: 0.1, pinY: 0.5 }],
])("a pin that two people moved %s whole", (_name, editedAt, pin) => {
  const movedRight = aTask({ pinX: 0.9, pinY: 0.1, editTimes: { drawingId: TUESDAY } });
  const movingDown = { from: { pinX: 0.1, pinY: 0.1 }, to: { pinX: 0.1, pinY: 0.5 } };

  expect(mergeEdit(movedRight, movingDown, editedAt).values).toEqual(pin);
});

test("list values merge key by key", () => {
  const task = aTask({ listValues: { Room: "Bath" }, editTimes: { "listValues.Room": TUESDAY } });
  const edit = { from: { listValues: {} }, to: { listValues: { "Part no.": "7" } } };

  const { values } = mergeEdit(task, edit, MONDAY);

  expect(values).toEqual({ listValues: { Room: "Bath", "Part no.": "7" } });
});

test("clearing one list value leaves the one that someone else set", () => {
  const task = aTask({ listValues: { Room: "Bath", Trade: "Tiling" } });
  const edit = { from: { listValues: { Room: "Bath" } }, to: { listValues: {} } };

  expect(mergeEdit(task, edit, MONDAY).values).toEqual({ listValues: { Trade: "Tiling" } });
});

test("two people's answers to different items both stay", () => {
  const theirs = { itemId: anId(), result: "ok" as const, note: "", taskId: null };
  const mine = { ...theirs, itemId: anId() };
  const edit = { from: { answers: [] }, to: { answers: [mine] } };

  const { values } = mergeEdit(aChecklist({ answers: [theirs] }), edit, MONDAY);

  expect(values).toEqual({ answers: [theirs, mine] });
});

test("two counts of one company's workforce conflict", () => {
  const companyId = anId();
  const log = aDailyLog({ workforce: [{ companyId, count: 4 }] });
  const edit = { from: { workforce: [] }, to: { workforce: [{ companyId, count: 6 }] } };

  expect(mergeEdit(log, edit, MONDAY).values).toEqual({ workforce: [{ companyId, count: 6 }] });
});

test.each([
  ["grows", [1, 2, 3], { from: [], to: [3] }],
  ["is replaced from its second point", [1, 7], { from: [2], to: [7] }],
])("when a track %s, history leaves out the points before that", (_name, saved, kept) => {
  const trackAt = (lats: number[]) => lats.map((lat) => ({ lat, lng: 10, t: MONDAY, accuracy: 5 }));
  const walk = aSiteWalk({ track: trackAt([1, 2]) });
  const edit = { from: { track: walk.track }, to: { track: trackAt(saved) } };

  const { diff } = mergeEdit(walk, edit, MONDAY);

  expect(diff).toEqual({ track: { from: trackAt(kept.from), to: trackAt(kept.to) } });
});
