import type { Capabilities, Endpoint, Layer } from "./capabilitiesDocument";
import type { ZoomRange } from "./mercatorGrid";
import { isTileTemplate } from "./tileTemplate";
import {
  encodeValue,
  hostOf,
  ownParametersOf,
  parametersOf,
  pathOf,
  withParameters,
} from "./webAddress";

export interface TileChoice {
  layer: Layer;
  range: ZoomRange;
  format: string;
}

/** From the layer's own REST template or, without a usable one, the service's GetTile request. */
export function wmtsTemplate(
  service: Capabilities,
  choice: TileChoice,
  pasted: string,
): string | undefined {
  return [...restTemplates(choice), ...requestTemplates(service, choice)]
    .map((template) => withAccessOf(pasted, template))
    .find(isTileTemplate);
}

function tileValues({ layer, range }: TileChoice): Map<string, string> {
  const style = layer.Style.find(({ isDefault }) => isDefault === "true") ?? layer.Style[0];
  const values = new Map([
    ["LAYER", encodeValue(layer.Identifier)],
    ["STYLE", encodeValue(style?.Identifier ?? "")],
    ["TILEMATRIXSET", encodeValue(range.setId)],
    ["TILEMATRIX", `${encodeValue(range.idPrefix)}{z}`],
    ["TILEROW", "{y}"],
    ["TILECOL", "{x}"],
  ]);
  for (const { Identifier, Default, Value } of layer.Dimension) {
    values.set(encodeValue(Identifier).toUpperCase(), encodeValue(Default || Value));
  }
  return values;
}

function restTemplates(choice: TileChoice): string[] {
  const values = tileValues(choice);
  const fill = (placeholder: string, name: string): string =>
    values.get(name.toUpperCase()) ?? placeholder;
  return choice.layer.ResourceURL.filter(
    ({ resourceType, format }) => resourceType === "tile" && format === choice.format,
  ).map(({ template = "" }) => template.replace(/\{([^{}]+)\}/g, fill).replace(/ /g, "%20"));
}

function requestTemplates(service: Capabilities, choice: TileChoice): string[] {
  const getTile = service.OperationsMetadata?.Operation.find(({ name }) => name === "GetTile");
  const endpoints = getTile?.DCP.flatMap(({ HTTP }) => HTTP.Get) ?? [];
  const request = [
    "SERVICE=WMTS",
    "REQUEST=GetTile",
    "VERSION=1.0.0",
    ...Array.from(tileValues(choice), ([name, value]) => `${name}=${value}`),
    `FORMAT=${encodeValue(choice.format)}`,
  ];
  return endpoints
    .filter(takesParameters)
    .map(({ href }) => withParameters(pathOf(href), [...ownParametersOf(href), ...request]));
}

function takesParameters({ Constraint }: Endpoint): boolean {
  const encodings = Constraint.flatMap(({ AllowedValues }) => AllowedValues?.Value ?? []);
  return encodings.length === 0 || encodings.includes("KVP");
}

/**
 * Services often leave HTTPS and the caller's key out of the addresses that they give.
 * The key goes only to the host that it was pasted with.
 */
function withAccessOf(pasted: string, template: string): string {
  if (hostOf(template) !== hostOf(pasted)) return template;
  const path = pasted.startsWith("https:")
    ? pathOf(template).replace(/^http:/, "https:")
    : pathOf(template);
  return withParameters(path, [...parametersOf(template), ...ownParametersOf(pasted)]);
}
