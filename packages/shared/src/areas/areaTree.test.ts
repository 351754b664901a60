import { expect, test } from "vitest";
import { anArea } from "../../../../test/support/builders";
import type { Area } from "../entities";
import { areaIdsWithin, buildAreaTree, formatAreaPath, type AreaNode } from "./areaTree";

const building = anArea({ name: "Building A" });
const floor = anArea({ name: "Floor 2", parentId: building.id });
const flat = anArea({ name: "Flat 2.03", parentId: floor.id });
const yard = anArea({ name: "Yard" });

const namesIn = (areas: Area[]) => [...buildAreaTree(areas).values()].map(({ area }) => area.name);
const nodeOf = ({ id }: Area) => buildAreaTree([yard, flat, floor, building]).get(id) as AreaNode;

test("each area comes before those under it", () => {
  expect(namesIn([yard, flat, floor, building])).toEqual([
    "Building A",
    "Floor 2",
    "Flat 2.03",
    "Yard",
  ]);
});

test("the order that an admin set goes before the names", () => {
  expect(namesIn([{ ...building, sort: 1 }, yard])).toEqual(["Yard", "Building A"]);
});

test("floor 10 comes after floor 2", () => {
  const floors = [anArea({ name: "Floor 10" }), anArea({ name: "Floor 2" })];

  expect(namesIn(floors)).toEqual(["Floor 2", "Floor 10"]);
});

test("areas inside each other are left out, not followed for ever", () => {
  expect(namesIn([{ ...building, parentId: floor.id }, floor, yard])).toEqual(["Yard"]);
});

test("an area covers those under it at any depth", () => {
  expect(areaIdsWithin(nodeOf(building))).toEqual([building.id, floor.id, flat.id]);
});

test("a path reads from the top down", () => {
  expect(formatAreaPath(nodeOf(flat).path)).toBe("Building A › Floor 2 › Flat 2.03");
});
