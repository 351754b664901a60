import { email } from "../entities/fields";
import { readRows } from "./lines";

// The name in `Ann Berg <…>`, in `"Berg, Ann" <…>` and in Outlook's `Berg, Ann <…>`.
const DISPLAY_NAME = /(^|[,;>\]]) ?(?:"[^"]*" ?|(?:[^ ,;<>@."]+,)?[^,;<>@"]*)(?=[<[])/g;
const SEPARATOR = /[,;<>()[\]"“”]|mailto:/i;
const STRAY_PUNCTUATION = /^['‘]|['’.]$/g;

export interface PastedAddresses {
  /** In lower case, each once. */
  addresses: string[];
  /** What is neither an address nor the name of one's owner, as it was typed. */
  unreadable: string[];
}

/** Email addresses as people paste them: from a To line, a spreadsheet or a list. */
export function readAddresses(pasted: string): PastedAddresses {
  const addresses = new Set<string>();
  const unreadable = new Set<string>();
  for (const entry of readRows(pasted).flatMap(addressCells).flatMap(entriesIn)) {
    const { data: address } = email.safeParse(entry.replace(STRAY_PUNCTUATION, ""));
    if (address) addresses.add(address);
    else unreadable.add(entry);
  }
  return { addresses: [...addresses], unreadable: [...unreadable] };
}

/** Beside an address, a spreadsheet's other columns hold names and phone numbers. */
function addressCells(row: string[]): string[] {
  const cells = row.filter((cell) => cell.includes("@"));
  return cells.length > 0 ? cells : [row.join(" ")];
}

function entriesIn(cell: string): string[] {
  return cell
    .replace(DISPLAY_NAME, "$1")
    .split(SEPARATOR)
    .flatMap((part) => (part.includes("@") ? part.split(" ") : [part.trim()]))
    .filter((entry) => entry !== "");
}
