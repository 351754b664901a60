import { expect, test } from "vitest";
import { readCapabilities } from "./readCapabilities";

function capabilities({
  title = "Topo",
  layerParts = "",
  limits = "",
  format = "image/png",
  endpoint = "https://maps.example/wmts?",
  crs = "urn:ogc:def:crs:EPSG::3857",
  corner = "-20037508.34 20037508.34",
  idOf = (zoom: number) => `${zoom}`,
} = {}) {
  const matrices = Array.from(
    { length: 19 },
    (_, zoom) => `<TileMatrix>
      <ows:Identifier>${idOf(zoom)}</ows:Identifier>
      <ScaleDenominator>${559082264.0287178 / 2 ** zoom}</ScaleDenominator>
      <TopLeftCorner>${corner}</TopLeftCorner>
      <TileWidth>256</TileWidth><TileHeight>256</TileHeight>
    </TileMatrix>`,
  );
  return `<?xml version="1.0"?><Capabilities>
    <ows:ServiceProvider><ows:ProviderName>City Survey</ows:ProviderName></ows:ServiceProvider>
    <ows:OperationsMetadata><ows:Operation name="GetTile">
      <ows:DCP><ows:HTTP><ows:Get xlink:href="${endpoint}"/></ows:HTTP></ows:DCP>
    </ows:Operation></ows:OperationsMetadata>
    <Contents>
      <Layer>
        <ows:Title xml:lang="en">${title}</ows:Title><ows:Identifier>topo</ows:Identifier>
        <Format>${format}</Format>${layerParts}
        <TileMatrixSetLink><TileMatrixSet>web</TileMatrixSet>${limits}</TileMatrixSetLink>
      </Layer>
      <TileMatrixSet>
        <ows:Identifier>web</ows:Identifier><ows:SupportedCRS>${crs}</ows:SupportedCRS>
        ${matrices.join("")}
      </TileMatrixSet>
    </Contents>
  </Capabilities>`;
}

function layerOf(xml: string, pasted = "https://maps.example/wmts") {
  return readCapabilities(xml, pasted).layers[0];
}

function templateOf(xml: string, pasted?: string) {
  return layerOf(xml, pasted).fields.tileTemplate;
}

function rest(template: string) {
  return `<ResourceURL format="image/png" resourceType="tile" template="${template}"/>`;
}

test("a layer comes with every field that is stored for it", () => {
  expect(layerOf(capabilities()).fields).toEqual({
    kind: "wmts",
    title: "Topo",
    visible: true,
    url: "https://maps.example/wmts",
    layerName: "topo",
    tileTemplate:
      "https://maps.example/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=topo&STYLE=&TILEMATRIXSET=web&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}&FORMAT=image/png",
    minZoom: 0,
    maxZoom: 18,
    attribution: "City Survey",
  });
});

test("a REST template gets its dimension's default", () => {
  const layerParts = `
    <Dimension><ows:Identifier>Time</ows:Identifier><Default>2026</Default></Dimension>
    ${rest("https://maps.example/{time}/{TileMatrixSet}/{TileMatrix}/{TileRow}/{TileCol}.png")}`;

  expect(templateOf(capabilities({ layerParts }))).toBe(
    "https://maps.example/2026/web/{z}/{y}/{x}.png",
  );
});

test("the default style is chosen over the first", () => {
  const layerParts = `
    <Style><ows:Identifier>grey</ows:Identifier></Style>
    <Style isDefault="true"><ows:Identifier>colour</ows:Identifier></Style>`;

  expect(templateOf(capabilities({ layerParts }))).toContain("&STYLE=colour&");
});

test("a name stays one value in the address", () => {
  const layerParts = "<Style><ows:Identifier>roads &amp; rail</ows:Identifier></Style>";

  expect(templateOf(capabilities({ layerParts }))).toContain("&STYLE=roads%20%26%20rail&");
});

test("a prefix on the matrix ids is kept", () => {
  const xml = capabilities({ idOf: (zoom) => `EPSG:900913:${zoom}` });

  expect(templateOf(xml)).toContain("&TILEMATRIX=EPSG:900913:{z}&");
});

test("ids padded to two digits are used from zoom 10", () => {
  const xml = capabilities({ idOf: (zoom) => String(zoom).padStart(2, "0") });

  expect(layerOf(xml).fields).toMatchObject({ minZoom: 10, maxZoom: 18 });
});

test("a layer's limits narrow its zoom range", () => {
  const limits = `<TileMatrixSetLimits>
    <TileMatrixLimits><TileMatrix>14</TileMatrix></TileMatrixLimits>
    <TileMatrixLimits><TileMatrix>15</TileMatrix></TileMatrixLimits>
  </TileMatrixSetLimits>`;

  expect(layerOf(capabilities({ limits })).fields).toMatchObject({ minZoom: 14, maxZoom: 15 });
});

test("the pasted key goes into the tile address", () => {
  expect(templateOf(capabilities(), "https://maps.example/wmts?token=abc")).toMatch(/&token=abc$/);
});

test("the pasted key isn't given to another host", () => {
  const xml = capabilities({ endpoint: "https://other.example/wmts" });

  expect(templateOf(xml, "https://maps.example/wmts?token=abc")).not.toContain("abc");
});

test("a service reached by HTTPS gets its tiles that way too", () => {
  const xml = capabilities({ endpoint: "http://maps.example/wmts" });

  expect(templateOf(xml, "https://maps.example/wmts")).toMatch(/^https:/);
});

test("character references in a title are decoded", () => {
  expect(layerOf(capabilities({ title: "H&#xF6;he &amp; Fl&#228;che" })).title).toBe(
    "Höhe & Fläche",
  );
});

test("a byte order mark is passed over", () => {
  expect(layerOf(`\uFEFF\r\n${capabilities()}`).usable).toBe(true);
});

test.each([
  ["another projection", { crs: "EPSG:25832" }, "“Topo” isn't offered on the Web Mercator grid"],
  [
    "a grid of its own",
    { corner: "1000000 9000000" },
    "“Topo” isn't offered on the Web Mercator grid",
  ],
  [
    "levels counted from 1",
    { idOf: (zoom) => `${zoom + 1}` },
    "“Topo” doesn't number its zoom levels",
  ],
  ["vector tiles", { format: "application/vnd.mapbox-vector-tile" }, "“Topo” isn't offered as PNG"],
  ["no web address", { endpoint: "/wmts" }, "“Topo” has no tile address"],
])("a layer with %s is refused by name", (_, service, reason) => {
  expect(layerOf(capabilities(service)).reason).toContain(reason);
});

test.each([
  ["a web page", "<html><body>Sign in</body></html>", "didn't answer as a WMTS service"],
  ["half a document", capabilities().slice(0, -900), "didn't answer as a WMTS service"],
  ["WMS", '<WMS_Capabilities version="1.3.0"/>', "This is a WMS service."],
  ["no layers", "<Capabilities><Contents/></Capabilities>", "This service offers no layers."],
  [
    "an exception",
    "<ExceptionReport><Exception><ExceptionText>Bad key</ExceptionText></Exception></ExceptionReport>",
    "The map service answered: Bad key",
  ],
])("a service that answers with %s is refused with the cause", (_, xml, message) => {
  expect(readCapabilities(xml, "https://maps.example/wmts").message).toContain(message);
});
