export { convertInChild } from "./child/convertInChild";
export type { Conversion, ConversionJob, Sheet } from "./conversion";
export { TILE_FORMATS } from "./sheets/tileFormats";
