import { join } from "node:path";
import { t } from "@plumbmark/shared/texts";
import { UnusableFile, type Conversion, type ConversionJob } from "../conversion";
import { moveToOrigin } from "./extent";
import { withIfcFile } from "./ifcFile";
import { readModel } from "./readModel";
import { revitToIfc } from "./revit";
import { writeGlb } from "./writeGlb";

export async function convertModel(job: ConversionJob, format: "ifc" | "rvt"): Promise<Conversion> {
  const ifcPath = format === "rvt" ? await revitToIfc(job) : job.inputPath;
  const model = await withIfcFile(ifcPath, readModel);
  if (model.parts.length === 0) throw new UnusableFile(t("models.noGeometry"));

  const origin = moveToOrigin(model.parts).toArray();
  const glbPath = join(job.outputDir, "model.glb");
  await writeGlb(model, glbPath);

  const warnings = model.notDrawn > 0 ? [t("models.notDrawn", { count: model.notDrawn })] : [];
  return { outcome: "model", format, glbPath, origin, warnings };
}
