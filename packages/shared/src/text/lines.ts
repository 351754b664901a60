// A spreadsheet quotes a cell that holds a line break or a quote, and doubles the quotes in it.
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|"")*)"(?=\t|$)/gm;
const LINE_END = /[\n\r\v\f\u0085\u2028\u2029]/;
// Soft hyphens, zero-width spaces, direction marks and the byte order mark.
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
// A dash needs a space after it, so that level "-1" stays. Word's bullets are private characters.
const BULLET = /^(?:[•◦▪▫‣●○■·\uF0A7\uF0B7]|[-–—*](?=\s|$))/;

/**
 * A list that was typed, or pasted from a spreadsheet or a mail, an item to a line.
 * The cells of one row make one item. Numbers stay, since "1. OG" is a floor's name.
 */
export function readLines(pasted: string): string[] {
  return readRows(pasted).map((cells) => cells.join(" "));
}

/** Each line's cells, without the empty lines and cells. */
export function readRows(pasted: string): string[][] {
  return pasted
    .normalize("NFC")
    .replace(INVISIBLE, "")
    .replace(QUOTED_CELL, (_, before: string, cell: string) => before + unquoted(cell))
    .split(LINE_END)
    .map((line) => line.trim().replace(BULLET, "").split("\t").map(singleSpaced).filter(Boolean))
    .filter((cells) => cells.length > 0);
}

/** The lines that aren't among the known ones, each once, whatever their letter case. */
export function newLines(lines: string[], known: string[] = []): string[] {
  const seen = new Set(known.map((line) => line.toLowerCase()));
  return lines.filter((line) => {
    const isNew = !seen.has(line.toLowerCase());
    seen.add(line.toLowerCase());
    return isNew;
  });
}

function unquoted(cell: string): string {
  return singleSpaced(cell).replaceAll('""', '"');
}

function singleSpaced(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
