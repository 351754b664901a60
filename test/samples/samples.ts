import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { type Conversion, type ConversionJob, convertInChild } from "@plumbmark/convert";
import { aJob } from "../support/conversionJob";

export interface Sample {
  name: string;
  path: string;
  /** What manifest.tsv states about the file, or nothing. */
  facts: string;
}

const folder = process.env.SAMPLES_DIR ?? "";

/** The files with this ending, in the samples' folder and those under it. */
export function samplesEndingIn(ending: string): Sample[] {
  const facts = readManifest();
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => name.toLowerCase().endsWith(ending))
    .sort()
    .map((name) => ({ name, path: join(folder, name), facts: facts.get(name) ?? "" }));
}

export async function convertSample(
  sample: Sample,
  kind: ConversionJob["kind"] = "drawing",
): Promise<Conversion> {
  return convertInChild(await aJob(readFileSync(sample.path), { kind }));
}

function readManifest(): Map<string, string> {
  const path = join(folder, "manifest.tsv");
  if (!existsSync(path)) return new Map();
  const lines = readFileSync(path, "utf8").trim().split(/\r?\n/);
  const [columns, ...rows] = lines.map((line) => line.split("\t"));
  const [file, facts] = [columns.indexOf("file"), columns.indexOf("expected_facts")];
  return new Map(rows.map((row) => [row[file], row[facts]]));
}
