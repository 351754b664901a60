import { email } from "../entities/fields";
import { readLines } from "./lines";

// Up to the next comma or semicolon that isn't inside quotes.
const ENTRY = /(?:"[^"@]*"|[^,;])+/g;
const AROUND_AN_ADDRESS = /[\s<>()[\]"“”‘:]+/;
const STRAY_PUNCTUATION = /^'|['’.]$/g;
const STARTS_WITH_A_NAME = /^[^<@"]+</;

export interface PastedAddresses {
  /** In lower case, each once. */
  addresses: string[];
  /** What held no address, or a broken one, as it was typed. */
  unreadable: string[];
}

/** Email addresses as people paste them: from a To line, a spreadsheet or a list. */
export function readAddresses(pasted: string): PastedAddresses {
  const candidates = readLines(pasted).flatMap(candidatesIn);
  const addresses = new Set<string>();
  const unreadable = new Set<string>();
  for (const candidate of candidates) {
    const { data: address } = email.safeParse(candidate.replace(STRAY_PUNCTUATION, ""));
    if (address) addresses.add(address);
    else unreadable.add(candidate);
  }
  return { addresses: [...addresses], unreadable: [...unreadable] };
}

function candidatesIn(line: string): string[] {
  const entries = (line.match(ENTRY) ?? []).map((entry) => entry.trim()).filter(Boolean);
  return entries.flatMap((entry, index) => {
    if (entry.includes("@"))
      return entry.split(AROUND_AN_ADDRESS).filter((word) => word.includes("@"));
    return isSurname(entry, entries[index + 1]) ? [] : [entry];
  });
}

/** Outlook writes "Berg, Anna <anna@example.com>" with no quotes. */
function isSurname(entry: string, next = ""): boolean {
  return !/[.<]/.test(entry) && STARTS_WITH_A_NAME.test(next);
}
