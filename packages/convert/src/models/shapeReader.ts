import { createHash } from "node:crypto";
import { MeshoptEncoder } from "meshoptimizer/encoder";
import { MeshoptSimplifier } from "meshoptimizer/simplifier";
import type { IfcFile } from "./ifcFile";
import type { Shape } from "./model";

/** web-ifc gives each vertex as a position, then a normal. */
const NUMBERS_PER_VERTEX = 6;

/**
 * Reads shapes, giving the same object for equal ones. They are compared by content, since
 * exporters repeat a shape under many ids and an opening changes a shape but not its id.
 */
export async function shapeReader(ifc: IfcFile): Promise<(geometryId: number) => Shape | null> {
  await Promise.all([MeshoptEncoder.ready, MeshoptSimplifier.ready]);
  const shapes = new Map<string, Shape | null>();

  return (geometryId) => {
    const geometry = ifc.api.GetGeometry(ifc.modelId, geometryId);
    const vertices = ifc.api.GetVertexArray(geometry.GetVertexData(), geometry.GetVertexDataSize());
    const indices = ifc.api.GetIndexArray(geometry.GetIndexData(), geometry.GetIndexDataSize());
    geometry.delete();

    const content = createHash("sha1").update(vertices).update(indices).digest("base64");
    const shape = shapes.get(content) ?? weld(vertices, indices);
    shapes.set(content, shape);
    return shape;
  };
}

/** The viewer shades flat, so normals go, and the corners that faces share become one vertex. */
function weld(vertices: Float32Array, sourceIndices: Uint32Array): Shape | null {
  if (sourceIndices.length === 0) return null;
  const firstAtPosition = MeshoptSimplifier.generatePositionRemap(vertices, NUMBERS_PER_VERTEX);
  const indices = sourceIndices.map((index) => firstAtPosition[index] ?? 0);
  // This renumbers the indices in place. A vertex that is no longer used maps past the count.
  const [newIndices, vertexCount] = MeshoptEncoder.reorderMesh(indices, true, true);

  const positions = new Float32Array(vertexCount * 3);
  newIndices.forEach((newIndex, oldIndex) => {
    const start = oldIndex * NUMBERS_PER_VERTEX;
    if (newIndex < vertexCount) positions.set(vertices.subarray(start, start + 3), newIndex * 3);
  });
  return positions.every(Number.isFinite) ? { positions, indices } : null;
}
