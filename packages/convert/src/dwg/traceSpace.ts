import { type BlockRecord, type Entity, Insert, MultiLeader } from "@node-projects/acad-ts";
import { Matrix4 } from "three";
import { blockShownBy, copiesOf, cropOf, refuseIfTooLarge } from "./blocks";
import type { Mark } from "./marks";
import { isExternal } from "./omissions";
import { DEFAULT_PEN, type Inheritance, isFrozen, isPlotted, layerOf, penOf } from "./pens";
import type { Placement } from "./placement";
import { traceText } from "./singleLineText";
import { traceShape } from "./traceShape";

export interface Tracing {
  /** The marks of each entity of the space, in the order that they are drawn. */
  objects: Mark[][];
  /** Entities that should show, but can't be drawn. */
  omitted: Entity[];
}

interface Context extends Placement, Inheritance {
  dashScale: number;
  omitted: Entity[];
}

/** Flattens model space or a layout, through all its blocks, into marks. */
export function traceSpace(space: BlockRecord, dashScale: number): Tracing {
  refuseIfTooLarge(space);
  const omitted: Entity[] = [];
  const context = { transform: new Matrix4(), pen: DEFAULT_PEN, layer: null, dashScale, omitted };
  const objects = inDrawOrder(space).map((entity) => traceEntity(entity, context));
  return { objects: objects.filter((marks) => marks.length > 0), omitted };
}

function traceEntity(entity: Entity, parent: Context): Mark[] {
  const layer = layerOf(entity, parent);
  if (entity.isInvisible || isFrozen(layer)) return [];
  if (!isPlotted(layer) && !(entity instanceof Insert)) return [];

  const context = { ...parent, layer, pen: penOf(entity, parent, parent.dashScale) };
  const shape = traceShape(entity, context);
  const block = blockShownBy(entity);
  if (block && !isExternal(block)) return [...(shape ?? []), ...traceBlock(entity, block, context)];
  if (!shape) context.omitted.push(entity);
  return shape ?? [];
}

function traceBlock(entity: Entity, block: BlockRecord, context: Context): Mark[] {
  const contents = inDrawOrder(block);
  const copies = copiesOf(entity, block, context).flatMap((copy): Mark[] => {
    const inside = { ...context, ...copy };
    const marks = contents.flatMap((inner) => traceEntity(inner, inside));
    if (entity instanceof MultiLeader) marks.push(...traceLabels(entity, copy));
    const points = cropOf(entity, copy);
    return points ? [{ kind: "clip", points, marks }] : marks;
  });
  // An insert's attributes are stored where they stand, not in the block's coordinates.
  const attributes = entity instanceof Insert ? [...entity.attributes] : [];
  return [...copies, ...attributes.flatMap((attribute) => traceEntity(attribute, context))];
}

function traceLabels(leader: MultiLeader, copy: Placement): Mark[] {
  return leader.blockAttributes.flatMap(({ attributeDefinition, text }) =>
    attributeDefinition ? traceText(attributeDefinition, copy, text) : [],
  );
}

/** Entities are drawn in the order of their handles, unless DRAWORDER gave them another. */
function inDrawOrder(block: BlockRecord): Entity[] {
  const sorters = [...(block.sortEntitiesTable ?? [])];
  const places = new Map(sorters.map(({ entity, sortHandle }) => [entity, sortHandle]));
  const placeOf = (entity: Entity): number => places.get(entity) ?? entity.handle;
  return [...block.entities].sort((a, b) => placeOf(a) - placeOf(b));
}
