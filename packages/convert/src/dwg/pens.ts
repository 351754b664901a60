import {
  type Color,
  type Entity,
  type Layer,
  LayerFlags,
  LineType,
  LineWeightType,
} from "@node-projects/acad-ts";
import type { Pen, Rgb } from "./marks";

/** Colour 7 is whichever of black and white stands out from the background. */
const FOREGROUND_INDEX = 7;
export const DEFAULT_PEN: Pen = { colour: [0, 0, 0], weight: 0.25, dashes: [] };

/** What the entities of a block take from the insert that shows it. */
export interface Inheritance {
  layer: Layer | null;
  pen: Pen;
}

export function layerOf(entity: Entity, parent: Inheritance): Layer {
  return entity.layer.name === "0" ? (parent.layer ?? entity.layer) : entity.layer;
}

/** Freezing hides a whole insert. Turning its layer off hides only the parts on that layer. */
export function isFrozen(layer: Layer): boolean {
  return (layer.layerFlags & LayerFlags.Frozen) !== 0;
}

export function isPlotted(layer: Layer): boolean {
  return layer.isOn && layer.plotFlag;
}

export function penOf(entity: Entity, parent: Inheritance, dashScale: number): Pen {
  const layer = layerOf(entity, parent);
  return {
    colour: colourOf(entity.bookColor?.color ?? entity.color, layer, parent.pen),
    weight: weightOf(entity.lineWeight, layer, parent.pen),
    dashes: dashesOf(entity.lineType, layer, parent.pen, dashScale * entity.lineTypeScale),
  };
}

function colourOf(own: Color, layer: Layer, blockPen: Pen): Rgb {
  if (own.isByBlock) return blockPen.colour;
  const colour = own.isByLayer ? layer.color : own;
  return colour.index === FOREGROUND_INDEX ? DEFAULT_PEN.colour : colour.getRgb();
}

function weightOf(own: LineWeightType, layer: Layer, blockPen: Pen): number {
  if (own === LineWeightType.ByBlock) return blockPen.weight;
  const hundredths = own === LineWeightType.ByLayer ? layer.lineWeight : own;
  return hundredths >= 0 ? hundredths / 100 : DEFAULT_PEN.weight;
}

function dashesOf(own: LineType, layer: Layer, blockPen: Pen, scale: number): number[] {
  if (isNamed(own, LineType.byBlockName)) return blockPen.dashes;
  const lineType = isNamed(own, LineType.byLayerName) ? layer.lineType : own;
  return lineType?.segments.map((segment) => segment.length * scale) ?? [];
}

function isNamed(lineType: LineType, name: string): boolean {
  return lineType.name.toLowerCase() === name.toLowerCase();
}
