import {
  type BlockRecord,
  type CadDictionary,
  Dimension,
  type Entity,
  Insert,
  type Matrix4 as CadMatrix,
  MultiLeader,
  SpatialFilter,
} from "@node-projects/acad-ts";
import { t } from "@plumbmark/shared/texts";
import type { Point } from "@plumbmark/shared/tiles";
import { Matrix4 } from "three";
import { UnusableFile } from "../conversion";
import { boundaryThrough } from "./curves";
import {
  inPlane,
  movedTo,
  type Placement,
  placePoints,
  scaledBy,
  turnedBy,
  within,
} from "./placement";

const MAX_NESTING = 64;
const MAX_OBJECTS = 2_000_000;

/** The block that an entity shows. A dimension keeps its lines and its figure in one. */
export function blockShownBy(entity: Entity): BlockRecord | null {
  if (entity instanceof Insert || entity instanceof Dimension) return entity.block;
  if (entity instanceof MultiLeader && entity.contextData.hasContentsBlock) {
    return entity.contextData.blockContent;
  }
  return null;
}

/** Where each copy of the block goes. An insert may repeat it in rows and columns. */
export function copiesOf(entity: Entity, block: BlockRecord, outer: Placement): Placement[] {
  const fromBase = movedTo(block.blockEntity.basePoint).invert();
  if (entity instanceof MultiLeader) {
    const { blockContentLocation, blockContentRotation, blockContentScale } = entity.contextData;
    const scale = scaledBy(blockContentScale.x, blockContentScale.y);
    const turn = turnedBy(blockContentRotation);
    return [within(outer, movedTo(blockContentLocation), turn, scale, fromBase)];
  }
  if (!(entity instanceof Insert)) return [outer];

  const plane = inPlane(outer, entity.normal);
  const grid = within(plane, movedTo(entity.insertPoint), turnedBy(entity.rotation));
  const scale = scaledBy(entity.xScale, entity.yScale, entity.zScale);
  const columns = Math.max(1, entity.columnCount);
  return Array.from({ length: copyCount(entity) }, (_, index) => {
    const x = (index % columns) * entity.columnSpacing;
    const y = Math.floor(index / columns) * entity.rowSpacing;
    return within(grid, movedTo({ x, y }), scale, fromBase);
  });
}

function copyCount(entity: Entity): number {
  if (!(entity instanceof Insert)) return 1;
  return Math.max(1, entity.columnCount) * Math.max(1, entity.rowCount);
}

/** The outline that an insert was cropped to with XCLIP, if it was. */
export function cropOf(entity: Entity, copy: Placement): Point[] | null {
  const filters = entity.xDictionary?.getEntry<CadDictionary>("ACAD_FILTER");
  const filter = filters?.getEntry(SpatialFilter.spatialFilterEntryName);
  if (!(filter instanceof SpatialFilter) || !filter.displayBoundary) return null;
  const inBlock = within(copy, matrixOf(filter.inverseInsertTransform));
  return placePoints(boundaryThrough(filter.boundaryPoints), inBlock);
}

function matrixOf(matrix: CadMatrix): Matrix4 {
  const cells = Array.from({ length: 16 }, (_, at) => matrix.get(at % 4, Math.floor(at / 4)));
  return new Matrix4().fromArray(cells);
}

/** Blocks within blocks multiply, so a small file can hold billions. This counts without drawing. */
export function refuseIfTooLarge(space: BlockRecord): void {
  const counts = new Map<BlockRecord, number>();

  function countObjects(block: BlockRecord, depth: number): number {
    if (depth > MAX_NESTING) {
      throw new UnusableFile(t("conversion.dwg.nestedTooDeep", { limit: MAX_NESTING }));
    }
    let count = 0;
    for (const entity of block.entities) {
      const inner = blockShownBy(entity);
      const inside = inner ? (counts.get(inner) ?? countObjects(inner, depth + 1)) : 0;
      count += copyCount(entity) * (1 + inside);
    }
    counts.set(block, count);
    return count;
  }

  if (countObjects(space, 0) > MAX_OBJECTS) {
    throw new UnusableFile(t("conversion.dwg.tooManyObjects", { limit: MAX_OBJECTS }));
  }
}
