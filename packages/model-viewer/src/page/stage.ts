import {
  MathUtils,
  PerspectiveCamera,
  Plane,
  Raycaster,
  Sphere,
  Vector2,
  Vector3,
  WebGLRenderer,
  type Box3,
  type Scene,
} from "three";
import { OrbitControls } from "three/addons/controls/OrbitControls.js";
import { litScene } from "./look";
import { onTap } from "./onTap";

const FIELD_OF_VIEW_DEGREES = 45;
const MAX_PIXEL_RATIO = 2;
const SIGHT_METRES = 50_000;
/** A small element is framed with enough of its surroundings to tell where it is. */
const MIN_FRAMED_RADIUS = 2.5;

/** The canvas, the camera and the gestures. It knows nothing of models. */
export interface Stage {
  scene: Scene;
  /** Nothing is drawn unless this is called, which spares the battery. */
  redraw(): void;
  frame(box: Box3, from: Vector3): void;
  cutAbove(metres: number): void;
  onTap(handle: (ray: Raycaster) => void): void;
}

export function createStage(): Stage {
  const renderer = new WebGLRenderer({ antialias: true });
  const canvas = document.body.appendChild(renderer.domElement);
  const scene = litScene();
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);
  const controls = new OrbitControls(camera, canvas);
  controls.zoomToCursor = true;
  controls.minDistance = 0.5;
  let requestedFrame = 0;

  function redraw(): void {
    cancelAnimationFrame(requestedFrame);
    requestedFrame = requestAnimationFrame(draw);
  }

  function draw(): void {
    // The further the near plane, the better thin layers are told apart.
    camera.near = controls.getDistance() / 100;
    camera.far = controls.getDistance() + SIGHT_METRES;
    camera.updateProjectionMatrix();
    renderer.render(scene, camera);
  }

  function fitWindow(): void {
    renderer.setDrawingBufferSize(
      innerWidth,
      innerHeight,
      Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
    );
    // A web view has no size until it is laid out.
    camera.aspect = Math.max(innerWidth, 1) / Math.max(innerHeight, 1);
    camera.updateProjectionMatrix();
    redraw();
  }

  function frame(box: Box3, from: Vector3): void {
    const { center, radius } = box.getBoundingSphere(new Sphere());
    const halfHeight = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
    const halfAngle = Math.atan(halfHeight * Math.min(1, camera.aspect));
    const distance = Math.max(radius, MIN_FRAMED_RADIUS) / Math.sin(halfAngle);
    camera.position.copy(from).setLength(distance).add(center);
    controls.target.copy(center);
    controls.update();
  }

  function cutAbove(metres: number): void {
    renderer.clippingPlanes = metres < Infinity ? [new Plane(new Vector3(0, -1, 0), metres)] : [];
  }

  function rayThrough({ clientX, clientY }: PointerEvent): Raycaster {
    const point = new Vector2((clientX / innerWidth) * 2 - 1, 1 - (clientY / innerHeight) * 2);
    const ray = new Raycaster();
    camera.updateMatrixWorld();
    ray.setFromCamera(point, camera);
    return ray;
  }

  controls.addEventListener("change", redraw);
  canvas.addEventListener("webglcontextrestored", redraw);
  window.addEventListener("resize", fitWindow);
  fitWindow();

  return {
    scene,
    redraw,
    frame,
    cutAbove,
    onTap: (handle) => onTap(canvas, (event) => handle(rayThrough(event))),
  };
}
