import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { t } from "@plumbmark/shared/texts";
import type { BBox, FeatureCollection } from "geojson";
import { UnusableFile, type Conversion, type ConversionJob } from "../conversion";
import { projectionToWgs84 } from "./coordinateSystems";
import { shapesIn, type Position, type Shape } from "./geoJsonShapes";
import { readMapFile } from "./readMapFile";

/** The phone's map makes a native object of each. */
const MAX_SHAPES = 20_000;

export async function convertShapes(job: ConversionJob): Promise<Conversion> {
  const geoJson = await readMapFile(job.inputPath);
  const toWgs84 = projectionToWgs84(geoJson);
  const shapes = shapesIn(geoJson).map((shape) => project(shape, toWgs84));
  if (shapes.length === 0) throw new UnusableFile(t("maps.file.noShapes"));
  if (shapes.length > MAX_SHAPES) {
    throw new UnusableFile(t("maps.file.tooManyShapes", { max: MAX_SHAPES }));
  }

  const collection: FeatureCollection = {
    type: "FeatureCollection",
    bbox: boundsOf(shapes),
    features: shapes.map((geometry) => ({ type: "Feature", properties: {}, geometry })),
  };
  const geoJsonPath = join(job.outputDir, "shapes.geojson");
  await writeFile(geoJsonPath, JSON.stringify(collection));
  return { outcome: "shapes", geoJsonPath };
}

function project(shape: Shape, toWgs84: (position: Position) => Position): Shape {
  switch (shape.type) {
    case "Point":
      return { ...shape, coordinates: toWgs84(shape.coordinates) };
    case "LineString":
      return { ...shape, coordinates: shape.coordinates.map(toWgs84) };
    case "Polygon":
      return { ...shape, coordinates: shape.coordinates.map((ring) => ring.map(toWgs84)) };
  }
}

function boundsOf(shapes: Shape[]): BBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of shapes.flatMap(positionsOf)) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

function positionsOf(shape: Shape): Position[] {
  if (shape.type === "Point") return [shape.coordinates];
  return shape.type === "LineString" ? shape.coordinates : shape.coordinates.flat();
}
