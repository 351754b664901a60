import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Conversion, ConversionJob } from "@plumbmark/convert";

/**
 * Stands in for the converter where a test is about rows, not pictures. A file's first word says
 * what it is: "pages 3", "model", "shapes" or anything else, which fails with the file's text.
 */
export function scriptedConverter() {
  const holds = new Map<string, Promise<void>>();
  const started: string[] = [];

  async function convert({ inputPath, outputDir }: ConversionJob): Promise<Conversion> {
    const text = await readFile(inputPath, "utf8");
    started.push(text);
    await holds.get(text);

    async function output(name: string) {
      await writeFile(join(outputDir, name), `${name} of ${text}`);
      return join(outputDir, name);
    }
    const sheet = async (page: number) => ({
      width: 4000,
      height: text.endsWith("square") ? 4000 : 3000,
      warnings: [],
      archivePath: await output(`page ${page}`),
    });

    const [kind, count] = text.split(" ");
    if (kind === "shapes") return { outcome: "shapes", geoJsonPath: await output("shapes") };
    if (kind === "model") {
      return {
        outcome: "model",
        format: "ifc",
        glbPath: await output("model"),
        origin: [1, 2, 3],
        warnings: [],
      };
    }
    if (kind !== "pages") return { outcome: "failed", message: text };
    const sheets = Array.from({ length: Number(count) }, (_, index) => sheet(index + 1));
    return { outcome: "sheets", format: "pdf", sheets: await Promise.all(sheets) };
  }

  /** Keeps the conversion of this file going until the returned function is called. */
  function hold(text: string): () => void {
    let release = () => {};
    holds.set(text, new Promise((resolve) => (release = resolve)));
    return release;
  }

  return { convert, hold, started };
}
