import type { Matrix4 } from "three";

export interface Element {
  /** Opaque text: real ones can be malformed. */
  globalId: string;
  name: string;
}

/** Triangles around their own centre. Equal shapes are one object. */
export interface Shape {
  positions: Float32Array<ArrayBuffer>;
  indices: Uint32Array<ArrayBuffer>;
}

/** Linear red, green, blue and opacity, each 0 to 255. */
export type Colour = [number, number, number, number];

/** One shape of one element, in its place. */
export interface Part {
  elementIndex: number;
  shape: Shape;
  colour: Colour;
  /** To metres, with x east, y up and z south. */
  placement: Matrix4;
}

export interface Model {
  elements: Element[];
  parts: Part[];
  /** Elements that have a body in the file, of which no triangle could be made. */
  notDrawn: number;
}
