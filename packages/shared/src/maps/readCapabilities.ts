import { mapLayerFields } from "../entities/mapLayer";
import { LIMITS } from "../limits";
import { t } from "../texts";
import {
  parseServiceAnswer,
  type Capabilities,
  type Layer,
  type ServiceAnswer,
} from "./capabilitiesDocument";
import { tidyAddress, type MapLayerFields } from "./mapAddress";
import { closestZoomRange, mercatorGrids } from "./mercatorGrid";
import { wmtsTemplate } from "./wmtsTemplate";

/** Best first: PNG lets the layers under it show through. */
const PICTURE_FORMATS = [/png/i, /jpe?g/i, /webp/i];

type Verdict = { usable: true; fields: MapLayerFields } | { usable: false; reason: string };
export type OfferedLayer = { name: string; title: string } & Verdict;

export type MapService =
  { kind: "layers"; layers: OfferedLayer[] } | { kind: "refused"; message: string };

/** Lists a WMTS service's layers, from its capabilities and the address that the admin pasted. */
export function readCapabilities(xml: string, pasted: string): MapService {
  const answer = parseServiceAnswer(xml);
  const service = answer.Capabilities;
  if (!service) return { kind: "refused", message: whyNotWmts(answer) };
  if (service.Contents.Layer.length === 0)
    return { kind: "refused", message: t("maps.service.noLayers") };

  const url = tidyAddress(pasted);
  const layers = service.Contents.Layer.map((layer) => ({
    name: layer.Identifier,
    title: titleOf(layer),
    ...judgeLayer(layer, service, url),
  }));
  return { kind: "layers", layers };
}

function whyNotWmts(answer: ServiceAnswer): string {
  const reason = answer.ExceptionReport?.Exception[0]?.ExceptionText;
  if (reason) return t("maps.service.refused", { reason: asLine(reason) });
  if (answer.WMS_Capabilities ?? answer.WMT_MS_Capabilities) return t("maps.service.wms");
  return t("maps.service.notWmts");
}

function judgeLayer(layer: Layer, service: Capabilities, url: string): Verdict {
  const title = titleOf(layer);
  const grids = mercatorGrids(layer, service.Contents.TileMatrixSet);
  if (grids.length === 0) return unusable(t("maps.layer.noWebMercator", { title }));
  const range = closestZoomRange(grids);
  if (!range) return unusable(t("maps.layer.unnumberedLevels", { title }));
  const format = pictureFormatOf(layer);
  if (!format) return unusable(t("maps.layer.noPictures", { title }));

  const { data: fields } = mapLayerFields.safeParse({
    kind: "wmts",
    title,
    url,
    layerName: asLine(layer.Identifier),
    tileTemplate: wmtsTemplate(service, { layer, range, format }, url),
    minZoom: range.minZoom,
    maxZoom: range.maxZoom,
    attribution: asLine(service.ServiceProvider?.ProviderName ?? ""),
  });
  if (!fields?.tileTemplate) return unusable(t("maps.layer.noTileAddress", { title }));
  return { usable: true, fields };
}

function unusable(reason: string): Verdict {
  return { usable: false, reason };
}

function pictureFormatOf(layer: Layer): string | undefined {
  const tileResources = layer.ResourceURL.filter(({ resourceType }) => resourceType === "tile");
  // A service with REST templates may have no other way to fetch a format that lacks one.
  const formats =
    tileResources.length > 0 ? tileResources.map(({ format = "" }) => format) : layer.Format;
  return PICTURE_FORMATS.flatMap((picture) => formats.filter((format) => picture.test(format)))[0];
}

function titleOf(layer: Layer): string {
  return asLine(layer.Title || layer.Identifier);
}

function asLine(text: string): string {
  return text.replace(/\s+/g, " ").slice(0, LIMITS.lineLength);
}
