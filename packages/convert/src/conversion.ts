import type { Size } from "@plumbmark/shared";

export interface ConversionJob {
  kind: "drawing" | "mapLayer";
  /** The uploaded file. Its content tells its format; its name tells nothing. */
  inputPath: string;
  /** An empty folder for the results. The caller removes it. */
  outputDir: string;
  /** The operator's Revit converter: an argument list with {input} and {output}. */
  rvtToIfcCommand: string[] | null;
}

export interface Sheet extends Size {
  /** A zip of tiles, named as tilePath in @plumbmark/shared says. */
  archivePath: string;
  /** What wasn't drawn, in words for the viewer. */
  warnings: string[];
}

export type Conversion =
  | { outcome: "sheets"; format: "pdf" | "jpg" | "png" | "dwg"; sheets: Sheet[] }
  | {
      outcome: "model";
      format: "ifc" | "rvt";
      glbPath: string;
      origin: [number, number, number];
      warnings: string[];
    }
  | { outcome: "shapes"; geoJsonPath: string }
  /** The message names the cause, for the person who uploaded the file. */
  | { outcome: "failed"; message: string };

/** The file can't be converted. The message is for the person who uploaded it. */
export class UnusableFile extends Error {}
