import { NodeIO, type Node } from "@gltf-transform/core";
import { ALL_EXTENSIONS, type InstancedMesh } from "@gltf-transform/extensions";
import type { Conversion } from "@plumbmark/convert";
import { MeshoptDecoder } from "meshoptimizer";
import { Box3, Matrix4, Quaternion, Vector3 } from "three";

export interface DrawnElement {
  globalId: string;
  name: string;
  /** Opposite corners of its box: metres east, north and up, to the centimetre. */
  from: number[];
  to: number[];
}

/** Reads a converted model back, and gives the elements that have triangles in it. */
export async function drawnElements(conversion: Conversion): Promise<DrawnElement[]> {
  if (conversion.outcome !== "model") throw new Error(JSON.stringify(conversion));
  const document = await new NodeIO()
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({ "meshopt.decoder": MeshoptDecoder })
    .read(conversion.glbPath);
  const scene = document.getRoot().listScenes()[0];
  const elements = scene.getExtras().elements as DrawnElement[];
  const origin = new Vector3(...conversion.origin);

  const boxes = new Map<number, Box3>();
  for (const { featureId, point } of scene.listChildren().flatMap(verticesOf)) {
    boxes.set(featureId, (boxes.get(featureId) ?? new Box3()).expandByPoint(point.add(origin)));
  }
  return Array.from(boxes, ([featureId, { min, max }]) => ({
    ...elements[featureId],
    from: [min.x, -max.z, min.y].map(toCentimetre),
    to: [max.x, -min.z, max.y].map(toCentimetre),
  }));
}

function verticesOf(node: Node) {
  const primitive = node.getMesh()?.listPrimitives()[0];
  const points = valuesOf(primitive, "POSITION").map((position) => new Vector3(...position));
  const instances = node.getExtension<InstancedMesh>("EXT_mesh_gpu_instancing");
  const featureIds = valuesOf(instances ?? primitive, "_FEATURE_ID_0").flat();
  if (!instances) return points.map((point, vertex) => ({ featureId: featureIds[vertex], point }));

  const [positions, rotations, scales] = ["TRANSLATION", "ROTATION", "SCALE"].map((name) =>
    valuesOf(instances, name),
  );
  return featureIds.flatMap((featureId, instance) => {
    const placement = new Matrix4().compose(
      new Vector3(...positions[instance]),
      new Quaternion(...rotations[instance]),
      new Vector3(...scales[instance]),
    );
    return points.map((point) => ({ featureId, point: point.clone().applyMatrix4(placement) }));
  });
}

function valuesOf(
  owner: Pick<InstancedMesh, "getAttribute"> | undefined,
  name: string,
): number[][] {
  const accessor = owner?.getAttribute(name);
  if (!accessor) throw new Error(`The model has no ${name}.`);
  return Array.from({ length: accessor.getCount() }, (_, index) => accessor.getElement(index, []));
}

function toCentimetre(metres: number): number {
  return Math.round(metres * 100) / 100 || 0;
}
