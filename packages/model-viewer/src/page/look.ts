import {
  Color,
  DirectionalLight,
  DoubleSide,
  HemisphereLight,
  LineBasicMaterial,
  MeshBasicMaterial,
  MeshLambertMaterial,
  Scene,
} from "three";

const GROUND = "#f3f4f6";
const INK = "#111827";
/** Even black keeps its outlines visible. */
const DARKEST_SURFACE = "#383838";
const HIGHLIGHT = "#2563eb";

const SURFACE = {
  vertexColors: true,
  flatShading: true,
  side: DoubleSide,
  emissive: DARKEST_SURFACE,
  // Pushed slightly back, so that outlines and the highlight win over the surface.
  polygonOffset: true,
  polygonOffsetFactor: 1,
  polygonOffsetUnits: 1,
};

export const MATERIALS = {
  solid: new MeshLambertMaterial(SURFACE),
  glass: new MeshLambertMaterial({ ...SURFACE, transparent: true, depthWrite: false }),
  outline: new LineBasicMaterial({ color: INK, transparent: true, opacity: 0.35 }),
  highlight: new MeshLambertMaterial({ color: HIGHLIGHT, flatShading: true, side: DoubleSide }),
  /** Shows the highlighted element through whatever stands in front of it. */
  highlightBehind: new MeshBasicMaterial({
    color: HIGHLIGHT,
    transparent: true,
    opacity: 0.3,
    depthTest: false,
  }),
};

/** Lit so that floors are brightest, and walls that meet at a corner differ. */
export function litScene(): Scene {
  const sun = new DirectionalLight("white", 1.2);
  sun.position.set(0.35, 1, 0.8);
  const backLight = new DirectionalLight("white", 0.5);
  backLight.position.set(-0.3, 0, -1);

  const scene = new Scene().add(new HemisphereLight("white", "darkgray", 1.8), sun, backLight);
  scene.background = new Color(GROUND);
  return scene;
}
