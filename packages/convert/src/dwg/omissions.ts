import {
  type BlockRecord,
  BlockTypeFlags,
  type Entity,
  Insert,
  ModelerGeometry,
  Ole2Frame,
  ProxyEntity,
  RasterImage,
  UnderlayEntity,
  UnknownEntity,
  Wall,
} from "@node-projects/acad-ts";
import { t } from "@plumbmark/shared/texts";

type Kind = "pictures" | "solids" | "custom" | "other";

export function isExternal(block: BlockRecord): boolean {
  return (block.blockFlags & (BlockTypeFlags.XRef | BlockTypeFlags.XRefOverlay)) !== 0;
}

/** A sentence for each kind of thing that wasn't drawn. */
export function describeOmissions(omitted: Entity[]): string[] {
  const references = new Set<string>();
  const counts = new Map<Kind, number>();
  for (const entity of omitted) {
    const block = entity instanceof Insert ? entity.block : null;
    const kind = kindOf(entity);
    if (block && isExternal(block)) references.add(block.name);
    else counts.set(kind, (counts.get(kind) ?? 0) + 1);
  }

  const sentences = [...counts].map(([kind, count]) => t(`conversion.notShown.${kind}`, { count }));
  if (references.size === 0) return sentences;
  const names = [...references].join(", ");
  return [t("conversion.notShown.references", { count: references.size, names }), ...sentences];
}

function kindOf(entity: Entity): Kind {
  if ([RasterImage, UnderlayEntity, Ole2Frame].some((type) => entity instanceof type))
    return "pictures";
  if ([ProxyEntity, UnknownEntity, Wall].some((type) => entity instanceof type)) return "custom";
  return entity instanceof ModelerGeometry ? "solids" : "other";
}
