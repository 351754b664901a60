import { buildAreaTree } from "../../areas";
import type { Area } from "../../entities";
import { LIMITS } from "../../limits";
import { t } from "../../texts";
import type { Ledger } from "../ledger";
import { EDIT_OPS, invalid, isFiled, isLive, type EntityRule } from "./entityRule";

export const areaRule: EntityRule<Area> = {
  ops: EDIT_OPS,
  references: (area) => [["area", area.parentId]],
  async check(area, before, ledger) {
    if (!before) return checkDepth(await depthOf(area, ledger));
    if (area.parentId !== before.parentId) await checkMove(area, ledger);
    if (area.deleted && !before.deleted) await checkEmpty(area, ledger);
  },
};

async function depthOf(area: Area, ledger: Ledger): Promise<number> {
  if (area.parentId === null) return 1;
  return 1 + (await depthOf(await ledger.need("area", area.parentId), ledger));
}

function checkDepth(depth: number): void {
  if (depth > LIMITS.areaDepth) throw invalid(t("rules.area.tooDeep", { max: LIMITS.areaDepth }));
}

async function checkMove(moved: Area, ledger: Ledger): Promise<void> {
  const areas = await ledger.where("area", "projectId", ledger.projectId);
  const tree = buildAreaTree(areas.map((area) => (area.id === moved.id ? moved : area)));
  // An area inside itself can't be reached from the top.
  if (!tree.has(moved.id)) throw invalid(t("rules.area.insideItself"));
  for (const { path } of tree.values()) checkDepth(path.length);
}

async function checkEmpty(area: Area, ledger: Ledger): Promise<void> {
  const isInUse =
    (await ledger.where("area", "parentId", area.id)).some(isLive) ||
    (await ledger.where("drawing", "areaId", area.id)).some(isLive) ||
    (await ledger.where("checklist", "areaId", area.id)).some(isLive) ||
    (await ledger.where("task", "areaId", area.id)).some(isFiled);
  if (isInUse) throw invalid(t("rules.area.inUse", { name: area.name }));
}
