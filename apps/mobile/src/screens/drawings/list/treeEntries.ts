import { formatAreaPath, type AreaNode, type AreaTree } from "@plumbmark/shared";
import type { AreaFolds } from "../../../hooks/useAreaFolds";
import { matches } from "../../../services/matches";
import type { DrawingOnPhone } from "./drawingStatus";

export type TreeEntry =
  | { kind: "heading"; key: string; node: AreaNode }
  | { kind: "area"; key: string; node: AreaNode }
  | { kind: "drawing"; key: string; drawing: DrawingOnPhone; depth: number };

/**
 * A top-level area is a heading over its sheets. Any other area is a row that stands for its one
 * sheet, or unfolds to its several.
 */
export function treeEntries(
  folds: Pick<AreaFolds, "shown" | "isUnfolded">,
  sheets: DrawingOnPhone[],
): TreeEntry[] {
  return folds.shown.flatMap((node): TreeEntry[] => {
    const { id, parentId } = node.area;
    const own = sheets
      .filter(({ areaId }) => areaId === id)
      .map((sheet) => drawingEntry(sheet, node.path.length - 1));
    if (parentId !== null)
      return [areaEntry(node), ...(own.length > 1 && folds.isUnfolded(id) ? own : [])];

    const isBare = own.length === 0 && node.children.length === 0;
    return [{ kind: "heading", key: `heading/${id}`, node }, ...(isBare ? [areaEntry(node)] : own)];
  });
}

export function foundEntries(
  areaTree: AreaTree,
  drawings: DrawingOnPhone[],
  search: string,
): TreeEntry[] {
  const found = findDrawings(areaTree, drawings, search);
  const areas = [...areaTree.values()].filter(
    ({ area }) => matches(area.name, search) && !found.some(({ areaId }) => areaId === area.id),
  );
  return [...found.map((drawing) => drawingEntry(drawing, 0)), ...areas.map(areaEntry)];
}

/** The drawings whose name or area matches, in the order of the area tree. */
export function findDrawings(
  areaTree: AreaTree,
  drawings: DrawingOnPhone[],
  search: string,
): DrawingOnPhone[] {
  return [...areaTree.values()].flatMap(({ area, path }) =>
    drawings.filter(
      ({ areaId, name }) =>
        areaId === area.id && matches(`${name} ${formatAreaPath(path)}`, search),
    ),
  );
}

function areaEntry(node: AreaNode): TreeEntry {
  return { kind: "area", key: node.area.id, node };
}

function drawingEntry(drawing: DrawingOnPhone, depth: number): TreeEntry {
  return { kind: "drawing", key: drawing.id, drawing, depth };
}
