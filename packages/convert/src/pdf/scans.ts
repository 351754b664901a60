import type { WrappedPdfiumModule } from "@embedpdf/pdfium";

// From PDFium's fpdf_edit.h and fpdfview.h.
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;

/**
 * The long edge, in its own pixels, of the picture that a scanned page consists of. Null for a
 * page that shows anything else. The invisible text that OCR adds doesn't count.
 */
export function scannedLongEdge(engine: WrappedPdfiumModule, page: number): number | null {
  const shown: number[] = [];
  for (let index = 0; index < engine.FPDFPage_CountObjects(page); index++) {
    const object = engine.FPDFPage_GetObject(page, index);
    if (engine.FPDFTextObj_GetTextRenderMode(object) === FPDF_TEXTRENDERMODE_INVISIBLE) continue;
    shown.push(object);
    if (shown.length > 1) return null;
  }
  const [image] = shown;
  if (!image || engine.FPDFPageObj_GetType(image) !== FPDF_PAGEOBJ_IMAGE) return null;

  const { wasmExports, getValue } = engine.pdfium;
  const width = wasmExports.malloc(2 * Int32Array.BYTES_PER_ELEMENT);
  const height = width + Int32Array.BYTES_PER_ELEMENT;
  const isKnown = engine.FPDFImageObj_GetImagePixelSize(image, width, height);
  const longEdge = Math.max(getValue(width, "i32"), getValue(height, "i32"));
  wasmExports.free(width);
  return isKnown ? longEdge : null;
}
