import { readFile } from "node:fs/promises";
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";
import { t } from "@plumbmark/shared/texts";
import type { Size } from "@plumbmark/shared/tiles";
import { type ConversionJob, type Sheet, UnusableFile } from "../conversion";
import { cappedSize, PIXELS_PER_INCH, rasterOf } from "../sheets/raster";
import { writeSheet } from "../sheets/writeSheet";
import { offerSubstituteFont } from "./substituteFont";

const MAX_PAGES = 200;
const PIXELS_PER_POINT = PIXELS_PER_INCH / 72;
/** Large sheets are often plotted onto A3 or A4, where 200 dpi would blur their small print. */
const MIN_LONG_EDGE = 4096;

// From PDFium's fpdfview.h.
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const WHITE = 0xffffffff;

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

  const sheets: Sheet[] = [];
  for (let number = 1; number <= pages; number++) {
    sheets.push(await convertPage(engine, document, number, job.outputDir));
  }
  return sheets;
}

function openDocument(engine: WrappedPdfiumModule, bytes: Buffer): number {
  const address = engine.pdfium.wasmExports.malloc(bytes.length);
  engine.pdfium.HEAPU8.set(bytes, address);
  const document = engine.FPDF_LoadMemDocument(address, bytes.length, "");
  if (document !== 0) return document;
  const isLocked = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(engine.FPDF_GetLastError());
  throw new UnusableFile(t(isLocked ? "conversion.pdf.locked" : "conversion.pdf.damaged"));
}

async function convertPage(
  engine: WrappedPdfiumModule,
  document: number,
  number: number,
  outputDir: string,
): Promise<Sheet> {
  const page = engine.FPDF_LoadPage(document, number - 1);
  if (page === 0) throw new UnusableFile(t("conversion.pdf.damagedPage", { page: number }));
  const size = sizeInPixels(engine.FPDF_GetPageWidthF(page), engine.FPDF_GetPageHeightF(page));
  const { width, height } = size;

  const bitmap = engine.FPDFBitmap_Create(width, height, 0);
  if (bitmap === 0) throw new UnusableFile(t("conversion.outOfMemory"));
  engine.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
  engine.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  engine.FPDF_ClosePage(page);

  // This is a view into PDFium's memory, which any call may move: make none until it is tiled.
  const bytes = engine.pdfium.HEAPU8.subarray(engine.FPDFBitmap_GetBuffer(bitmap));
  const sheet = await writeSheet(rasterOf(size, bytes), outputDir, number);
  engine.FPDFBitmap_Destroy(bitmap);
  return sheet;
}

function sizeInPixels(pointsWide: number, pointsHigh: number): Size {
  const scale = Math.max(PIXELS_PER_POINT, MIN_LONG_EDGE / Math.max(pointsWide, pointsHigh));
  return cappedSize({ width: pointsWide * scale, height: pointsHigh * scale });
}
