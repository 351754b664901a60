import type { Layer, TileMatrix, TileMatrixSet } from "./capabilitiesDocument";

const WEB_MERCATOR_CODE = /\b(3857|3785|900913|102100|102113)$/;
const HALF_WORLD_METRES = 20_037_508.34;
/** WMTS states scales for a pixel of 0.28 mm. */
const PIXEL_METRES = 0.00028;
const MAX_ZOOM = 30;

interface Level {
  zoom: number;
  id: string;
}

/** A layer's levels in one matrix set that match the map's own tiles. */
export interface Grid {
  setId: string;
  levels: Level[];
}

/** Levels in a row whose ids are the same prefix and then the zoom. */
export interface ZoomRange {
  setId: string;
  idPrefix: string;
  minZoom: number;
  maxZoom: number;
}

export function mercatorGrids(layer: Layer, sets: TileMatrixSet[]): Grid[] {
  return layer.TileMatrixSetLink.flatMap((link) => {
    const set = sets.find(({ Identifier }) => Identifier === link.TileMatrixSet);
    if (!set || !WEB_MERCATOR_CODE.test(set.SupportedCRS)) return [];

    const all = set.TileMatrix.flatMap((matrix) => levelOf(matrix) ?? []);
    const limits = link.TileMatrixSetLimits?.TileMatrixLimits ?? [];
    const listed = all.filter(({ id }) => limits.some(({ TileMatrix }) => TileMatrix === id));
    const levels = listed.length > 0 ? listed : all;
    return levels.length > 0 ? { setId: set.Identifier, levels } : [];
  });
}

/**
 * The range that a {z} template can name and that reaches closest, since a site is small.
 * Of ids padded to two digits, that is zoom 10 and up.
 */
export function closestZoomRange(grids: Grid[]): ZoomRange | undefined {
  return grids.flatMap(zoomRanges).sort((a, b) => b.maxZoom - a.maxZoom)[0];
}

function zoomRanges({ setId, levels }: Grid): ZoomRange[] {
  const numbered = levels.filter(({ id, zoom }) => Number(/\d{1,3}$/.exec(id)?.[0]) === zoom);
  const ranges: ZoomRange[] = [];
  for (const { id, zoom } of numbered.sort((a, b) => a.zoom - b.zoom)) {
    const idPrefix = id.slice(0, -String(zoom).length);
    const range = ranges.at(-1);
    if (range?.idPrefix === idPrefix && range.maxZoom === zoom - 1) range.maxZoom = zoom;
    else ranges.push({ setId, idPrefix, minZoom: zoom, maxZoom: zoom });
  }
  return ranges;
}

/** The map's tiles start at the world's top left corner, and halve at each zoom. */
function levelOf(matrix: TileMatrix): Level | null {
  const [left = 0, top = 0] = matrix.TopLeftCorner;
  const startsAtCorner = Math.hypot(left + HALF_WORLD_METRES, top - HALF_WORLD_METRES) < 1;
  const tileMetres = matrix.ScaleDenominator * PIXEL_METRES * matrix.TileWidth;
  const exactZoom = Math.log2((2 * HALF_WORLD_METRES) / tileMetres);
  const zoom = Math.min(Math.max(Math.round(exactZoom), 0), MAX_ZOOM);
  const fits = Math.abs(exactZoom - zoom) < 0.001 && matrix.TileWidth === matrix.TileHeight;
  return startsAtCorner && fits ? { zoom, id: matrix.Identifier } : null;
}
