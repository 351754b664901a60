import type { z } from "zod";
import { mapLayerFields } from "../entities/mapLayer";
import { LIMITS } from "../limits";
import { t } from "../texts";
import { hostOf, ownParametersOf, pathOf, withParameters } from "./webAddress";

export type MapLayerFields = z.infer<typeof mapLayerFields>;

export type MapAddress =
  /** A tile template, which is a layer as it stands. */
  | { kind: "template"; layer: MapLayerFields }
  | { kind: "service"; capabilitiesAddress: string }
  | { kind: "refused"; message: string };

/** How other map programs spell the parts. {s} picks a mirror, and {r} sharper tiles. */
const PLACEHOLDER_SPELLINGS: [RegExp, string][] = [
  [/\$?\{(z|zoom|level|TileMatrix)\}/gi, "{z}"],
  [/\$?\{(x|col|TileCol)\}/gi, "{x}"],
  [/\$?\{(y|row|TileRow)\}/gi, "{y}"],
  [/\{(s|a-c)\}/gi, "a"],
  [/\{r\}/gi, ""],
];

export function readMapAddress(pasted: string): MapAddress {
  if (pasted.trim().length > LIMITS.addressLength) {
    return { kind: "refused", message: t("maps.address.tooLong", { max: LIMITS.addressLength }) };
  }
  const address = tidyAddress(pasted);
  if (!/^https?:\/\/[^\s/?#]+\S*$/.test(address)) {
    return { kind: "refused", message: t("maps.address.notAnAddress") };
  }
  if (address.includes("{")) return readTemplate(address);
  return { kind: "service", capabilitiesAddress: capabilitiesAddress(address) };
}

/** Undoes what keyboards, browsers and web pages do to an address. */
export function tidyAddress(pasted: string): string {
  const address = pasted
    .trim()
    .replace(/^https?:/i, (scheme) => scheme.toLowerCase())
    .replace(/&amp;/g, "&")
    .replace(/%7B([\w-]+)%7D/gi, "{$1}");
  return /^[a-z]+:\/\//i.test(address) ? address : `https://${address}`;
}

function readTemplate(address: string): MapAddress {
  const tileTemplate = PLACEHOLDER_SPELLINGS.reduce(
    (template, [spelling, ours]) => template.replace(spelling, ours),
    address,
  );
  const title = hostOf(tileTemplate);
  const { data: layer } = mapLayerFields.safeParse({
    kind: "wmts",
    title,
    url: address,
    tileTemplate,
  });
  if (!layer) return { kind: "refused", message: t("maps.address.badTemplate") };
  return { kind: "template", layer };
}

function capabilitiesAddress(address: string): string {
  const path = pathOf(address);
  if (/\.xml$/i.test(path)) return address;
  const request = ["SERVICE=WMTS", "REQUEST=GetCapabilities", "VERSION=1.0.0"];
  return withParameters(path, [...ownParametersOf(address), ...request]);
}
