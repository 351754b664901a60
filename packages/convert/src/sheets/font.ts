import { createRequire } from "node:module";

export interface FontStyle {
  bold: boolean;
  italic: boolean;
}

export const FONT_STYLES: FontStyle[] = [
  { bold: false, italic: false },
  { bold: false, italic: true },
  { bold: true, italic: false },
  { bold: true, italic: true },
];

/** Arimo has Arial's widths, and covers Latin, Greek, Cyrillic and Hebrew. */
export function fontPath({ bold, italic }: FontStyle): string {
  const name = `${bold ? "700Bold" : "400Regular"}${italic ? "_Italic" : ""}`;
  const { resolve } = createRequire(import.meta.url);
  return resolve(`@expo-google-fonts/arimo/${name}/Arimo_${name}.ttf`);
}
