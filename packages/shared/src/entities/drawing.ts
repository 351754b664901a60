import { z } from "zod";
import { count, fileAddress, id, latitude, longitude, name, orNull } from "./fields";
import { syncedRow } from "./syncedRow";

export const DRAWING_FORMATS = ["pdf", "jpg", "png", "dwg", "ifc", "rvt"] as const;
export type DrawingFormat = (typeof DRAWING_FORMATS)[number];

export const CONVERSION_STATES = ["processing", "ready", "failed"] as const;
export type ConversionState = (typeof CONVERSION_STATES)[number];

/** Where a sheet lies on the ground. It names no pixel, so it fits any version of the same shape. */
export const georefSchema = z.object({
  /** The sheet's top left corner. */
  lat: latitude,
  lng: longitude,
  /** The compass bearing of the sheet's "up", in degrees clockwise from north. */
  rotation: z.number().min(-360).max(360),
  /** Metres across the sheet's whole width. */
  scale: z.number().positive(),
});
export type Georef = z.infer<typeof georefSchema>;

/** What was subtracted from a model's coordinates, in metres, to keep them small. */
const modelOrigin = z.tuple([z.number(), z.number(), z.number()]);

/** What one successful conversion gave: tiles for a sheet, a GLB for a model. */
export const drawingVersionSchema = z.object({
  version: count.default(1),
  fileUrl: fileAddress,
  width: orNull(count),
  height: orNull(count),
  tilesUrl: fileAddress,
  modelUrl: fileAddress,
  modelOrigin: orNull(modelOrigin),
});
export type DrawingVersion = z.infer<typeof drawingVersionSchema>;

export const drawingFields = z.object({
  areaId: id,
  name,
  /** A guess from the file's name, until the server has read its content. */
  format: orNull(z.enum(DRAWING_FORMATS)),
  georef: orNull(georefSchema),
});
export const drawingSchema = syncedRow.extend({
  ...drawingFields.shape,
  ...drawingVersionSchema.shape,
  page: count.default(1),
  /** On a further page of a PDF, the drawing that holds page 1. */
  firstPageId: orNull(id),
  /** Of the latest upload. Until that is ready, the version above stays in use. */
  state: z.enum(CONVERSION_STATES).default("processing"),
  error: orNull(z.string()),
  warnings: z.array(z.string()).default([]),
  earlierVersions: z.array(drawingVersionSchema).default([]),
});
export type Drawing = z.infer<typeof drawingSchema>;

export const disciplineSchema = z.object({
  drawingId: id,
  name: z.string(),
  fileUrl: z.string(),
  modelUrl: z.string(),
  origin: modelOrigin,
});
export type Discipline = z.infer<typeof disciplineSchema>;

/** The server keeps one for each project, from its IFC and RVT drawings. */
export const modelSetSchema = syncedRow.extend({
  disciplines: z.array(disciplineSchema),
  assembledUrl: z.string(),
});
export type ModelSet = z.infer<typeof modelSetSchema>;
