import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { ConversionJob } from "@plumbmark/convert";
import { onTestFinished } from "vitest";

/** A job for an upload with this content, in a folder that is removed after the test. */
export async function aJob(
  content: string | Uint8Array,
  fields: Partial<ConversionJob> = {},
): Promise<ConversionJob> {
  const folder = await mkdtemp(join(tmpdir(), "plumbmark job "));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [inputPath, outputDir] = [join(folder, "upload"), join(folder, "results")];
  await Promise.all([writeFile(inputPath, content), mkdir(outputDir)]);
  return { kind: "drawing", inputPath, outputDir, rvtToIfcCommand: null, ...fields };
}
