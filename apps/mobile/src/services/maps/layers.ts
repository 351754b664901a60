import {
  readCapabilities,
  readMapAddress,
  Refusal,
  t,
  type MapLayer,
  type OfferedLayer,
} from "@plumbmark/shared";
import type { BBox, FeatureCollection } from "geojson";
import { fileOf } from "../../db/downloads";
import type { CoreDevice, HttpAnswer, MapBounds, PickedFile } from "../../device";
import type { Account } from "../account";
import { withDeadline } from "../http";
import { keepPickedFile, splitFileName } from "../pickedFile";
import { viewOf } from "./mapTasks";

/** The layers at a pasted address. A tile template is one layer. */
export async function findLayers(device: CoreDevice, pasted: string): Promise<OfferedLayer[]> {
  // A build whose own server is on HTTPS is a release build, which loads no tile over plain HTTP.
  const needsHttps = device.apiUrl.startsWith("https:");
  return (await readLayers(device, pasted)).map((layer) => {
    const isBlocked = needsHttps && layer.usable && layer.fields.tileTemplate?.startsWith("http:");
    return isBlocked ? { ...layer, usable: false, reason: t("mapView.service.notHttps") } : layer;
  });
}

async function readLayers(device: CoreDevice, pasted: string): Promise<OfferedLayer[]> {
  const address = readMapAddress(pasted);
  if (address.kind === "refused") throw new Refusal("invalid", address.message);
  if (address.kind === "template")
    return [{ name: "", title: address.layer.title, usable: true, fields: address.layer }];

  const { status, body } = await askService(device, address.capabilitiesAddress);
  const service = readCapabilities(body, pasted);
  if (service.kind === "layers") return service.layers;
  const givesNoReason = status !== 200 && service.message === t("maps.service.notWmts");
  throw new Refusal(
    "invalid",
    givesNoReason ? t("mapView.service.status", { status }) : service.message,
  );
}

/** The service is someone else's, so the request carries none of our headers. */
function askService(device: CoreDevice, url: string): Promise<HttpAnswer> {
  return withDeadline(device, async (signal) => {
    const response = await device.fetch(url, { method: "GET", headers: {}, signal });
    return { status: response.status, body: await response.text() };
  }).catch(() => {
    throw new Refusal("unavailable", t("mapView.service.unreachable"));
  });
}

export async function addGisLayer(
  account: Account,
  projectId: string,
  file: PickedFile,
): Promise<void> {
  const path = await keepPickedFile(account, "mapLayer", file);
  await account.edit(projectId, async (editor) => {
    const layer = await editor.create("mapLayer", {
      kind: "gis",
      title: splitFileName(file.name).stem,
    });
    await editor.attachFile("mapLayer", layer.id, path);
  });
}

export interface ShapeLayer {
  id: string;
  geoJson: FeatureCollection;
  bounds: MapBounds | undefined;
}

/** A GIS layer's shapes, which are downloaded if need be. Null until the server has made them. */
export async function readShapes(account: Account, layer: MapLayer): Promise<ShapeLayer | null> {
  const { files } = account.device;
  const download = fileOf(layer.id, layer.geoJsonUrl, layer.title);
  if (!download) return null;
  const path = await account.sync.transfers.downloader.fetch(download);
  const geoJson: FeatureCollection = JSON.parse(await files.readText(files.uriOf(path)));
  return { id: layer.id, geoJson, bounds: geoJson.bbox && boundsOf(geoJson.bbox) };
}

function boundsOf([west, south, east, north]: BBox): MapBounds {
  return viewOf([
    { lat: south, lng: west },
    { lat: north, lng: east },
  ]);
}
