import { expect, test } from "vitest";
import { drawnElements, type DrawnElement } from "../support/modelContents";
import { convertSample, samplesEndingIn } from "./samples";

const models = samplesEndingIn(".ifc");

/** Every element of the first discipline touches an element of the second. */
const SETS = [
  ["duplex-electrical", "duplex-architecture"],
  ["pcert-ifc4-structural", "pcert-ifc4-architecture"],
  ["pcert-ifc4-hvac", "pcert-ifc4-structural"],
];

const pairs = SETS.flatMap(([guestName, hostName]) => {
  const [guest, host] = [guestName, hostName].map((part) =>
    models.find(({ name }) => name.includes(part)),
  );
  return guest && host ? { guestName, hostName, guest, host } : [];
});

function gapBetween(a: DrawnElement, b: DrawnElement) {
  return Math.hypot(
    ...[0, 1, 2].map((axis) => Math.max(0, a.from[axis] - b.to[axis], b.from[axis] - a.to[axis])),
  );
}

test.each(models)("$name keeps its elements", async (sample) => {
  const stated = /GlobalId (?<globalId>\S+) name "(?<name>[^"]*)"/.exec(sample.facts)?.groups;

  const elements = await drawnElements(await convertSample(sample));

  expect(elements).toContainEqual(expect.objectContaining({ ...stated }));
});

test.each(pairs)("$guestName lines up with $hostName", async ({ guest, host }) => {
  const guests = await drawnElements(await convertSample(guest));
  const hosts = await drawnElements(await convertSample(host));

  const gaps = guests.map((element) =>
    Math.min(...hosts.map((other) => gapBetween(element, other))),
  );
  expect(Math.max(...gaps)).toBeLessThan(0.05);
});

test.each(samplesEndingIn(".rvt"))("$name fails with the advice to export IFC", async (sample) => {
  expect(await convertSample(sample)).toEqual({
    outcome: "failed",
    message: expect.stringContaining("File > Export > IFC"),
  });
});
