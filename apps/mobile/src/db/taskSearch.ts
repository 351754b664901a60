import { and, eq, or, sql, type SQL } from "drizzle-orm";
import { taskIndex } from "./schema";

const TRIGRAM_LENGTH = 3;

/** Every word is the task's number, or part of its title or description. */
export function matchesSearch(search: string): SQL | undefined {
  const words = search.normalize("NFC").split(/[\s\0]+/);
  return and(...words.filter((word) => word !== "" && word !== "#").map(matchesWord));
}

function matchesWord(word: string): SQL | undefined {
  const [, digits] = /^#?(\d{1,9})$/.exec(word) ?? [];
  return or(digits ? eq(taskIndex.number, Number(digits)) : undefined, isInText(word));
}

function isInText(word: string): SQL {
  const letters = [...word];
  if (letters.length >= TRIGRAM_LENGTH) {
    const phrase = `"${word.replaceAll('"', '""')}"`;
    return sql`${taskIndex.key} IN (SELECT rowid FROM taskSearch WHERE text MATCH ${phrase})`;
  }
  // Too short for the index, as many Chinese words are. LIKE would fold only ASCII's letter case.
  const pattern = `*${letters.map(inEitherCase).join("")}*`;
  return sql`(SELECT text FROM taskSearch WHERE rowid = ${taskIndex.key}) GLOB ${pattern}`;
}

export function inEitherCase(letter: string): string {
  const cases = [letter, letter.toLowerCase(), letter.toUpperCase()].filter(
    ({ length }) => length === letter.length,
  );
  // In brackets every character stands for itself, except a leading ^.
  return letter === "^" ? letter : `[${[...new Set(cases)].join("")}]`;
}
