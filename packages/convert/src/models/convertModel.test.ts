import { readFile, truncate } from "node:fs/promises";
import { expect, test } from "vitest";
import { ifcText, type BoxElement } from "../../../../dev/demo/modelIfc";
import { aJob } from "../../../../test/support/conversionJob";
import { drawnElements } from "../../../../test/support/modelContents";
import { convertModel } from "./convertModel";

const METRE = "IFCSIUNIT(*,.LENGTHUNIT.,$,.METRE.)";
const MILLIMETRE = "IFCSIUNIT(*,.LENGTHUNIT.,.MILLI.,.METRE.)";

function ifcOf(...walls: Partial<BoxElement>[]) {
  const wall = {
    ifcClass: "WALL",
    name: "Wall",
    colour: [1, 1, 1],
    corner: [0, 0, 0],
    size: [4, 1, 3],
  };
  const elements = walls.map((fields) => ({ ...wall, ...fields }));
  return ifcText("Model", [{ name: "Ground floor", elevation: 0, elements }]);
}

function rowOfWalls(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Wall ${index}`,
    corner: [index * 5, 0, 0],
  }));
}

function withLines(ifc: string, ...lines: string[]) {
  return ifc.replace("DATA;", () => ["DATA;", ...lines].join("\n"));
}

/** Turns the model's x axis to north, at 600 km east, 6,640 km north and 20 m up. */
function onMap(ifc: string, scale = "$") {
  return withLines(
    ifc,
    `#901=${METRE};`,
    "#902=IFCPROJECTEDCRS('EPSG:25832',$,$,$,$,$,#901);",
    `#903=IFCMAPCONVERSION(#3,#902,600000.,6640000.,20.,0.,1.,${scale});`,
  );
}

async function convert(ifc: string) {
  return convertModel(await aJob(ifc), "ifc");
}

async function elementsIn(ifc: string) {
  return drawnElements(await convert(ifc));
}

test("an element keeps its place", async () => {
  const ifc = ifcOf({ corner: [10, 20, 3], size: [4, 0.2, 2.5] });

  expect(await elementsIn(ifc)).toMatchObject([{ from: [10, 20, 3], to: [14, 20.2, 5.5] }]);
});

test("a malformed GlobalId is kept as it is", async () => {
  const ifc = ifcOf({}).replace(/IFCWALL\('[^']+'/, "IFCWALL('wall-0007'");

  expect(await elementsIn(ifc)).toMatchObject([{ globalId: "wall-0007" }]);
});

test("escaped letters in a name are decoded", async () => {
  const ifc = ifcOf({ name: String.raw`Yderv\X2\00E6\X0\g` });

  expect(await elementsIn(ifc)).toMatchObject([{ name: "Ydervæg" }]);
});

test("an element with no name goes by its class", async () => {
  expect(await elementsIn(ifcOf({ name: "" }))).toMatchObject([{ name: "IfcWall" }]);
});

test("an opening isn't drawn as an element", async () => {
  const ifc = ifcOf({ openings: [{ corner: [1, -1, 1], size: [1, 3, 1] }] });

  expect(await elementsIn(ifc)).toMatchObject([{ name: "Wall" }]);
});

test("millimetres become metres", async () => {
  const ifc = ifcOf({ size: [4000, 200, 3000] }).replace(METRE, MILLIMETRE);

  expect(await elementsIn(ifc)).toMatchObject([{ to: [4, 0.2, 3] }]);
});

test("survey coordinates keep their centimetres", async () => {
  const ifc = ifcOf({ corner: [597_123.37, 6_643_456.21, 12] });

  expect(await elementsIn(ifc)).toMatchObject([{ from: [597_123.37, 6_643_456.21, 12] }]);
});

test("a map conversion puts the model on the map", async () => {
  const ifc = onMap(ifcOf({ size: [4, 1, 3] }));

  expect(await elementsIn(ifc)).toMatchObject([
    { from: [599_999, 6_640_000, 20], to: [600_000, 6_640_004, 23] },
  ]);
});

test.each(["0.001", "1.", "1000.", "$"])(
  "a model in millimetres keeps its size on a map in metres, with the scale written as %s",
  async (scale) => {
    const ifc = onMap(ifcOf({ size: [4000, 1000, 3000] }).replace(METRE, MILLIMETRE), scale);

    expect(await elementsIn(ifc)).toMatchObject([{ to: [600_000, 6_640_004, 23] }]);
  },
);

test("the map grid's own scale is applied", async () => {
  const ifc = onMap(ifcOf({ size: [1000, 1, 3] }), "0.9996");

  expect(await elementsIn(ifc)).toMatchObject([{ to: [600_000, 6_640_999.6, 23] }]);
});

test("instanced repeats stay elements of their own", async () => {
  const conversion = await convert(ifcOf(...rowOfWalls(1300)));

  expect(await readFile(conversion.glbPath, "latin1")).toContain("EXT_mesh_gpu_instancing");
  expect((await drawnElements(conversion))[1000]).toMatchObject({
    name: "Wall 1000",
    from: [5000, 0, 0],
    to: [5004, 1, 3],
  });
});

test("a file saved on Windows with a byte order mark is read", async () => {
  const ifc = `\uFEFF${ifcOf({}).replaceAll("\n", "\r\n")}`;

  expect(await elementsIn(ifc)).toMatchObject([{ name: "Wall" }]);
});

test("an element whose solid is lost is counted in a warning", async () => {
  const ifc = ifcOf(...rowOfWalls(2)).replace(/.*IFCEXTRUDEDAREASOLID.*/, "");

  expect((await convert(ifc)).warnings).toEqual(["1 element of this model isn't drawn."]);
});

test("a wall that has only an axis gives no warning", async () => {
  const ifc = withLines(
    ifcOf(...rowOfWalls(2)).replace(/'Body','SweptSolid',\(#\d+\)/, "'Axis','Curve2D',(#901)"),
    "#901=IFCPOLYLINE((#1,#902));",
    "#902=IFCCARTESIANPOINT((4.,0.,0.));",
  );

  expect((await convert(ifc)).warnings).toEqual([]);
});

test("a model with no geometry is refused", async () => {
  await expect(convert(ifcOf())).rejects.toThrow("This model holds no 3D elements.");
});

test("a file that holds two projects is refused, since its unit is in doubt", async () => {
  const ifc = withLines(ifcOf({}), "#901=IFCPROJECT('other',$,'Other',$,$,$,$,$,$);");

  await expect(convert(ifc)).rejects.toThrow("must hold one project, and this holds 2");
});

test("a file that was cut off is refused", async () => {
  await expect(convert(ifcOf({}).slice(0, -200))).rejects.toThrow("This IFC file ends too early.");
});

test("a STEP file from mechanical CAD is refused", async () => {
  const step = ifcOf({}).replace("'IFC4'", "'AUTOMOTIVE_DESIGN'");

  await expect(convert(step)).rejects.toThrow("This IFC file can't be read.");
});

test("a file over the size limit is refused unread", async () => {
  const job = await aJob(ifcOf({}));
  await truncate(job.inputPath, 501 * 1024 ** 2);

  await expect(convertModel(job, "ifc")).rejects.toThrow("this model is over 500 MB");
});
