import type { Task } from "@plumbmark/shared";
import { describe, expect, test } from "vitest";
import { anArea, aSubstitution } from "../../../../test/support/builders";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { scopeOf } from "../../../../test/support/scopeOf";
import type { Person } from "../../../../test/support/site";
import { countTasks } from "./taskCounts";
import { NO_FILTER, type TaskFilter } from "./taskFilter";
import { getTasks, listTaskIds } from "./tasks";

/** A phone with no live task, until the test puts some on the server. Today is 1 March 2027. */
async function aList(person: Person = "supervisor") {
  const { backend, site, phone, task } = await phoneOnFake(person);
  backend.put("task", { ...task, deleted: true });

  async function syncedScope(today?: string) {
    await phone.sync();
    return scopeOf(phone, today);
  }

  return {
    backend,
    site,
    put: (...tasks: Partial<Task>[]) =>
      tasks.map((values) => backend.put("task", site.aTask(values))),
    counts: async () => countTasks(phone.db(), await syncedScope(), NO_FILTER),
    async titles(filter: Partial<TaskFilter> = {}, today?: string) {
      const ids = await listTaskIds(phone.db(), await syncedScope(today), {
        ...NO_FILTER,
        ...filter,
      });
      return (await getTasks(phone.db(), ids)).map(({ title }) => title);
    },
  };
}

describe("the list", () => {
  test("follows the area tree before the numbers", async () => {
    const { site, put, titles } = await aList();
    put(
      { title: "third", number: 9 },
      { title: "second", number: 2 },
      { title: "first", number: 30, areaId: site.building.id },
    );

    expect(await titles()).toEqual(["first", "second", "third"]);
  });

  test("holds a draft that has no area", async () => {
    const { put, titles } = await aList();
    put({ title: "Loose note", status: "draft", areaId: null });

    expect(await titles()).toEqual(["Loose note"]);
  });

  test("drops what an ended substitution gave, with no word from the server", async () => {
    const { backend, site, put, titles } = await aList("painter");
    backend.put(
      "substitution",
      aSubstitution({
        memberId: site.tiler.id,
        substituteMemberId: site.painter.id,
        from: "2027-03-01",
        to: "2027-03-01",
      }),
    );
    put(
      { title: "The tiler's", number: 2 },
      { title: "The painter's", number: 3, responsibleCompanyId: site.painters.id },
    );

    expect([await titles({}, "2027-03-01"), await titles({}, "2027-03-02")]).toEqual([
      ["The tiler's", "The painter's"],
      ["The painter's"],
    ]);
  });
});

describe("a filter", () => {
  test("on a building takes in its floors", async () => {
    const { backend, site, put, titles } = await aList();
    const yard = backend.put("area", anArea({ kind: "zone", name: "Yard" }));
    put({ title: "On the floor" }, { title: "In the yard", areaId: yard.id });

    expect(await titles({ areaId: site.building.id })).toEqual(["On the floor"]);
  });

  test.each<[Partial<TaskFilter>, Partial<Task>]>([
    [{ statuses: ["fixed", "closed"] }, { status: "closed" }],
    [{ types: ["safety"] }, { type: "safety" }],
    [{ dueBy: "2027-03-05" }, { dueDate: "2027-03-05" }],
  ])("of %j finds only the task with %j", async (filter, values) => {
    const { put, titles } = await aList();
    put({ title: "Wanted", ...values }, { title: "Other", dueDate: "2027-03-06" });

    expect(await titles(filter)).toEqual(["Wanted"]);
  });

  test("on a company finds only its tasks", async () => {
    const { site, put, titles } = await aList();
    put({ title: "Tiling" }, { title: "Painting", responsibleCompanyId: site.painters.id });

    expect(await titles({ responsibleCompanyId: site.painters.id })).toEqual(["Painting"]);
  });

  test("for overdue tasks covers only work that is still owed from before today", async () => {
    const { put, titles } = await aList();
    put(
      { title: "Late", status: "rejected", dueDate: "2027-02-28" },
      { title: "Due today", dueDate: "2027-03-01" },
      { title: "Fixed late", status: "fixed", dueDate: "2027-02-01" },
    );

    expect(await titles({ isOverdue: true })).toEqual(["Late"]);
  });

  test.each<[Person, string[]]>([
    ["supervisor", ["draft", "fixed"]],
    ["tiler", ["open", "rejected"]],
    ["viewer", []],
  ])("for what waits for the %s gives %j", async (person, expected) => {
    const { put, titles } = await aList(person);
    const statuses = ["draft", "open", "fixed", "rejected", "closed"] as const;
    put(...statuses.map((status, number) => ({ status, number, title: status })));

    expect(await titles({ isWaitingForMe: true })).toEqual(expected);
  });
});

describe("a search", () => {
  test.each<[string, Partial<Task>]>([
    ["GROUT", { title: "Regrouting needed" }],
    ["bath seal", { description: "Sealant round the bath" }],
    ["#142", { number: 142 }],
    ["42", { number: 42 }],
    ["DØR", { title: "Skjev dør" }],
    ["ТРЕЩ", { title: "Трещина" }],
    ["Ø", { title: "Skjev dør" }],
    ["裂缝", { title: "墙面有裂缝" }],
    ["facade", { title: "Façade stain" }],
    ['6" OR', { title: 'Floor drain 6" short' }],
    ["*", { title: "See note *" }],
    ["]", { title: "Door [3]" }],
  ])("for %j finds the task with %j", async (search, values) => {
    const { put, titles } = await aList();
    const [wanted] = put({ title: "Wanted", ...values }, { title: "Else" });

    expect(await titles({ search })).toEqual([wanted.title]);
  });

  test("follows a task's new title", async () => {
    const { backend, put, titles } = await aList();
    const [task] = put({ title: "Crack" });
    await titles();
    backend.put("task", { ...task, title: "Stain" });

    expect([await titles({ search: "crack" }), await titles({ search: "stain" })]).toEqual([
      [],
      ["Stain"],
    ]);
  });
});

test("a building's counts include its floors", async () => {
  const { site, put, counts } = await aList();
  put(
    { status: "open", areaId: site.building.id },
    { status: "rejected", dueDate: "2027-02-01" },
    { status: "closed" },
  );

  expect((await counts()).within[site.building.id]).toMatchObject({
    total: 3,
    open: 2,
    overdue: 1,
  });
});

test("a draft stays in the list when its area has been deleted", async () => {
  const { backend, site, put, titles } = await aList();
  const yard = backend.put("area", anArea({ deleted: true }));
  put({ title: "Loose slab", status: "draft", areaId: yard.id, createdBy: site.supervisor.id });

  expect(await titles()).toEqual(["Loose slab"]);
});
