import type { Area, AreaKind, AreaNode, AreaTree } from "@plumbmark/shared";
import type { Editor } from "../../../sync/editor";

const KIND_INSIDE: Record<AreaKind, AreaKind> = {
  building: "floor",
  floor: "inspectionArea",
  zone: "inspectionArea",
  inspectionArea: "inspectionArea",
};

/** What is usually added inside an area, or at the top. */
export function usualKindInside(parent: Area | undefined): AreaKind {
  return parent ? KIND_INSIDE[parent.kind] : "building";
}

/** The areas directly inside one, or at the top, in their order. */
export function areasInside(areaTree: AreaTree, parentId: string | null): Area[] {
  return [...areaTree.values()]
    .map(({ area }) => area)
    .filter((area) => area.parentId === parentId);
}

/** The sort value that puts an area after these. */
export function sortAfter(areas: Area[]): number {
  return (areas.at(-1)?.sort ?? -1) + 1;
}

/** Swaps an area with its neighbour. All are numbered anew, since some may share a sort value. */
export async function shiftArea(
  editor: Editor,
  areaTree: AreaTree,
  area: Area,
  step: -1 | 1,
): Promise<void> {
  const siblings = areasInside(areaTree, area.parentId);
  const place = siblings.findIndex(({ id }) => id === area.id) + step;
  if (!siblings[place]) return;
  const ordered = siblings.filter(({ id }) => id !== area.id);
  ordered.splice(place, 0, area);
  for (const [sort, sibling] of ordered.entries()) await editor.update("area", sibling, { sort });
}

/** Areas of one sort value stand in the order of their names. */
export async function sortByName(editor: Editor, { children }: AreaNode): Promise<void> {
  for (const { area } of children) await editor.update("area", area, { sort: 0 });
}

export async function moveArea(
  editor: Editor,
  areaTree: AreaTree,
  area: Area,
  parentId: string | null,
): Promise<void> {
  if (parentId === area.parentId) return;
  await editor.update("area", area, { parentId, sort: sortAfter(areasInside(areaTree, parentId)) });
}
