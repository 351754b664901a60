import type { CadDocument } from "@node-projects/acad-ts";
import { t } from "@plumbmark/shared/texts";
import { type ConversionJob, type Sheet, UnusableFile } from "../conversion";
import { writeSheet } from "../sheets/writeSheet";
import { frameAround, withoutStrays } from "./frame";
import { describeOmissions } from "./omissions";
import { paint } from "./paint";
import { readDwg } from "./readDwg";
import { traceSpace, type Tracing } from "./traceSpace";

export async function convertDwg(job: ConversionJob): Promise<Sheet> {
  const { document, unreadable } = await readDwg(job.inputPath);
  const { objects, omitted } = traceDocument(document);
  const shown = withoutStrays(objects);
  const strays = objects.length - shown.length;

  const warnings = describeOmissions(omitted);
  if (unreadable > 0) warnings.push(t("conversion.notShown.unreadable", { count: unreadable }));
  if (strays > 0) warnings.push(t("conversion.notShown.strays", { count: strays }));

  const marks = shown.flat();
  const frame = frameAround(marks);
  if (!frame) throw new UnusableFile([t("conversion.dwg.nothingToDraw"), ...warnings].join(" "));
  const sheet = await writeSheet(paint(marks, frame), { outputDir: job.outputDir });
  return { ...sheet, warnings };
}

/** Model space or, when that is empty, the first layout that isn't. */
function traceDocument(document: CadDocument): Tracing {
  const lineTypeScale = document.header?.lineTypeScale ?? 1;
  const layouts = [...(document.blockRecords ?? [])]
    .filter((block) => /^\*paper_space/i.test(block.name))
    .sort((a, b) => (a.layout?.tabOrder ?? 0) - (b.layout?.tabOrder ?? 0));

  for (const space of [document.modelSpace, ...layouts]) {
    if (!space) continue;
    const plotScale = space === document.modelSpace ? viewportDashScale(document) : 1;
    const tracing = traceSpace(space, lineTypeScale * plotScale);
    if (tracing.objects.length > 0 || tracing.omitted.length > 0) return tracing;
  }
  return { objects: [], omitted: [] };
}

/** A file that is plotted from a layout sizes its dashes for the paper, not for the building. */
function viewportDashScale({ header, paperSpace }: CadDocument): number {
  if (!header || header.showModelSpace || !header.paperSpaceLineTypeScaling) return 1;
  const [largest] = (paperSpace?.viewports ?? [])
    .filter(({ viewHeight, height }) => viewHeight > 0 && height > 0 && viewHeight !== height)
    .sort((a, b) => b.width * b.height - a.width * a.height);
  return largest ? largest.viewHeight / largest.height : 1;
}
