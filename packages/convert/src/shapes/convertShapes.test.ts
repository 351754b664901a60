import { readFile } from "node:fs/promises";
import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { aJob } from "../../../../test/support/conversionJob";
import { convertShapes } from "./convertShapes";

const GATE = { type: "Point", coordinates: [10.7, 59.9] };
const FENCE = {
  type: "LineString",
  coordinates: [
    [10.6, 59.8],
    [10.8, 59.85],
  ],
};

async function convert(content: string | Uint8Array) {
  const { geoJsonPath } = await convertShapes(await aJob(content, { kind: "mapLayer" }));
  return JSON.parse(await readFile(geoJsonPath, "utf8"));
}

async function shapesOf(content: string) {
  return (await convert(content)).features.map((feature) => feature.geometry);
}

function geoJson(geometries: unknown[], system?: string) {
  return JSON.stringify({
    type: "FeatureCollection",
    crs: system && { type: "name", properties: { name: system } },
    features: geometries.map((geometry) => ({ type: "Feature", properties: null, geometry })),
  });
}

function kml(content: string) {
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2">${content}</kml>`;
}

function kmlLine(coordinates: string) {
  return kml(
    `<Placemark><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`,
  );
}

test("the box reaches around every shape", async () => {
  expect((await convert(geoJson([GATE, FENCE]))).bbox).toEqual([10.6, 59.8, 10.8, 59.9]);
});

test("a bare geometry is a layer", async () => {
  expect(await shapesOf(JSON.stringify(GATE))).toEqual([GATE]);
});

test("nested geometry collections become single shapes", async () => {
  const inner = { type: "GeometryCollection", geometries: [FENCE] };
  const outer = { type: "GeometryCollection", geometries: [GATE, inner] };

  expect(await shapesOf(geoJson([outer]))).toEqual([GATE, FENCE]);
});

test("an area keeps its hole", async () => {
  const rings = JSON.parse("[[[0,0],[9,0],[9,9],[0,0]], [[5,1],[8,1],[8,4],[5,1]]]");

  expect(await shapesOf(geoJson([{ type: "MultiPolygon", coordinates: [rings] }]))).toEqual([
    { type: "Polygon", coordinates: rings },
  ]);
});

test("numbers written as text are read", async () => {
  const file = geoJson([{ type: "Point", coordinates: ["10.7", " 59.9"] }]);

  expect(await shapesOf(file)).toEqual([GATE]);
});

test("heights are dropped", async () => {
  expect(await shapesOf(geoJson([{ type: "Point", coordinates: [10.7, 59.9, 23] }]))).toEqual([
    GATE,
  ]);
});

test.each([null, { type: "Point", coordinates: [] }, { type: "Polygon", coordinates: [[]] }])(
  "the empty geometry %j is left out",
  async (empty) => {
    expect(await shapesOf(geoJson([empty, GATE]))).toEqual([GATE]);
  },
);

test.each([
  ["urn:ogc:def:crs:OGC:1.3:CRS84", [9, 60], [9, 60]],
  ["epsg:4326", [9, 60], [9, 60]],
  ["urn:ogc:def:crs:EPSG::3857", [1_001_875.42, 8_399_737.89], [9, 60]],
  ["EPSG:32632", [500_000, 6_651_411.19], [9, 60]],
  ["http://www.opengis.net/def/crs/EPSG/0/25832", [500_000, 6_651_411.19], [9, 60]],
  ["urn:ogc:def:crs,crs:EPSG::25832,crs:EPSG::5941", [500_000, 6_651_411.19], [9, 60]],
  ["EPSG:26910", [500_000, 6_651_411.19], [-123, 60]],
  ["EPSG:3006", [500_000, 6_651_411.19], [15, 60]],
  ["EPSG:3067", [500_000, 6_651_411.19], [27, 60]],
])("a position in %s lands in the right place", async (system, coordinates, expected) => {
  const [point] = await shapesOf(geoJson([{ type: "Point", coordinates }], system));

  expect(point.coordinates).toEqual(expected);
});

test.each([
  ["on lines of their own", kmlLine("\r\n\t10.6,59.8,0\r\n\t10.8,59.85,0\r\n")],
  ["with spaces after the commas", kmlLine("10.6, 59.8 10.8, 59.85")],
  ["after a byte order mark", `\uFEFF\n${kmlLine("10.6,59.8 10.8,59.85")}`],
])("KML positions are read %s", async (_, file) => {
  expect(await shapesOf(file)).toEqual([FENCE]);
});

test("an unknown coordinate system is refused by name", async () => {
  await expect(convert(geoJson([GATE], "EPSG:27700"))).rejects.toThrow(
    "This file uses the coordinate system EPSG:27700",
  );
});

test("metres with no stated system are refused, with the position", async () => {
  const file = geoJson([{ type: "Point", coordinates: [597_000, 6_643_000] }]);

  await expect(convert(file)).rejects.toThrow("The position 597000, 6643000 isn't a longitude");
});

test("the frame of a KML picture isn't a shape", async () => {
  const box = "<north>2</north><south>1</south><east>2</east><west>1</west>";
  const file = kml(`<GroundOverlay><LatLonBox>${box}</LatLonBox></GroundOverlay>`);

  await expect(convert(file)).rejects.toThrow("no points, lines or areas");
});

test.each([
  ["GeoJSON that was cut off", geoJson([GATE]).slice(0, -9), "GeoJSON file is damaged"],
  ["KML that was cut off", kmlLine("1,2 3,4").slice(0, -9), "KML file is damaged"],
  ["KML with decimal commas", kmlLine("10,6,59,8 10,8,59,85"), "The position 10,6,59,8"],
  ["KML with a word for a number", kmlLine("1,2 x,3,0 3,4"), "The position x,3,0"],
  ["a layer past the limit", geoJson(Array(20_001).fill(GATE)), "over 20000 shapes"],
  ["other JSON", '{"type":"Topology"}', 'It starts with {"type":"Topology"}'],
  ["a word for a number", '{"type":"Point","coordinates":["N/A",1]}', '"N/A" in “coordinates”'],
  ["a blank for a number", '{"type":"Point","coordinates":["",1]}', '"" in “coordinates”'],
  ["other XML", "<gpx></gpx>", "isn't a GeoJSON or KML file"],
  ["an empty file", "", "no points, lines or areas"],
  ["a KMZ", zipSync({ "doc.kml": new Uint8Array() }), "This is a KMZ"],
])("%s is refused with the cause", async (_, file, message) => {
  await expect(convert(file)).rejects.toThrow(message);
});
