import type { Checklist, ChecklistItem, DailyLog, SiteWalk } from "@plumbmark/shared";
import {
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { INSTANT, pullIndex, syncedColumns } from "./project";

export const checklistTemplate = pgTable(
  "checklistTemplate",
  { ...syncedColumns, name: text().notNull(), items: json().$type<ChecklistItem[]>().notNull() },
  (table) => [pullIndex("checklistTemplate", table)],
);

export const checklist = pgTable(
  "checklist",
  {
    ...syncedColumns,
    templateId: uuid().notNull(),
    areaId: uuid().notNull(),
    name: text().notNull(),
    /** jsonb, so that a photo's checklist can be found by the id of one item. */
    items: jsonb().$type<ChecklistItem[]>().notNull(),
    answers: json().$type<Checklist["answers"]>().notNull(),
    status: text().$type<Checklist["status"]>().notNull(),
  },
  (table) => [
    pullIndex("checklist", table),
    index().using("gin", table.items.op("jsonb_path_ops")),
  ],
);

export const dailyLog = pgTable(
  "dailyLog",
  {
    ...syncedColumns,
    date: date().notNull(),
    weather: text().notNull(),
    workforce: json().$type<DailyLog["workforce"]>().notNull(),
    workDone: text().notNull(),
    status: text().$type<DailyLog["status"]>().notNull(),
  },
  (table) => [pullIndex("dailyLog", table)],
);

export const siteWalk = pgTable(
  "siteWalk",
  {
    ...syncedColumns,
    startedAt: timestamp(INSTANT).notNull(),
    endedAt: timestamp(INSTANT),
    track: json().$type<SiteWalk["track"]>().notNull(),
    recordings: json().$type<SiteWalk["recordings"]>().notNull(),
  },
  (table) => [pullIndex("siteWalk", table)],
);

export const voiceNote = pgTable(
  "voiceNote",
  {
    ...syncedColumns,
    siteWalkId: uuid().notNull(),
    recordingId: uuid().notNull(),
    recordedAt: timestamp(INSTANT).notNull(),
    durationMs: integer().notNull(),
    remoteUrl: text(),
  },
  (table) => [pullIndex("voiceNote", table)],
);
