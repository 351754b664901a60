import { t } from "@plumbmark/shared/texts";
import proj4 from "proj4";
import { z } from "zod";
import { UnusableFile } from "../conversion";
import type { Position } from "./geoJsonShapes";

/** About a centimetre. */
const STEPS_PER_DEGREE = 1e7;
const GRS80 = "+ellps=GRS80 +towgs84=0,0,0";

/** GeoJSON from before RFC 7946 may state its system, and GIS programs still write it. */
const statedSystemSchema = z.object({
  crs: z.object({
    properties: z.union([
      z.object({ name: z.string() }).transform(({ name }) => name),
      z.object({ code: z.coerce.number() }).transform(({ code }) => `EPSG:${code}`),
      z.object({ href: z.string() }).transform(({ href }) => href),
    ]),
  }),
});

/** Turns a position in the file's system into a longitude and latitude. */
export function projectionToWgs84(geoJson: unknown): (position: Position) => Position {
  const system = statedSystemSchema.safeParse(geoJson).data?.crs.properties ?? "WGS84";
  const projection = proj4(definitionOf(system), "WGS84");

  return (position) => {
    const [lng, lat] = projection.forward(position);
    if (!(Math.abs(rounded(lng)) <= 180 && Math.abs(rounded(lat)) <= 90)) {
      throw new UnusableFile(t("maps.file.outsideTheWorld", { position: position.join(", ") }));
    }
    return [rounded(lng), rounded(lat)];
  };
}

function rounded(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

function definitionOf(system: string): string {
  if (/(CRS|WGS)\W?84h?$/i.test(system.trim())) return "WGS84";
  const code = Number(/EPSG\b.*?\b(\d{4,6})\b/i.exec(system)?.[1]);
  const definition = proj4.defs(`EPSG:${code}`) ? `EPSG:${code}` : furtherDefinition(code);
  if (!definition) throw new UnusableFile(t("maps.file.unknownSystem", { system }));
  return definition;
}

/** proj4 itself knows WGS 84, its UTM zones and Web Mercator. */
function furtherDefinition(epsgCode: number): string | null {
  const isEtrs89Utm = epsgCode >= 25828 && epsgCode <= 25837;
  const isNad83Utm = epsgCode >= 26901 && epsgCode <= 26923;
  if (isEtrs89Utm || isNad83Utm) return `+proj=utm +zone=${epsgCode % 100} ${GRS80}`;

  switch (epsgCode) {
    case 4258: // ETRS89
      return `+proj=longlat ${GRS80}`;
    case 3006: // SWEREF99 TM
      return `+proj=utm +zone=33 ${GRS80}`;
    case 3067: // ETRS-TM35FIN
      return `+proj=utm +zone=35 ${GRS80}`;
    default:
      return null;
  }
}
