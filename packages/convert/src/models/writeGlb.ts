import {
  Document,
  NodeIO,
  type Accessor,
  type GLTF,
  type Mesh,
  type Node,
  type TypedArray,
} from "@gltf-transform/core";
import { EXTMeshGPUInstancing, EXTMeshoptCompression } from "@gltf-transform/extensions";
import { MeshoptEncoder } from "meshoptimizer/encoder";
import { decompose, intoBatches, isSeeThrough, type Batch } from "./batches";
import { mainExtent } from "./extent";
import { mergeParts, type MergedParts } from "./mergeParts";
import type { Model, Part } from "./model";

/** On each vertex or instance: its element's index in the scene's `elements`. */
const FEATURE_ID = "_FEATURE_ID_0";

type Triangles = MergedParts | Omit<MergedParts, "elementIndices">;

export async function writeGlb({ elements, parts }: Model, path: string): Promise<void> {
  const document = new Document();
  document.createBuffer();
  document.createExtension(EXTMeshoptCompression).setRequired(true);

  const { min, max } = mainExtent(parts);
  const scene = document.createScene().setExtras({ elements, extent: [...min, ...max] });
  for (const batch of intoBatches(parts)) scene.addChild(batchNode(document, batch));
  document.getRoot().setDefaultScene(scene);

  await new NodeIO()
    .registerExtensions([EXTMeshGPUInstancing, EXTMeshoptCompression])
    .registerDependencies({ "meshopt.encoder": MeshoptEncoder })
    .write(path, document);
}

function batchNode(document: Document, batch: Batch): Node {
  if (batch.kind === "instanced") return instancedNode(document, batch.original, batch.parts);
  const mesh = createMesh(document, mergeParts(batch.parts), batch.parts.some(isSeeThrough));
  return document.createNode().setMesh(mesh);
}

function instancedNode(document: Document, original: Part, parts: Part[]): Node {
  const unplaced = { ...original.shape, colours: mergeParts([original]).colours };
  const placements = parts.map((part) => decompose(part.placement));
  const floats = (type: GLTF.AccessorType, values: number[]): Accessor =>
    createAccessor(document, type, new Float32Array(values));
  const positions = placements.flatMap(([position]) => [...position]);
  const rotations = placements.flatMap(([, rotation]) => [...rotation]);
  const scales = placements.flatMap(([, , scale]) => [...scale]);
  const elementIndices = parts.map((part) => part.elementIndex);

  const instances = document
    .createExtension(EXTMeshGPUInstancing)
    .setRequired(true)
    .createInstancedMesh()
    .setAttribute("TRANSLATION", floats("VEC3", positions))
    .setAttribute("ROTATION", floats("VEC4", rotations))
    .setAttribute("SCALE", floats("VEC3", scales))
    .setAttribute(FEATURE_ID, floats("SCALAR", elementIndices));
  return document
    .createNode()
    .setMesh(createMesh(document, unplaced, isSeeThrough(original)))
    .setExtension(EXTMeshGPUInstancing.EXTENSION_NAME, instances);
}

function createMesh(document: Document, triangles: Triangles, seeThrough: boolean): Mesh {
  const material = document
    .createMaterial()
    .setAlphaMode(seeThrough ? "BLEND" : "OPAQUE")
    .setDoubleSided(true)
    .setMetallicFactor(0);
  const primitive = document
    .createPrimitive()
    .setMaterial(material)
    .setIndices(createAccessor(document, "SCALAR", triangles.indices))
    .setAttribute("POSITION", createAccessor(document, "VEC3", triangles.positions))
    .setAttribute(
      "COLOR_0",
      createAccessor(document, "VEC4", triangles.colours).setNormalized(true),
    );
  if ("elementIndices" in triangles) {
    primitive.setAttribute(
      FEATURE_ID,
      createAccessor(document, "SCALAR", triangles.elementIndices),
    );
  }
  return document.createMesh().addPrimitive(primitive);
}

function createAccessor(document: Document, type: GLTF.AccessorType, array: TypedArray): Accessor {
  return document.createAccessor().setType(type).setArray(array);
}
