import { z } from "zod";
import { LIMITS } from "../limits";
import { isTileTemplate } from "../maps/tileTemplate";
import { t } from "../texts";
import { CONVERSION_STATES } from "./drawing";
import { fileAddress, orNull, text } from "./fields";
import { syncedRow } from "./syncedRow";

const zoom = z.int().min(0).max(30);

export const mapLayerFields = z.object({
  kind: z.enum(["wmts", "gis"]),
  title: text(LIMITS.lineLength).default(""),
  /** The default. A person's own toggle stays on their phone. */
  visible: z.boolean().default(true),
  /** The WMTS service's address, as it was pasted. */
  url: text(LIMITS.addressLength).default(""),
  layerName: text(LIMITS.lineLength).default(""),
  tileTemplate: orNull(
    text(LIMITS.addressLength).refine(isTileTemplate, t("rules.field.tileTemplate")),
  ),
  minZoom: zoom.default(0),
  maxZoom: zoom.default(19),
  attribution: text(LIMITS.lineLength).default(""),
});
export const mapLayerSchema = syncedRow.extend({
  ...mapLayerFields.shape,
  /** A GIS layer's uploaded file, and the WGS84 GeoJSON that the server made of it. */
  fileUrl: fileAddress,
  geoJsonUrl: fileAddress,
  state: z.enum(CONVERSION_STATES),
  error: orNull(z.string()),
});
export type MapLayer = z.infer<typeof mapLayerSchema>;
