import { expect, test } from "vitest";
import { accessOf } from "../../../../test/support/accessOf";
import { aChecklist, aDailyLog, aSiteWalk } from "../../../../test/support/builders";
import { aSite } from "../../../../test/support/site";
import { entityRow } from "../entities";
import { canSee, type RootRow } from "./visibility";

const site = aSite();
const tilersTask = entityRow("task", site.aTask());
const samsDraft = entityRow("task", site.aTask({ status: "draft" }));

function readersOf(root: RootRow | null) {
  const readers = site.members.filter((member) => canSee(accessOf(member), root));
  return readers.map(({ name }) => name.split(" ")[0]);
}

test("every member sees the rows that hang on nothing", () => {
  expect(readersOf(null)).toEqual(["Ada", "Sam", "Ines", "Tom", "Pia", "Vera"]);
});

test("a task is hidden only from other companies' contractors", () => {
  expect(readersOf(tilersTask)).toEqual(["Ada", "Sam", "Ines", "Tom", "Vera"]);
});

test("a draft task is its author's alone", () => {
  expect(readersOf(samsDraft)).toEqual(["Sam"]);
});

test("a draft log is its author's alone", () => {
  const log = aDailyLog({ createdBy: site.supervisor.id });

  expect(readersOf(entityRow("dailyLog", log))).toEqual(["Sam"]);
});

test.each<RootRow>([
  entityRow("dailyLog", aDailyLog({ status: "submitted" })),
  entityRow("checklist", aChecklist()),
  entityRow("siteWalk", aSiteWalk()),
])("no contractor sees a $entity", (root) => {
  expect(readersOf(root)).toEqual(["Ada", "Sam", "Ines", "Vera"]);
});

test("a substitute sees the tasks of the company that they stand in at", () => {
  expect(canSee(accessOf(site.painter, site.tiler), tilersTask)).toBe(true);
});

test("a substitute doesn't see the drafts of the member who is away", () => {
  expect(canSee(accessOf(site.inspector, site.supervisor), samsDraft)).toBe(false);
});

test("a deactivated member sees nothing", () => {
  expect(canSee({ memberId: site.admin.id, grants: [] }, null)).toBe(false);
});
