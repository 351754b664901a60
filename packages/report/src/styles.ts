import { PALETTE, type Html } from "@plumbmark/shared";

/** In points. The printer applies it, since iOS ignores a margin in @page. */
export const PAGE_MARGIN = 36;

// Widths are shares of the page, as iOS and Android print a CSS pixel at different sizes.
// Only small blocks forbid a page break inside them. Page numbers show where the printer can add them.
export const STYLES: Html = {
  markup: `
@page { @bottom-right { content: counter(page) " / " counter(pages); font: 7.5pt sans-serif; } }
* { margin: 0; box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  font: 9.5pt/1.4 -apple-system, Roboto, Arial, sans-serif;
  color: ${PALETTE.text};
  overflow-wrap: anywhere;
}
h1 { font-size: 20pt; line-height: 1.2; color: ${PALETTE.primary}; }
h2, .cover-facts dt {
  font-size: 7.5pt;
  font-weight: 600;
  letter-spacing: 0.5pt;
  text-transform: uppercase;
  color: ${PALETTE.secondaryText};
}
.quiet { color: ${PALETTE.secondaryText}; }
.urgent { color: ${PALETTE.danger}; font-weight: 600; }
.tiles { position: absolute; }

.masthead { display: flex; align-items: center; justify-content: space-between; gap: 16pt; }
.logo { flex: none; max-width: 30%; max-height: 48pt; }
.cover-facts {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  margin: 10pt 0;
  padding: 3pt 0;
  border: 0.75pt solid ${PALETTE.inputBorder};
  border-radius: 4pt;
}
.cover-facts div { padding: 3pt 9pt; }
.summary { display: flex; gap: 6pt; margin: 4pt 0 12pt; }
.summary p { flex: 1; padding: 5pt 9pt; border-radius: 4pt; }
.summary b { margin-right: 2pt; font-size: 14pt; }

section { padding: 8pt 0; border-top: 0.75pt solid ${PALETTE.inputBorder}; }
.unbroken, figure { break-inside: avoid; page-break-inside: avoid; }
.heading { display: flex; align-items: baseline; gap: 6pt; font-size: 11pt; }
.heading b { flex: none; color: ${PALETTE.primary}; }
.heading h3 { flex: 1; font-size: inherit; }
.badge { flex: none; padding: 2pt 9pt; border-radius: 9pt; font-size: 8.5pt; font-weight: 600; }
.details { display: flex; align-items: flex-start; gap: 12pt; }
.words { flex: 1; min-width: 0; }
.fact { display: flex; gap: 8pt; margin-top: 3pt; }
.fact dt { flex: none; width: 66pt; color: ${PALETTE.secondaryText}; }
.text { margin-top: 5pt; white-space: pre-wrap; unicode-bidi: plaintext; }

figcaption { margin-top: 2pt; font-size: 7.5pt; color: ${PALETTE.secondaryText}; }
.crop { flex: none; width: 40%; margin-top: 5pt; }
.crop > svg { display: block; width: 100%; }
.frame { fill: none; stroke: ${PALETTE.inputBorder}; stroke-width: 5; }
.photos { display: flex; align-items: flex-start; gap: 1.4%; padding-top: 6pt; }
.photos figure { width: 32.4%; }
.marked { position: relative; }
.marked img { display: block; width: 100%; height: auto; }
.marked svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.missing {
  padding: 18pt 10pt;
  border: 0.75pt dashed ${PALETTE.inputBorder};
  font-size: 8.5pt;
  text-align: center;
  color: ${PALETTE.secondaryText};
}
`,
};
