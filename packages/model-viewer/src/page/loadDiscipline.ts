import { Box3, EdgesGeometry, InstancedMesh, LineSegments, Mesh, type Group } from "three";
import { MeshoptDecoder } from "three/addons/libs/meshopt_decoder.module.js";
import { GLTFLoader } from "three/addons/loaders/GLTFLoader.js";
import type { PageDiscipline } from "../messages";
import { MATERIALS } from "./look";

/** Finding the edges of more would keep a phone busy for seconds. */
const MAX_OUTLINED_TRIANGLES = 150_000;
const CREASE_DEGREES = 35;

export interface Discipline {
  id: string;
  /** Stands at the discipline's origin. three.js takes the camera off it in doubles. */
  group: Group;
  meshes: Mesh[];
  /** In the order of the meshes' feature ids. */
  elements: { globalId: string; name: string }[];
  extent: Box3;
}

export async function loadDiscipline({
  id,
  scriptFile,
  origin,
}: PageDiscipline): Promise<Discipline> {
  const glb = decodeBase64(await runModelScript(scriptFile));
  const { scene: group } = await new GLTFLoader()
    .setMeshoptDecoder(MeshoptDecoder)
    .parseAsync(glb, "");
  group.position.fromArray(origin);
  group.updateMatrixWorld();

  const meshes = group.children.filter((child) => child instanceof Mesh);
  for (const mesh of meshes) {
    mesh.material = mesh.material.transparent ? MATERIALS.glass : MATERIALS.solid;
  }
  addOutlines(meshes.filter((mesh) => !(mesh instanceof InstancedMesh)));

  const extent = new Box3().setFromArray(group.userData.extent).translate(group.position);
  return { id, group, meshes, elements: group.userData.elements, extent };
}

function runModelScript(scriptFile: string): Promise<string> {
  const script = document.createElement("script");
  script.src = scriptFile;
  return new Promise<string>((resolve, reject) => {
    script.onload = () => resolve(script.dataset.glb ?? "");
    script.onerror = () => reject(new Error(`${scriptFile} could not be read.`));
    document.head.append(script);
  }).finally(() => script.remove());
}

function decodeBase64(base64: string): ArrayBuffer {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index)).buffer;
}

function addOutlines(meshes: Mesh[]): void {
  const corners = meshes.reduce((sum, mesh) => sum + (mesh.geometry.index?.count ?? 0), 0);
  if (corners / 3 > MAX_OUTLINED_TRIANGLES) return;
  for (const mesh of meshes) {
    mesh.add(new LineSegments(new EdgesGeometry(mesh.geometry, CREASE_DEGREES), MATERIALS.outline));
  }
}
