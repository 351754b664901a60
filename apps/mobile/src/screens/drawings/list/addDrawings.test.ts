import { buildAreaTree } from "@plumbmark/shared";
import { describe, expect, test } from "vitest";
import { anArea } from "../../../../../../test/support/builders";
import { offlinePhone } from "../../../../../../test/support/phoneOnFake";
import { addDrawings, areaNamedIn } from "./addDrawings";

describe("the area in a file's name", () => {
  const [east, west] = [anArea({ name: "East" }), anArea({ name: "West" })];
  const tree = buildAreaTree([
    east,
    west,
    ...["Floor -1", "Floor 1", "Floor 2", "Floor 12"].map((name) =>
      anArea({ name, parentId: east.id }),
    ),
    anArea({ name: "Floor 2", parentId: west.id }),
  ]);
  const pathFor = (fileName: string) =>
    tree.get(areaNamedIn(fileName, tree) ?? "")?.path.map(({ name }) => name);

  test.each([
    ["A-101_floor-01.pdf", ["East", "Floor 1"]],
    ["FLOOR12.dwg", ["East", "Floor 12"]],
    ["Floor -1.pdf", ["East", "Floor -1"]],
    ["West floor 2.pdf", ["West", "Floor 2"]],
  ])("is found in %s", (fileName, path) => {
    expect(pathFor(fileName)).toEqual(path);
  });

  test("is left open when two buildings have that floor", () => {
    expect(areaNamedIn("Floor 2.pdf", tree)).toBeNull();
  });
});

async function aPickedFile(name: string) {
  const { site, phone } = await offlinePhone("admin");
  const file = { uri: await phone.controls.cacheFile(name, "plan"), name, size: 4 };
  const add = (...names: string[]) =>
    addDrawings(
      phone.account(),
      site.project.id,
      names.map((name) => ({ file, name, areaId: site.floor.id })),
    );
  return { phone, add };
}

test("an IFC file is known as a model before the server has read it", async () => {
  const { phone, add } = await aPickedFile("Structure.IFC");

  await add("Structure");

  expect(await phone.rows("drawing")).toMatchObject([{ format: "ifc" }]);
});

test("the files of a refused batch can be added again", async () => {
  const { phone, add } = await aPickedFile("Plan.pdf");
  await expect(add("Plan", "")).rejects.toThrow("Name: Fill this in.");

  await add("Plan");

  expect(await phone.unsentFiles()).toMatchObject([{ label: "Plan" }]);
});
