import type { Area, ConversionState, Drawing, MapLayer, ModelSet } from "@plumbmark/shared";
import { boolean, index, integer, json, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { MOMENT, pullIndex, syncedColumns } from "./project";

export const area = pgTable(
  "area",
  {
    ...syncedColumns,
    parentId: uuid(),
    kind: text().$type<Area["kind"]>().notNull(),
    name: text().notNull(),
    sort: integer().notNull(),
  },
  (table) => [pullIndex("area", table)],
);

export const drawing = pgTable(
  "drawing",
  {
    ...syncedColumns,
    areaId: uuid().notNull(),
    name: text().notNull(),
    format: text().$type<Drawing["format"]>(),
    georef: json().$type<Drawing["georef"]>(),
    version: integer().notNull(),
    fileUrl: text(),
    width: integer(),
    height: integer(),
    tilesUrl: text(),
    modelUrl: text(),
    modelOrigin: json().$type<Drawing["modelOrigin"]>(),
    page: integer().notNull(),
    firstPageId: uuid(),
    state: text().$type<ConversionState>().notNull(),
    error: text(),
    warnings: json().$type<string[]>().notNull(),
    earlierVersions: json().$type<Drawing["earlierVersions"]>().notNull(),
  },
  (table) => [pullIndex("drawing", table)],
);

export const modelSet = pgTable(
  "modelSet",
  {
    ...syncedColumns,
    disciplines: json().$type<ModelSet["disciplines"]>().notNull(),
    assembledUrl: text().notNull(),
  },
  (table) => [pullIndex("modelSet", table)],
);

export const mapLayer = pgTable(
  "mapLayer",
  {
    ...syncedColumns,
    kind: text().$type<MapLayer["kind"]>().notNull(),
    title: text().notNull(),
    visible: boolean().notNull(),
    url: text().notNull(),
    layerName: text().notNull(),
    tileTemplate: text(),
    minZoom: integer().notNull(),
    maxZoom: integer().notNull(),
    attribution: text().notNull(),
    fileUrl: text(),
    geoJsonUrl: text(),
    state: text().$type<ConversionState>().notNull(),
    error: text(),
  },
  (table) => [pullIndex("mapLayer", table)],
);

/** A file that was sent for a drawing or a GIS layer, and how its conversion went. */
export const upload = pgTable(
  "upload",
  {
    id: uuid().primaryKey(),
    sequence: integer().generatedAlwaysAsIdentity(),
    projectId: syncedColumns.projectId,
    entity: text().$type<"drawing" | "mapLayer">().notNull(),
    entityId: uuid().notNull(),
    fileUrl: text().notNull(),
    state: text().$type<ConversionState>().notNull().default("processing"),
    claimedUntil: timestamp(MOMENT),
    /** More than one means that a server stopped in mid-conversion. */
    starts: integer().notNull().default(0),
  },
  (table) => [index().on(table.entityId, table.sequence)],
);
export type Upload = typeof upload.$inferSelect;
