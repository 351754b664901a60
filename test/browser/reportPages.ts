import { init } from "@embedpdf/pdfium";
import type { Browser } from "@playwright/test";
import { PAGE_MARGIN } from "@plumbmark/report";

export type Rgb = [red: number, green: number, blue: number];

const WHITE = 0xffffffff;
const RGBA_ORDER = 0x10;
// JPEG shifts a colour a little, and a few stray pixels may have any colour.
const COLOUR_TOLERANCE = 6;
const LEAST_PIXELS = 20;

/** Prints a report as Android does, and reads the PDF's pages back, at one pixel to the point. */
export async function printAndRead(browser: Browser, html: string) {
  const tab = await browser.newPage({ offline: true });
  await tab.setContent(`${html}<style>@page { margin: ${PAGE_MARGIN}pt }</style>`);
  const pdf = await tab.pdf({ format: "A4" });
  await tab.close();

  const engine = await init({});
  const { pdfium } = engine;
  engine.PDFiumExt_Init();
  const address = pdfium.wasmExports.malloc(pdf.length);
  pdfium.HEAPU8.set(pdf, address);
  const document = engine.FPDF_LoadMemDocument(address, pdf.length, "");

  // PDFium guesses where lines end, and takes a tall block for vertical writing. Baselines tell.
  function textOf(page: number): string {
    const letters = engine.FPDFText_LoadPage(page);
    const [x, y] = [pdfium.wasmExports.malloc(8), pdfium.wasmExports.malloc(8)];
    const lines = new Map<number, string>();
    for (let index = 0; index < engine.FPDFText_CountChars(letters); index++) {
      if (engine.FPDFText_IsGenerated(letters, index)) continue;
      engine.FPDFText_GetCharOrigin(letters, index, x, y);
      const baseline = Math.round(pdfium.getValue(y, "double"));
      const letter = String.fromCodePoint(engine.FPDFText_GetUnicode(letters, index));
      lines.set(baseline, (lines.get(baseline) ?? "") + letter);
    }
    return [...lines.values()].join("\n");
  }

  return Array.from({ length: engine.FPDF_GetPageCount(document) }, (_, index) => {
    const page = engine.FPDF_LoadPage(document, index);
    const width = Math.floor(engine.FPDF_GetPageWidthF(page));
    const height = Math.floor(engine.FPDF_GetPageHeightF(page));
    const bitmap = engine.FPDFBitmap_Create(width, height, 0);
    engine.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    engine.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RGBA_ORDER);
    const start = engine.FPDFBitmap_GetBuffer(bitmap);
    const pixels = pdfium.HEAPU8.slice(start, start + width * height * 4);
    return {
      width,
      height,
      text: textOf(page),
      patchOf: (colour: Rgb) => findPatch(pixels, width, colour),
    };
  });
}

/** The box around all that has this colour. Undefined when the page doesn't show it. */
function findPatch(pixels: Uint8Array, pageWidth: number, colour: Rgb) {
  const xs: number[] = [];
  const ys: number[] = [];
  for (let pixel = 0; pixel < pixels.length / 4; pixel++) {
    if (
      colour.some(
        (value, channel) => Math.abs(pixels[pixel * 4 + channel] - value) > COLOUR_TOLERANCE,
      )
    )
      continue;
    xs.push(pixel % pageWidth);
    ys.push(Math.floor(pixel / pageWidth));
  }
  if (xs.length < LEAST_PIXELS) return undefined;
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs) + 1,
    Math.min(...ys),
    Math.max(...ys) + 1,
  ];
  return {
    left,
    top,
    width: right - left,
    height: bottom - top,
    x: (left + right) / 2,
    y: (top + bottom) / 2,
  };
}
