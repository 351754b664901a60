import { readFile } from "node:fs/promises";
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";
import { t } from "@plumbmark/shared/texts";
import { type ConversionJob, type Sheet, UnusableFile } from "../conversion";
import { convertPage } from "./convertPage";
import { offerSubstituteFont } from "./substituteFont";

const MAX_PAGES = 200;

// From PDFium's fpdfview.h.
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

/** A sheet for each page. */
export async function convertPdf(job: ConversionJob): Promise<Sheet[]> {
  const engine = await init({});
  engine.PDFiumExt_Init();
  offerSubstituteFont(engine);
  const document = openDocument(engine, await readFile(job.inputPath));

  const pages = engine.FPDF_GetPageCount(document);
  if (pages === 0) throw new UnusableFile(t("conversion.pdf.noPages"));
  if (pages > MAX_PAGES) {
    throw new UnusableFile(t("conversion.pdf.tooManyPages", { pages, limit: MAX_PAGES }));
  }

  const sheets: Promise<Sheet>[] = [];
  for (let number = 1; number <= pages; number++) {
    sheets.push(convertPage(engine, document, number, job.outputDir));
    // One page is encoded while the next is drawn. More at once would only fill the memory.
    await sheets.at(-2);
  }
  return Promise.all(sheets);
}

function openDocument(engine: WrappedPdfiumModule, bytes: Buffer): number {
  if (isCutOff(bytes)) throw new UnusableFile(t("conversion.pdf.damaged"));
  const address = engine.pdfium.wasmExports.malloc(bytes.length);
  engine.pdfium.HEAPU8.set(bytes, address);
  const document = engine.FPDF_LoadMemDocument(address, bytes.length, "");
  if (document !== 0) return document;
  const isLocked = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(engine.FPDF_GetLastError());
  throw new UnusableFile(t(isLocked ? "conversion.pdf.locked" : "conversion.pdf.damaged"));
}

/** PDFium opens some files that are cut off, and draws the missing parts as bare paper. */
function isCutOff(bytes: Buffer): boolean {
  return bytes.lastIndexOf("%%EOF") < bytes.lastIndexOf(" 0 obj");
}
