import type { PhotoParentType, Task, TaskStatus, TaskType } from "@plumbmark/shared";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { INSTANT, pullIndex, syncedColumns } from "./project";

export const task = pgTable(
  "task",
  {
    ...syncedColumns,
    number: integer().notNull(),
    type: text().$type<TaskType>().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    standardTextId: uuid(),
    listValues: json().$type<Task["listValues"]>().notNull(),
    status: text().$type<TaskStatus>().notNull(),
    moveCount: integer().notNull(),
    responsibleCompanyId: uuid(),
    responsibleMemberId: uuid(),
    dueDate: date(),
    areaId: uuid(),
    drawingId: uuid(),
    drawingVersion: integer(),
    pinX: doublePrecision(),
    pinY: doublePrecision(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    modelElementId: text(),
    checklistId: uuid(),
    checklistItemId: uuid(),
  },
  (table) => [
    pullIndex("task", table),
    unique().on(table.projectId, table.number),
    index().on(table.areaId, table.projectId),
    index().on(table.responsibleCompanyId, table.projectId),
  ],
);

export const comment = pgTable(
  "comment",
  {
    ...syncedColumns,
    taskId: uuid().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
  },
  (table) => [pullIndex("comment", table), index().on(table.rootId, table.projectId)],
);

export const photo = pgTable(
  "photo",
  {
    ...syncedColumns,
    parentType: text().$type<PhotoParentType>().notNull(),
    parentId: uuid().notNull(),
    takenAt: timestamp(INSTANT).notNull(),
    markupJson: text(),
    showsFix: boolean().notNull(),
    width: integer(),
    height: integer(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    remoteUrl: text(),
    smallUrl: text(),
  },
  (table) => [pullIndex("photo", table), index().on(table.rootId, table.projectId)],
);

export const standardText = pgTable(
  "standardText",
  { ...syncedColumns, text: text().notNull() },
  (table) => [pullIndex("standardText", table)],
);

export const listField = pgTable(
  "listField",
  { ...syncedColumns, name: text().notNull(), values: json().$type<string[]>().notNull() },
  (table) => [pullIndex("listField", table)],
);
