import { expect, test } from "vitest";
import { readMapAddress } from "./mapAddress";

test.each([
  "https://maps.example/wmts",
  " Https://maps.example/wmts?\n",
  "maps.example/wmts",
  "https://maps.example/wmts?request=GetCapabilities&amp;service=wmts#layers",
  "https://maps.example/wmts?Service=WMTS&Request=GetTile&Layer=topo&TileRow=2",
])("%j leads to the service's capabilities", (pasted) => {
  expect(readMapAddress(pasted)).toEqual({
    kind: "service",
    capabilitiesAddress:
      "https://maps.example/wmts?SERVICE=WMTS&REQUEST=GetCapabilities&VERSION=1.0.0",
  });
});

test("a key in the address is kept", () => {
  expect(readMapAddress("https://maps.example/wmts?token=a%2Bb").capabilitiesAddress).toBe(
    "https://maps.example/wmts?token=a%2Bb&SERVICE=WMTS&REQUEST=GetCapabilities&VERSION=1.0.0",
  );
});

test("the address of a capabilities file is used as it is", () => {
  expect(
    readMapAddress("https://maps.example/WMTSCapabilities.xml?lang=en").capabilitiesAddress,
  ).toBe("https://maps.example/WMTSCapabilities.xml?lang=en");
});

test.each([
  "https://a.maps.example/{z}/{x}/{y}.png",
  "https://{s}.maps.example/{Z}/{X}/{Y}{r}.png",
  "https://a.maps.example/{TileMatrix}/{TileCol}/{TileRow}.png",
  "https://a.maps.example/%7Bz%7D/%7Bx%7D/%7By%7D.png",
  "https://a.maps.example/${z}/${x}/${y}.png",
])("%s is a tile template", (pasted) => {
  expect(readMapAddress(pasted)).toMatchObject({
    kind: "template",
    layer: { title: "a.maps.example", tileTemplate: "https://a.maps.example/{z}/{x}/{y}.png" },
  });
});

test.each(["https://maps.example/{z}/{x}/{-y}.png", "https://maps.example/{Style}/{z}/{x}/{y}"])(
  "the map can't fill %s",
  (pasted) => {
    expect(readMapAddress(pasted).message).toBe(
      "A tile address needs {z}, {x} and {y}, and nothing else in braces.",
    );
  },
);

test.each(["", "the council's map", "ftp://maps.example/wmts"])(
  "%j isn't a web address",
  (pasted) => {
    expect(readMapAddress(pasted).message).toMatch(/^Paste the web address/);
  },
);

test("an address over the limit is refused", () => {
  expect(readMapAddress(`https://maps.example/${"a".repeat(2000)}`).message).toBe(
    "This address is longer than 2000 characters.",
  );
});
