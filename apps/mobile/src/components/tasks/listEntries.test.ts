import { expect, test } from "vitest";
import { anArea } from "../../../../../test/support/builders";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { scopeOf } from "../../../../../test/support/scopeOf";
import { NO_FILTER } from "../../db/taskFilter";
import { listEntries } from "./listEntries";

/** With one task each on the building, on its floor and in a flat on that floor. */
async function headings(limit: number) {
  const { backend, site, phone } = await phoneOnFake();
  const flat = backend.put("area", anArea({ kind: "inspectionArea", parentId: site.floor.id }));
  for (const { id } of [site.building, flat]) backend.put("task", site.aTask({ areaId: id }));
  await phone.sync();

  const entries = await listEntries(phone.db(), await scopeOf(phone), NO_FILTER, limit);
  return entries.map(({ heading }) => heading && `${heading.path.at(-1)?.name}: ${heading.count}`);
}

test("each heading counts just the tasks that are listed under it", async () => {
  expect(await headings(40)).toEqual(["Building A: 1", "Floor 1: 2", null]);
});

test("a heading also counts its tasks on pages that aren't read yet", async () => {
  expect(await headings(2)).toEqual(["Building A: 1", "Floor 1: 2"]);
});
