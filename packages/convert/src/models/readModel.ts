import { LIMITS } from "@plumbmark/shared/limits";
import { t } from "@plumbmark/shared/texts";
import { Color, Matrix4, SRGBColorSpace } from "three";
import type { FlatMesh, PlacedGeometry } from "web-ifc";
import { UnusableFile } from "../conversion";
import { linesOfClass, type IfcFile } from "./ifcFile";
import { readMapConversion } from "./mapConversion";
import type { Colour, Element, Model, Part } from "./model";
import { shapeReader } from "./shapeReader";
import { webIfc } from "./webIfc";

const MAX_TRIANGLES = 30_000_000;
const UNSTYLED_COLOUR: Colour = [180, 180, 176, 255];
/** Glass is often exported as wholly clear, and must still be seen to be tapped. */
const MIN_OPACITY = 0.25;

export async function readModel(ifc: IfcFile): Promise<Model> {
  const readShape = await shapeReader(ifc);
  const toMap = readMapConversion(ifc);
  const elementsByLine = readElements(ifc);
  const lines = [...elementsByLine.keys()];
  const parts: Part[] = [];
  let triangles = 0;

  ifc.api.StreamMeshes(ifc.modelId, lines, (mesh, elementIndex) => {
    for (const geometry of geometriesOf(mesh)) {
      const shape = readShape(geometry.geometryExpressID);
      if (!shape || !geometry.flatTransformation.every(Number.isFinite)) continue;
      const placement = new Matrix4().fromArray(geometry.flatTransformation).premultiply(toMap);
      parts.push({ elementIndex, shape, placement, colour: colourOf(geometry) });
      triangles += shape.indices.length / 3;
    }
    if (triangles > MAX_TRIANGLES) {
      throw new UnusableFile(t("models.tooDetailed", { millions: MAX_TRIANGLES / 1e6 }));
    }
  });

  const drawn = new Set(parts.map((part) => part.elementIndex));
  const notDrawn = lines.filter((line, index) => !drawn.has(index) && hasBody(ifc, line)).length;
  return { elements: [...elementsByLine.values()], parts, notDrawn };
}

/** A wall that is split into layers keeps only its axis, and its layers are drawn instead. */
function hasBody({ api, modelId }: IfcFile, line: number): boolean {
  const { Representation } = api.GetLine(modelId, line);
  const { Representations } = api.GetLine(modelId, Representation.value) ?? {};
  // A shape that the file has lost counts as missing.
  if (!Representations) return true;
  return Representations.some(
    ({ value }: { value: number }) =>
      api.GetLine(modelId, value)?.RepresentationIdentifier?.value === "Body",
  );
}

/** What is built, and the terrain. Rooms, zones and openings would hide it. */
function readElements(ifc: IfcFile): Map<number, Element> {
  const linesOf = (classes: number[]): number[] =>
    classes.flatMap((ifcClass) => linesOfClass(ifc, ifcClass));
  const unbuilt = new Set(linesOf([webIfc.IFCFEATUREELEMENTSUBTRACTION, webIfc.IFCVIRTUALELEMENT]));
  const elements = new Map<number, Element>();

  for (const line of linesOf([webIfc.IFCELEMENT, webIfc.IFCPROXY, webIfc.IFCSITE])) {
    if (unbuilt.has(line)) continue;
    const { type, arguments: attributes } = ifc.api.GetRawLineData(ifc.modelId, line);
    const [globalId, , name, , , , representation] = attributes;
    if (!representation) continue;
    elements.set(line, {
      globalId: textOf(globalId),
      name: textOf(name) || ifc.api.GetNameFromTypeCode(type),
    });
  }
  return elements;
}

/** As a task would store it, so that the task finds its element again. */
function textOf(attribute: { value: unknown } | null): string {
  return String(attribute?.value ?? "")
    .slice(0, LIMITS.nameLength)
    .trim();
}

function geometriesOf({ geometries }: FlatMesh): PlacedGeometry[] {
  return Array.from({ length: geometries.size() }, (_, index) => geometries.get(index));
}

function colourOf({ color, hasColor }: PlacedGeometry): Colour {
  if (!hasColor) return UNSTYLED_COLOUR;
  const { r, g, b } = new Color().setRGB(color.x, color.y, color.z, SRGBColorSpace);
  return [toByte(r), toByte(g), toByte(b), toByte(Math.max(color.w, MIN_OPACITY))];
}

function toByte(fraction: number): number {
  return Math.round(Math.min(fraction, 1) * 255);
}
