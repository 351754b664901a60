import type { LatLng } from "@plumbmark/shared";
import sharp from "sharp";
import { onGround } from "../demo/ground";
import { BUILDING } from "../demo/layout";
import { groundOf, TILE_PIXELS, type TileNumber } from "./grid";

// A made-up harbour, in metres east and south of the demo building's north-west corner.
const CORNER: LatLng = onGround({ x: 0, y: 0 });

const TOWN = `
  <pattern id="block" x="-28" y="-22" width="80" height="60" patternUnits="userSpaceOnUse">
    <rect width="80" height="60" fill="#fff"/><rect x="4" y="4" width="72" height="52" rx="2" fill="#ebe8e0"/>
    <path d="M8 8h38v13H21v31H8zM52 8h20v28H52zM28 41h44v11H28z" fill="#d5cfc4" stroke="#bbb3a5" stroke-width="0.3"/>
  </pattern>
  <rect x="-828" y="-622" width="1680" height="660" fill="url(#block)"/>`;

const QUAY = `
  <rect x="-828" y="28" width="1680" height="600" fill="#b5d6e8"/>
  <path d="M-828 24H852v6H40v34h-5V30H-30v46h-6V30H-828z" fill="#dedbd3" stroke="#9aa3a8" stroke-width="0.3"/>
  <path d="M2 32h13q4 0 6 2.2q-2 2.2-6 2.2H2z" fill="#fff" stroke="#7d8f9b" stroke-width="0.2"/>
  <rect x="6" y="33.1" width="6" height="2.2" rx="0.5" fill="#c9d3d9"/>`;

const TREES = [-14, -6, 2, 10, 18, 26, 34].map(
  (x) => `<circle cx="${x}" cy="-13" r="2" fill="#a9c99a"/>`,
);

const PLOT = `
  <rect x="-24" y="-18" width="72" height="44" rx="2" fill="#f1ead8"/>
  <rect x="-20" y="-16" width="64" height="6" rx="1" fill="#d3e5c4"/>${TREES.join("")}
  <rect width="${BUILDING.width}" height="${BUILDING.height}" fill="#d9b99b" stroke="#94714f" stroke-width="0.3"/>`;

const PIPES_AND_CABLES = `
  <g fill="none" stroke-width="0.4">
    <path d="M-828-24H852M6-24V0" stroke="#0284c7"/>
    <path d="M-828-22H852M10-22V0M20 16V30" stroke="#15803d"/>
    <path d="M-828-20H852M28-20V6H24" stroke="#c2410c" stroke-dasharray="1.5 0.8"/>
  </g>`;

export const LAYERS = [
  { name: "harbour", title: "Harbour map", picture: TOWN + PLOT + QUAY },
  { name: "pipes", title: "Pipes and cables", picture: PIPES_AND_CABLES },
];

export function drawTile(picture: string, tile: TileNumber): Promise<Buffer> {
  const { x, y, width, height } = groundOf(tile, CORNER);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PIXELS}" height="${TILE_PIXELS}"
    viewBox="${x} ${y} ${width} ${height}">${picture}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
