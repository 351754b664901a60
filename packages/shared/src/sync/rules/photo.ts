import type { Photo } from "../../entities";
import { notFound } from "../ledger";
import { EDIT_OPS, type EntityRule } from "./entityRule";

export const photoRule: EntityRule<Photo> = {
  ops: EDIT_OPS,
  setOnce: ["parentType", "parentId", "takenAt", "width", "height"],
  async root({ parentType, parentId }, ledger) {
    if (parentType !== "checklistItem") return { rootEntity: parentType, rootId: parentId };
    const checklist = await ledger.checklistHolding(parentId);
    if (!checklist) throw notFound("checklist");
    return { rootEntity: "checklist", rootId: checklist.id };
  },
};
