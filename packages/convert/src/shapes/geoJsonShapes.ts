import { t } from "@plumbmark/shared/texts";
import { z } from "zod";
import { UnusableFile } from "../conversion";

export type Position = [number, number];

export type Shape =
  | { type: "Point"; coordinates: Position }
  | { type: "LineString"; coordinates: Position[] }
  | { type: "Polygon"; coordinates: Position[][] };

/** Whatever follows x and y, such as a height, is dropped. */
const position = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([x, y]): Position => [x, y]);
const line = z.array(position);
const rings = z.array(line);
const emptyPoint = z.tuple([]).transform(() => null);

const geoJsonSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("FeatureCollection"), features: z.array(z.unknown()) }),
  z.object({ type: z.literal("Feature"), geometry: z.unknown().optional() }),
  z.object({ type: z.literal("GeometryCollection"), geometries: z.array(z.unknown()) }),
  z.object({ type: z.literal("Point"), coordinates: position.or(emptyPoint) }),
  z.object({ type: z.literal("MultiPoint"), coordinates: line }),
  z.object({ type: z.literal("LineString"), coordinates: line }),
  z.object({ type: z.literal("MultiLineString"), coordinates: rings }),
  z.object({ type: z.literal("Polygon"), coordinates: rings }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(rings) }),
]);

/** The single points, lines and areas in any GeoJSON object. Empty ones, which crash a map, go. */
export function shapesIn(geoJson: unknown): Shape[] {
  if (geoJson === null || geoJson === undefined) return [];
  const { data } = geoJsonSchema.safeParse(geoJson);
  if (!data) throw new UnusableFile(t("maps.file.notGeoJson"));

  switch (data.type) {
    case "FeatureCollection":
      return data.features.flatMap(shapesIn);
    case "Feature":
      return shapesIn(data.geometry);
    case "GeometryCollection":
      return data.geometries.flatMap(shapesIn);
    case "Point":
      return asPoint(data.coordinates);
    case "MultiPoint":
      return data.coordinates.flatMap(asPoint);
    case "LineString":
      return asLine(data.coordinates);
    case "MultiLineString":
      return data.coordinates.flatMap(asLine);
    case "Polygon":
      return asArea(data.coordinates);
    case "MultiPolygon":
      return data.coordinates.flatMap(asArea);
  }
}

function asPoint(coordinates: Position | null): Shape[] {
  return coordinates ? [{ type: "Point", coordinates }] : [];
}

function asLine(coordinates: Position[]): Shape[] {
  return coordinates.length >= 2 ? [{ type: "LineString", coordinates }] : [];
}

function asArea([outline = [], ...holes]: Position[][]): Shape[] {
  if (!isRing(outline)) return [];
  return [{ type: "Polygon", coordinates: [outline, ...holes.filter(isRing)] }];
}

function isRing(positions: Position[]): boolean {
  return positions.length >= 3;
}
