import { readCapabilities } from "@plumbmark/shared";
import { capabilitiesXml } from "../wmts/capabilities";
import { onGround } from "./ground";
import { create, daysAgo } from "./person";
import type { Team } from "./team";

const FENCE = [
  { x: -6, y: -8 },
  { x: -6, y: 22 },
  { x: 31, y: 22 },
  { x: 31, y: -8 },
  { x: -6, y: -8 },
];

/** The first layer of the dev WMTS service, and the site's fence as a GIS layer. */
export async function addMapLayers({ admin }: Team, wmtsUrl: string): Promise<void> {
  const service = readCapabilities(capabilitiesXml(wmtsUrl), wmtsUrl);
  const harbour = service.kind === "layers" ? service.layers[0] : undefined;
  if (!harbour?.usable)
    throw new Error("The dev WMTS service offers no layer that the map can use.");

  const fence = create("mapLayer", { kind: "gis", title: "Site fence" }, daysAgo(29));
  await admin.push([create("mapLayer", harbour.fields), fence]);
  const ring = FENCE.map(onGround).map(({ lat, lng }) => [lng, lat]);
  await admin.upload(
    "mapLayer",
    fence.entityId,
    JSON.stringify({ type: "Polygon", coordinates: [ring] }),
  );
}
