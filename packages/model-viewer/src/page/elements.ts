import {
  BufferGeometry,
  InstancedMesh,
  Matrix4,
  Vector3,
  type Intersection,
  type Mesh,
  type Raycaster,
} from "three";
import type { Discipline } from "./loadDiscipline";

// The GLB's one attribute, which GLTFLoader writes in lower case only for vertices.
const VERTEX_FEATURE_ID = "_feature_id_0";
const INSTANCE_FEATURE_ID = "_FEATURE_ID_0";

export interface FoundElement {
  discipline: Discipline;
  index: number;
}

export function elementWithId(disciplines: Discipline[], globalId: string): FoundElement | null {
  for (const discipline of disciplines) {
    const index = discipline.elements.findIndex((element) => element.globalId === globalId);
    if (index >= 0) return { discipline, index };
  }
  return null;
}

export function firstElementAlong(
  disciplines: Discipline[],
  ray: Raycaster,
  cutMetres: number,
): FoundElement | null {
  const meshes = disciplines.flatMap((discipline) => discipline.meshes);
  const hit = ray.intersectObjects<Mesh>(meshes, false).find(({ point }) => point.y <= cutMetres);
  const discipline = disciplines.find(({ group }) => group === hit?.object.parent);
  return hit && discipline ? { discipline, index: featureIdOf(hit) } : null;
}

function featureIdOf({ object, instanceId, face }: Intersection<Mesh>): number {
  return instanceId === undefined
    ? object.geometry.getAttribute(VERTEX_FEATURE_ID).getX(face?.a ?? 0)
    : object.geometry.getAttribute(INSTANCE_FEATURE_ID).getX(instanceId);
}

/** A copy of the element's triangles, measured from its discipline's origin. */
export function geometryOf({ discipline, index }: FoundElement): BufferGeometry {
  const corners = discipline.meshes.flatMap((mesh) =>
    mesh instanceof InstancedMesh ? instancedCorners(mesh, index) : mergedCorners(mesh, index),
  );
  return new BufferGeometry().setFromPoints(corners);
}

function mergedCorners(mesh: Mesh, featureId: number): Vector3[] {
  const featureIds = mesh.geometry.getAttribute(VERTEX_FEATURE_ID);
  return cornersWhere(mesh, (vertex) => featureIds.getX(vertex) === featureId);
}

function instancedCorners(mesh: InstancedMesh, featureId: number): Vector3[] {
  const featureIds = [...mesh.geometry.getAttribute(INSTANCE_FEATURE_ID).array];
  return featureIds.flatMap((id, instance) => {
    if (id !== featureId) return [];
    const placement = new Matrix4();
    mesh.getMatrixAt(instance, placement);
    return cornersWhere(mesh, () => true).map((corner) => corner.applyMatrix4(placement));
  });
}

function cornersWhere({ geometry }: Mesh, isWanted: (vertex: number) => boolean): Vector3[] {
  const positions = geometry.getAttribute("position");
  const vertices = geometry.index?.array.filter(isWanted) ?? [];
  return Array.from(vertices, (vertex) => new Vector3().fromBufferAttribute(positions, vertex));
}
