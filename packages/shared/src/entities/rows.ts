import { z } from "zod";
import {
  checklistFields,
  checklistSchema,
  checklistTemplateFields,
  checklistTemplateSchema,
} from "./checklist";
import { dailyLogFields, dailyLogSchema } from "./dailyLog";
import { drawingFields, drawingSchema, modelSetSchema } from "./drawing";
import type { EntityName } from "./entityNames";
import { historyEntrySchema, noticeSchema } from "./history";
import { listFieldFields, listFieldSchema, standardTextFields, standardTextSchema } from "./lists";
import { mapLayerFields, mapLayerSchema } from "./mapLayer";
import {
  companyFields,
  companySchema,
  memberFields,
  memberSchema,
  substitutionFields,
  substitutionSchema,
} from "./people";
import { photoFields, photoSchema } from "./photo";
import { areaFields, areaSchema, projectEditFields, projectSchema } from "./project";
import { siteWalkFields, siteWalkSchema, voiceNoteFields, voiceNoteSchema } from "./siteWalk";
import { commentFields, commentSchema, taskFields, taskSchema } from "./task";

const noFields = z.object({});

/** Each entity's whole row, and the fields of it that a person sets. */
const schemas = {
  project: { row: projectSchema, fields: projectEditFields },
  company: { row: companySchema, fields: companyFields },
  member: { row: memberSchema, fields: memberFields },
  substitution: { row: substitutionSchema, fields: substitutionFields },
  area: { row: areaSchema, fields: areaFields },
  drawing: { row: drawingSchema, fields: drawingFields },
  modelSet: { row: modelSetSchema, fields: noFields },
  mapLayer: { row: mapLayerSchema, fields: mapLayerFields },
  standardText: { row: standardTextSchema, fields: standardTextFields },
  listField: { row: listFieldSchema, fields: listFieldFields },
  checklistTemplate: { row: checklistTemplateSchema, fields: checklistTemplateFields },
  checklist: { row: checklistSchema, fields: checklistFields },
  dailyLog: { row: dailyLogSchema, fields: dailyLogFields },
  siteWalk: { row: siteWalkSchema, fields: siteWalkFields },
  voiceNote: { row: voiceNoteSchema, fields: voiceNoteFields },
  task: { row: taskSchema, fields: taskFields },
  photo: { row: photoSchema, fields: photoFields },
  comment: { row: commentSchema, fields: commentFields },
  historyEntry: { row: historyEntrySchema, fields: noFields },
  notice: { row: noticeSchema, fields: noFields },
};

/** The row type of each entity: Rows["task"] is a Task. */
export type Rows = { [E in EntityName]: z.output<(typeof schemas)[E]["row"]> };

/** What a person gives to create a row. Fields that may be empty may be left out. */
export type Fields = { [E in EntityName]: z.input<(typeof schemas)[E]["fields"]> };

/** A row with the name of its entity. Checking `entity` narrows `row`. */
export type EntityRow<Entity extends EntityName = EntityName> = {
  [E in Entity]: { entity: E; row: Rows[E] };
}[Entity];

export type RowsByEntity = { [E in EntityName]?: Rows[E][] };

export const entitySchemas: {
  [E in EntityName]: { row: z.ZodType<Rows[E]>; fields: z.ZodObject<Record<string, z.ZodType>> };
} = schemas;

/** Adds a row to its entity's list. */
export function addRow<E extends EntityName>(
  lists: { [K in E]?: Rows[K][] },
  { entity, row }: EntityRow<E>,
): void {
  const list: Rows[E][] = lists[entity] ?? [];
  list.push(row);
  lists[entity] = list;
}

export function entityRow<E extends EntityName>(entity: E, row: Rows[E]): EntityRow<E> {
  return { entity, row };
}
