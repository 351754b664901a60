import { t } from "@plumbmark/shared/texts";
import { z } from "zod";
import { UnusableFile } from "../conversion";

const QUOTED_LENGTH = 60;

export type Position = [number, number];

export type Shape =
  | { type: "Point"; coordinates: Position }
  | { type: "LineString"; coordinates: Position[] }
  | { type: "Polygon"; coordinates: Position[][] };

/** A layer made from a spreadsheet may hold its numbers as text. */
const number = z.preprocess(
  (value) =>
    typeof value === "string" && z.regexes.number.test(value.trim()) ? Number(value) : value,
  z.number(),
);
/** Whatever follows x and y, such as a height, is dropped. */
const position = z.tuple([number, number], z.unknown()).transform(([x, y]): Position => [x, y]);
const line = z.array(position);
const rings = z.array(line);
const positionOrEmpty = z.preprocess(
  (value) => (Array.isArray(value) && value.length === 0 ? null : value),
  position.nullable(),
);

const geoJsonSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("FeatureCollection"), features: z.array(z.unknown()) }),
  z.object({ type: z.literal("Feature"), geometry: z.unknown().optional() }),
  z.object({ type: z.literal("GeometryCollection"), geometries: z.array(z.unknown()) }),
  z.object({ type: z.literal("Point"), coordinates: positionOrEmpty }),
  z.object({ type: z.literal("MultiPoint"), coordinates: line }),
  z.object({ type: z.literal("LineString"), coordinates: line }),
  z.object({ type: z.literal("MultiLineString"), coordinates: rings }),
  z.object({ type: z.literal("Polygon"), coordinates: rings }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(rings) }),
]);

/** The single points, lines and areas in any GeoJSON object. Empty ones, which crash a map, go. */
export function shapesIn(geoJson: unknown): Shape[] {
  if (geoJson === null || geoJson === undefined) return [];
  const { data, error } = geoJsonSchema.safeParse(geoJson, { reportInput: true });
  if (error) throw new UnusableFile(describeFault(error));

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

function describeFault({ issues: [issue] }: z.ZodError): string {
  const found = (JSON.stringify(issue?.input) ?? "null").slice(0, QUOTED_LENGTH);
  const member = String(issue?.path[0] ?? "type");
  if (member === "type") return t("maps.file.unknownType", { found });
  return t("maps.file.badMember", { member, found });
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
