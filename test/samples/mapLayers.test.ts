import { readFileSync } from "node:fs";
import { readCapabilities } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { convertSample, samplesEndingIn } from "./samples";

// The services' addresses are real. They are compared as text, and never called.
const services = samplesEndingIn(".xml");
const shapeFiles = [...samplesEndingIn(".geojson"), ...samplesEndingIn(".kml")];

function stating(samples, fact: RegExp) {
  return samples.filter(({ facts }) => fact.test(facts));
}

function factOf({ facts }, name: string) {
  return new RegExp(`\\b${name}=([^;\\s]+)`).exec(facts)?.[1];
}

function layersOf({ path }) {
  return readCapabilities(readFileSync(path, "utf8"), "https://maps.example/wmts").layers;
}

function statedLayer(sample) {
  return layersOf(sample).find(({ name }) => name === factOf(sample, "layer"));
}

function tileAddress({ fields }, zoom: number) {
  return fields.tileTemplate.replace("{z}", zoom).replace("{x}", 4).replace("{y}", 2);
}

test.each(services)("$name lists layers", (sample) => {
  expect(layersOf(sample).length).toBeGreaterThan(0);
});

test.each(stating(services, /mercator_grid=/))("$name offers its Web Mercator layers", (sample) => {
  const usable = layersOf(sample).filter((layer) => layer.usable);

  expect(usable).toHaveLength(Number(factOf(sample, "layers_on_standard_web_mercator_grid")));
});

test.each(stating(services, /matrix=(?!03)/))("$name gives the stated tile address", (sample) => {
  const stated = factOf(sample, "rest_url") ?? factOf(sample, "kvp_url");

  expect(tileAddress(statedLayer(sample), 3)).toBe(stated);
});

test.each(stating(services, /matrix=03/))("$name, with padded ids, starts at zoom 10", (sample) => {
  const layer = statedLayer(sample);
  const stated = factOf(sample, "kvp_url").replace("TILEMATRIX=03", "TILEMATRIX=10");

  expect(tileAddress(layer, layer.fields.minZoom)).toBe(stated);
});

test.each(stating(services, /=NONE/))("$name has its layer refused by name", (sample) => {
  const { title, reason } = statedLayer(sample);

  expect(reason).toContain(`“${title}” isn't offered on the Web Mercator grid`);
});

test.each(stating(shapeFiles, /^(?!.*extent=none)/))("$name lands in its place", async (sample) => {
  const stated = /extent=\((\S+), (\S+)\) - \((\S+), (\S+)\)/
    .exec(sample.facts)
    ?.slice(1)
    .map(Number);
  const { geoJsonPath, message } = await convertSample(sample, "mapLayer");
  expect(message).toBeUndefined();
  if (!stated) return;

  const { bbox } = JSON.parse(readFileSync(geoJsonPath, "utf8"));
  const degrees = sample.facts.includes("EPSG::3857") ? stated.map(mercatorToDegrees) : stated;
  expect(bbox).toEqual(degrees.map((value) => expect.closeTo(value, 5)));
});

test.each(stating(shapeFiles, /extent=none/))("$name is refused as empty", async (sample) => {
  expect(await convertSample(sample, "mapLayer")).toEqual({
    outcome: "failed",
    message: "This file holds no points, lines or areas to draw.",
  });
});

/** The textbook formula, so that proj4 isn't checked against itself. */
function mercatorToDegrees(metres: number, placeInBox: number) {
  const arc = metres / 6_378_137;
  return ((placeInBox % 2 === 0 ? arc : Math.atan(Math.sinh(arc))) * 180) / Math.PI;
}
