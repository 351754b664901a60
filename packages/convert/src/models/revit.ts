import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { t } from "@plumbmark/shared/texts";
import { UnusableFile, type ConversionJob } from "../conversion";

/** Runs the operator's converter, with no shell, and gives the path of the IFC that it wrote. */
export async function revitToIfc(job: ConversionJob): Promise<string> {
  const [program, ...parameters] = job.rvtToIfcCommand ?? [];
  if (!program) throw new UnusableFile(t("models.noRevitConverter"));

  // A copy, because converters go by the file's ending, and some upgrade the file in place.
  const input = join(job.outputDir, "model.rvt");
  const output = join(job.outputDir, "model.ifc");
  await copyFile(job.inputPath, input);

  const filled = parameters.map((parameter) =>
    parameter.replaceAll("{input}", () => input).replaceAll("{output}", () => output),
  );
  const converter = spawn(program, filled, { stdio: ["ignore", "ignore", "inherit"] });
  const [exitCode] = await once(converter, "exit").catch((cause: unknown) => {
    throw new UnusableFile(t("models.revitConverterMissing"), { cause });
  });
  if (exitCode !== 0 || !existsSync(output)) {
    throw new UnusableFile(t("models.revitConverterFailed"));
  }
  return output;
}
