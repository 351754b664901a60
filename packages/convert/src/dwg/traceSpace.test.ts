import {
  AttributeDefinition,
  AttributeEntity,
  Color,
  Layer,
  LayerFlags,
  XYZ,
} from "@node-projects/acad-ts";
import { expect, test } from "vitest";
import { aBlock, aLine, anInsert, at } from "../../../../test/support/dwgFiles";
import { traceSpace } from "./traceSpace";

function marksOf(...entities) {
  return traceSpace(aBlock("Space", entities), 1).objects.flat();
}

function aLayer(fields = {}) {
  return Object.assign(new Layer("Doors"), fields);
}

function aDoor(lineFields = {}) {
  return aBlock("Door", [aLine(at(0, 0), at(1, 0), lineFields)]);
}

function near(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test("a block in a block is placed by both inserts", () => {
  const room = aBlock("Room", [anInsert(aDoor(), { insertPoint: at(5, 0), xScale: 2 })]);

  const [door] = marksOf(anInsert(room, { insertPoint: at(100, 100), rotation: Math.PI / 2 }));

  expect(door.points).toEqual([near(100, 105), near(100, 107)]);
});

test("a block's base point lands on the insert point", () => {
  const door = aDoor();
  door.blockEntity.basePoint = at(1, 0);

  expect(marksOf(anInsert(door, { insertPoint: at(10, 0) }))[0].points[1]).toEqual(near(10, 0));
});

test("an insert whose normal points down is mirrored", () => {
  const [door] = marksOf(anInsert(aDoor(), { insertPoint: at(5, 2), normal: new XYZ(0, 0, -1) }));

  expect(door.points).toEqual([near(-5, 2), near(-6, 2)]);
});

test("an insert repeats its block in columns", () => {
  const doors = marksOf(anInsert(aDoor(), { columnCount: 3, columnSpacing: 4 }));

  expect(doors.map((door) => door.points[0].x)).toEqual([0, 4, 8]);
});

test("a part on layer 0 takes the colour of its insert's layer", () => {
  const [door] = marksOf(anInsert(aDoor(), { layer: aLayer({ color: Color.red }) }));

  expect(door.pen.colour).toEqual([255, 0, 0]);
});

test("a part coloured by block takes the insert's own colour", () => {
  const [door] = marksOf(anInsert(aDoor({ color: Color.byBlock }), { color: Color.blue }));

  expect(door.pen.colour).toEqual([0, 0, 255]);
});

test.each([
  ["off", { isOn: false }],
  ["frozen", { flags: LayerFlags.Frozen }],
  ["not plotted", { plotFlag: false }],
])("a line on a layer that is %s isn't drawn", (_state, fields) => {
  expect(marksOf(aLine(at(0, 0), at(1, 0), { layer: aLayer(fields) }))).toEqual([]);
});

test("turning an insert's layer off leaves its parts on other layers", () => {
  const insert = anInsert(aDoor({ layer: aLayer() }), { layer: aLayer({ isOn: false }) });

  expect(marksOf(insert)).toHaveLength(1);
});

test("a tag shows its own value, not its block's default", () => {
  const blank = Object.assign(new AttributeDefinition(), { value: "ROOM", height: 1 });
  const tag = anInsert(aBlock("Tag", [blank]));
  tag.attributes.push(Object.assign(new AttributeEntity(), { value: "Kitchen", height: 1 }));

  expect(marksOf(tag).map((line) => line.runs[0].text)).toEqual(["Kitchen"]);
});

test("a block inside itself is refused", () => {
  const door = aDoor();
  door.entities.add(anInsert(door));

  expect(() => marksOf(anInsert(door))).toThrow("a block inside itself");
});
