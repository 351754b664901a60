import { and, eq, or, sql, type SQL } from "drizzle-orm";
import { taskIndex } from "./schema";

const TRIGRAM_LENGTH = 3;
const TASK_NUMBER = /^#?\d{1,9}$/;

/** Every word is the task's number, or part of its title or description. */
export function matchesSearch(search: string): SQL | undefined {
  const words = search
    .normalize("NFC")
    .split(/[\s\0]+/)
    .filter((word) => word !== "" && word !== "#");
  const plainWords = words.filter(isPlain);
  return and(
    plainWords.length > 0 ? sql`${taskIndex.key} IN (${keysWithAll(plainWords)})` : undefined,
    ...words.filter((word) => !isPlain(word)).map(matchesShortWordOrNumber),
  );
}

function isPlain(word: string): boolean {
  return !isShort(word) && !TASK_NUMBER.test(word);
}

/** Too short for the index, as many Chinese words are. */
function isShort(word: string): boolean {
  return [...word].length < TRIGRAM_LENGTH;
}

function keysWithAll(words: string[]): SQL {
  const phrases = words.map((word) => `"${word.replaceAll('"', '""')}"`);
  return sql`SELECT rowid FROM taskSearch WHERE text MATCH ${phrases.join(" ")}`;
}

function matchesShortWordOrNumber(word: string): SQL | undefined {
  if (!TASK_NUMBER.test(word)) return hasShortWord(word);
  const isItsNumber = eq(taskIndex.number, Number(word.replace("#", "")));
  if (isShort(word)) return or(isItsNumber, hasShortWord(word));
  return sql`${taskIndex.key} IN (
    SELECT key FROM ${taskIndex} WHERE ${isItsNumber} UNION ALL ${keysWithAll([word])})`;
}

// LIKE would fold only ASCII's letter case.
function hasShortWord(word: string): SQL {
  const pattern = `*${[...word].map(inEitherCase).join("")}*`;
  return sql`(SELECT text FROM taskSearch WHERE rowid = ${taskIndex.key}) GLOB ${pattern}`;
}

export function inEitherCase(letter: string): string {
  const cases = [letter, letter.toLowerCase(), letter.toUpperCase()].filter(
    ({ length }) => length === letter.length,
  );
  // In brackets every character stands for itself, except a leading ^.
  return letter === "^" ? letter : `[${[...new Set(cases)].join("")}]`;
}
