import type { AreaTree, Drawing } from "@plumbmark/shared";

export function isModel({ format }: Drawing): boolean {
  return format === "ifc" || format === "rvt";
}

/** Whether an area is the drawing's own, or lies under it. */
export function isShownOn(
  drawing: Drawing,
  areaTree: AreaTree,
  areaId: string | null | undefined,
): boolean {
  return areaTree.get(areaId ?? "")?.path.some((area) => area.id === drawing.areaId) ?? false;
}

/** An area's first sheet that can be opened. A flat with none of its own uses its floor's. */
export function nearestSheet(
  drawings: Drawing[],
  areaTree: AreaTree,
  areaId: string | null,
): Drawing | undefined {
  const upwards = [...(areaTree.get(areaId ?? "")?.path ?? [])].reverse();
  const sheets = drawings.filter((drawing) => drawing.tilesUrl !== null);
  return upwards.flatMap((area) => sheets.filter((sheet) => sheet.areaId === area.id))[0];
}
