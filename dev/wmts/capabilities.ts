import { HALF_WORLD, TILE_PIXELS, tileSpan, ZOOMS } from "./grid";
import { LAYERS } from "./harbour";

/** WMTS states scales for a pixel of 0.28 mm. */
const TILE_METRES = TILE_PIXELS * 0.00028;

function layerXml({ name, title }: { name: string; title: string }, serviceUrl: string): string {
  return `
    <Layer>
      <ows:Title>${title}</ows:Title>
      <ows:Identifier>${name}</ows:Identifier>
      <Style isDefault="true"><ows:Identifier>default</ows:Identifier></Style>
      <Format>image/png</Format>
      <TileMatrixSetLink><TileMatrixSet>webmercator</TileMatrixSet></TileMatrixSetLink>
      <ResourceURL format="image/png" resourceType="tile"
        template="${serviceUrl}/${name}/{TileMatrix}/{TileRow}/{TileCol}.png"/>
    </Layer>`;
}

function matrixXml(zoom: number): string {
  return `
      <TileMatrix>
        <ows:Identifier>${zoom}</ows:Identifier>
        <ScaleDenominator>${tileSpan(zoom) / TILE_METRES}</ScaleDenominator>
        <TopLeftCorner>${-HALF_WORLD} ${HALF_WORLD}</TopLeftCorner>
        <TileWidth>${TILE_PIXELS}</TileWidth>
        <TileHeight>${TILE_PIXELS}</TileHeight>
        <MatrixWidth>${2 ** zoom}</MatrixWidth>
        <MatrixHeight>${2 ** zoom}</MatrixHeight>
      </TileMatrix>`;
}

export function capabilitiesXml(serviceUrl: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<Capabilities xmlns="http://www.opengis.net/wmts/1.0" xmlns:ows="http://www.opengis.net/ows/1.1" version="1.0.0">
  <ows:ServiceProvider>
    <ows:ProviderName>Demo Harbour Survey</ows:ProviderName>
    <ows:ServiceContact/>
  </ows:ServiceProvider>
  <Contents>${LAYERS.map((layer) => layerXml(layer, serviceUrl)).join("")}
    <TileMatrixSet>
      <ows:Identifier>webmercator</ows:Identifier>
      <ows:SupportedCRS>urn:ogc:def:crs:EPSG::3857</ows:SupportedCRS>${ZOOMS.map(matrixXml).join("")}
    </TileMatrixSet>
  </Contents>
</Capabilities>`;
}
