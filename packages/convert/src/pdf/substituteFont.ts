import { readFileSync } from "node:fs";
import type { WrappedPdfiumModule } from "@embedpdf/pdfium";
import { FONT_STYLES, fontPath } from "../sheets/font";

const ANSI_CHARSET = 0;
const SYMBOL_CHARSET = 2;
const BOLD_WEIGHT = 600;
const SYMBOL_FACES = /^(Symbol|ZapfDingbats)/;

/**
 * Offers Arimo for fonts that a PDF names but doesn't embed. PDFium's own substitute has only
 * Western European letters, and drops the others without a word.
 */
export function offerSubstituteFont(engine: WrappedPdfiumModule): void {
  const { pdfium } = engine;
  // A font's handle is its place in this list, from 1. Handle 0 leaves the choice to PDFium.
  const fonts = FONT_STYLES.map((style) => ({ ...style, bytes: readFileSync(fontPath(style)) }));

  function mapFont(
    _self: number,
    weight: number,
    slant: number,
    charset: number,
    _pitch: number,
    facePointer: number,
  ): number {
    const face = pdfium.UTF8ToString(facePointer);
    if (charset === SYMBOL_CHARSET || SYMBOL_FACES.test(face)) return 0;
    const bold = weight >= BOLD_WEIGHT || /bold/i.test(face);
    const italic = slant !== 0 || /italic|oblique/i.test(face);
    return fonts.findIndex((font) => font.bold === bold && font.italic === italic) + 1;
  }

  function getFontData(
    _self: number,
    handle: number,
    table: number,
    target: number,
    capacity: number,
  ): number {
    const font = fonts[handle - 1];
    const wantsWholeFile = table === 0;
    if (!font || !wantsWholeFile) return 0;
    if (capacity >= font.bytes.length) pdfium.HEAPU8.set(font.bytes, target);
    return font.bytes.length;
  }

  // The members of FPDF_SYSFONTINFO, in their order in fpdf_sysfontinfo.h. A signature has a
  // letter for the result and one for each argument, also for those that we ignore.
  const members = Object.values({
    version: 1,
    release: 0,
    enumFonts: 0,
    mapFont: pdfium.addFunction(mapFont, "iiiiiiii"),
    getFont: 0,
    getFontData: pdfium.addFunction(getFontData, "iiiiii"),
    getFaceName: 0,
    getFontCharset: pdfium.addFunction(() => ANSI_CHARSET, "iii"),
    deleteFont: pdfium.addFunction(() => undefined, "vii"),
  });
  const fontInfo = pdfium.wasmExports.malloc(members.length * Int32Array.BYTES_PER_ELEMENT);
  pdfium.HEAP32.set(members, fontInfo / Int32Array.BYTES_PER_ELEMENT);
  engine.FPDF_SetSystemFontInfo(fontInfo);
}
