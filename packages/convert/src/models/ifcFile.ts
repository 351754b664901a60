import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { LIMITS } from "@plumbmark/shared/limits";
import { t } from "@plumbmark/shared/texts";
import type { IfcAPI } from "web-ifc";
import { UnusableFile } from "../conversion";
import { webIfc } from "./webIfc";

const END_MARK = "END-ISO-10303-21";
/** A signature or padding may follow the end mark. */
const TAIL_BYTES = 64 * 1024;

export interface IfcFile {
  api: IfcAPI;
  modelId: number;
}

/** web-ifc reads the file in pieces, and may come back for one, so it stays open meanwhile. */
export async function withIfcFile<Result>(
  path: string,
  read: (ifc: IfcFile) => Promise<Result>,
): Promise<Result> {
  const api = new webIfc.IfcAPI();
  await api.Init();
  api.SetLogLevel(webIfc.LogLevel.LOG_LEVEL_OFF);
  const file = openSync(path, "r");
  try {
    refuseOversizedOrCutOff(file);
    const modelId = api.OpenModelFromCallback((offset, size) => readPiece(file, offset, size));
    if (modelId < 0) throw new UnusableFile(t("models.unreadable"));
    refuseUnlessOneProject({ api, modelId });
    return await read({ api, modelId });
  } catch (error) {
    if (error instanceof UnusableFile) throw error;
    // web-ifc reports a malformed file with a bare WebAssembly exception.
    throw new UnusableFile(t("models.unreadable"), { cause: error });
  } finally {
    closeSync(file);
  }
}

/** The line numbers of an IFC class and of its subclasses. */
export function linesOfClass({ api, modelId }: IfcFile, ifcClass: number): number[] {
  return [...api.GetLineIDsWithType(modelId, ifcClass, true)];
}

function refuseOversizedOrCutOff(file: number): void {
  const { size } = fstatSync(file);
  if (size > LIMITS.drawingBytes) {
    throw new UnusableFile(t("models.tooLarge", { megabytes: LIMITS.drawingBytes / 1024 ** 2 }));
  }
  const tail = readPiece(file, Math.max(0, size - TAIL_BYTES), TAIL_BYTES);
  if (!tail.includes(END_MARK)) throw new UnusableFile(t("models.cutOff"));
}

/** The project states the units. Without exactly one, web-ifc takes millimetres for metres. */
function refuseUnlessOneProject(ifc: IfcFile): void {
  const projects = linesOfClass(ifc, webIfc.IFCPROJECT).length;
  if (projects !== 1) throw new UnusableFile(t("models.notOneProject", { projects }));
}

function readPiece(file: number, offset: number, size: number): Buffer {
  const piece = Buffer.allocUnsafe(size);
  return piece.subarray(0, readSync(file, piece, 0, size, offset));
}
