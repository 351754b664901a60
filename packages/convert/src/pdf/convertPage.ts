import type { WrappedPdfiumModule } from "@embedpdf/pdfium";
import { t } from "@plumbmark/shared/texts";
import type { Size } from "@plumbmark/shared/tiles";
import { type Sheet, UnusableFile } from "../conversion";
import { cappedSize, PIXELS_PER_INCH, rasterOf } from "../sheets/raster";
import { writeSheet } from "../sheets/writeSheet";
import { scannedLongEdge } from "./scans";

const PIXELS_PER_POINT = PIXELS_PER_INCH / 72;
/** Large sheets are often plotted onto A3 or A4, where that would blur their small print. */
const MIN_LONG_EDGE = 4096;

// From PDFium's fpdfview.h.
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const WHITE = 0xffffffff;

/** Draws the page before it returns. Only the encoding of its tiles is still to come. */
export function convertPage(
  engine: WrappedPdfiumModule,
  document: number,
  number: number,
  outputDir: string,
): Promise<Sheet> {
  const page = engine.FPDF_LoadPage(document, number - 1);
  if (page === 0) throw new UnusableFile(t("conversion.pdf.damagedPage", { page: number }));
  const points = {
    width: engine.FPDF_GetPageWidthF(page),
    height: engine.FPDF_GetPageHeightF(page),
  };
  const scanEdge = scannedLongEdge(engine, page);
  const { width, height } = sizeInPixels(points, scanEdge);

  const bitmap = engine.FPDFBitmap_Create(width, height, 0);
  if (bitmap === 0) throw new UnusableFile(t("conversion.outOfMemory"));
  engine.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
  engine.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  engine.FPDF_ClosePage(page);

  const bytes = engine.pdfium.HEAPU8.subarray(engine.FPDFBitmap_GetBuffer(bitmap));
  const options = { outputDir, page: number, isScan: scanEdge !== null };
  const sheet = writeSheet(rasterOf({ width, height }, bytes), options);
  engine.FPDFBitmap_Destroy(bitmap);
  return sheet;
}

/** More pixels than a scan has would show nothing more. */
function sizeInPixels(points: Size, scanEdge: number | null): Size {
  const longEdge = Math.max(points.width, points.height);
  const usefulEdge = Math.min(longEdge * PIXELS_PER_POINT, scanEdge ?? Infinity);
  const scale = Math.max(usefulEdge, MIN_LONG_EDGE) / longEdge;
  return cappedSize({ width: points.width * scale, height: points.height * scale });
}
