import type { Area } from "../entities";

export interface AreaNode {
  area: Area;
  /** From the top of the tree down to this area. */
  path: Area[];
  children: AreaNode[];
}

/** Every area by its id, in reading order: each one before those under it. */
export type AreaTree = Map<string, AreaNode>;

export function buildAreaTree(areas: Area[]): AreaTree {
  const byParent = new Map<string | null, Area[]>();
  for (const area of [...areas].sort(bySortThenName)) {
    const siblings = byParent.get(area.parentId) ?? [];
    siblings.push(area);
    byParent.set(area.parentId, siblings);
  }

  const tree: AreaTree = new Map();
  function addAreasUnder(parentId: string | null, parentPath: Area[]): AreaNode[] {
    return (byParent.get(parentId) ?? []).map((area) => {
      const node: AreaNode = { area, path: [...parentPath, area], children: [] };
      tree.set(area.id, node);
      node.children = addAreasUnder(area.id, node.path);
      return node;
    });
  }
  addAreasUnder(null, []);
  return tree;
}

const byName = new Intl.Collator("en", { numeric: true });

function bySortThenName(a: Area, b: Area): number {
  return a.sort - b.sort || byName.compare(a.name, b.name);
}

/** An area's own id, and that of every area under it. */
export function areaIdsWithin(node: AreaNode): string[] {
  return [node.area.id, ...node.children.flatMap(areaIdsWithin)];
}

/** "Building A › Floor 2 › Flat 2.03" */
export function formatAreaPath(path: Area[]): string {
  return path.map((area) => area.name).join(" › ");
}
