import { buildAreaTree } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { anArea } from "../../../../../../test/support/builders";
import { phoneOnFake } from "../../../../../../test/support/phoneOnFake";
import { areasInside, moveArea, shiftArea, sortByName } from "./areaOrder";

async function floorWith(sorts: Record<string, number>) {
  const { backend, site, phone } = await phoneOnFake("admin");
  const flats = Object.entries(sorts).map(([name, sort]) =>
    backend.put("area", anArea({ parentId: site.floor.id, name, sort })),
  );
  await phone.sync();
  const readTree = async () => buildAreaTree(await phone.rows("area"));
  const namesIn = async ({ id }: { id: string }) =>
    areasInside(await readTree(), id).map(({ name }) => name);
  return { ...site, flats, tree: await readTree(), edit: phone.edit, namesIn };
}

test("an area moves up one place, even among areas of one sort value", async () => {
  const { floor, flats, tree, edit, namesIn } = await floorWith({ A: 0, B: 0, C: 0 });

  await edit((editor) => shiftArea(editor, tree, flats[2], -1));

  expect(await namesIn(floor)).toEqual(["A", "C", "B"]);
});

test("the first area can't move further up", async () => {
  const { floor, flats, tree, edit, namesIn } = await floorWith({ A: 0, B: 1, C: 2 });

  await edit((editor) => shiftArea(editor, tree, flats[0], -1));

  expect(await namesIn(floor)).toEqual(["A", "B", "C"]);
});

test("sorting by name reads numbers as numbers", async () => {
  const { floor, tree, edit, namesIn } = await floorWith({ "Flat 10": 0, "Flat 9": 1 });
  const [, floorNode] = tree.values();

  await edit((editor) => sortByName(editor, floorNode));

  expect(await namesIn(floor)).toEqual(["Flat 9", "Flat 10"]);
});

test("a moved area comes last in its new place", async () => {
  const { building, flats, tree, edit, namesIn } = await floorWith({ Annex: 0 });

  await edit((editor) => moveArea(editor, tree, flats[0], building.id));

  expect(await namesIn(building)).toEqual(["Floor 1", "Annex"]);
});
