import { Vector3 } from "three";
import { vertexCount } from "./batches";
import type { Part } from "./model";

/** Half a millimetre. A power of two leaves zero bits in each number, which compress well. */
const STEPS_PER_METRE = 2048;

export interface MergedParts {
  positions: Float32Array<ArrayBuffer>;
  colours: Uint8Array<ArrayBuffer>;
  /** For each vertex. Floats, because glTF allows no 32-bit integers in an attribute. */
  elementIndices: Float32Array<ArrayBuffer>;
  indices: Uint32Array<ArrayBuffer>;
}

export function mergeParts(parts: Part[]): MergedParts {
  const vertices = parts.reduce((sum, part) => sum + vertexCount(part), 0);
  const corners = parts.reduce((sum, part) => sum + part.shape.indices.length, 0);
  const positions = new Float32Array(vertices * 3);
  const colours = new Uint8Array(vertices * 4);
  const elementIndices = new Float32Array(vertices);
  const indices = new Uint32Array(corners);

  const point = new Vector3();
  let vertex = 0;
  let corner = 0;
  for (const { shape, placement, colour, elementIndex } of parts) {
    for (const index of shape.indices) indices[corner++] = vertex + index;
    for (let offset = 0; offset < shape.positions.length; offset += 3) {
      point.fromArray(shape.positions, offset).applyMatrix4(placement);
      point.multiplyScalar(STEPS_PER_METRE).round().divideScalar(STEPS_PER_METRE);
      point.toArray(positions, vertex * 3);
      colours.set(colour, vertex * 4);
      elementIndices[vertex++] = elementIndex;
    }
  }
  return { positions, colours, elementIndices, indices };
}
