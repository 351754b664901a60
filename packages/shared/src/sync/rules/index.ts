import type { EntityName, Rows } from "../../entities";
import { areaRule } from "./area";
import { checklistRule } from "./checklist";
import { EDIT_OPS, type EntityRule, type Reference } from "./entityRule";
import { companyRule, memberRule, substitutionRule } from "./people";
import { photoRule } from "./photo";
import { commentRule, taskRule } from "./task";

const writtenByServer = { ops: [] };

export const entityRules: { [E in EntityName]: EntityRule<Rows[E]> } = {
  project: { ops: ["update"] },
  company: companyRule,
  member: memberRule,
  substitution: substitutionRule,
  area: areaRule,
  drawing: {
    ops: EDIT_OPS,
    setOnce: ["format"],
    references: (drawing) => [["area", drawing.areaId]],
  },
  modelSet: writtenByServer,
  mapLayer: {
    ops: EDIT_OPS,
    setOnce: ["kind"],
    initial: (payload) => ({ state: payload.kind === "gis" ? "processing" : "ready" }),
  },
  standardText: { ops: EDIT_OPS },
  listField: { ops: EDIT_OPS },
  checklistTemplate: { ops: EDIT_OPS },
  checklist: checklistRule,
  dailyLog: {
    ops: [...EDIT_OPS, "statusChange"],
    moves: { draft: ["submitted"] },
    references: (log) => log.workforce.map((crew): Reference => ["company", crew.companyId]),
    mayNameDeleted: true,
  },
  siteWalk: { ops: EDIT_OPS },
  voiceNote: {
    ops: ["create", "delete", "restore"],
    root: async (note) => ({ rootEntity: "siteWalk", rootId: note.siteWalkId }),
  },
  task: taskRule,
  photo: photoRule,
  comment: commentRule,
  historyEntry: writtenByServer,
  notice: writtenByServer,
};
