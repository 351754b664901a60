export { CONVERSION_TIME_LIMIT_MS, convertInChild } from "./child/convertInChild";
export type { Conversion, ConversionJob, Sheet } from "./conversion";
