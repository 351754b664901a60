import type { FontStyle } from "../sheets/font";

export interface TextFormat extends FontStyle {
  /** Of the capitals, in drawing units. */
  height: number;
}

export interface Span extends TextFormat {
  text: string;
}

const SYMBOLS: Record<string, string> = { c: "Ø", d: "°", p: "±", "%": "%" };
const ESCAPES: Record<string, string> = { "\\": "\\", "{": "{", "}": "}", "~": "\u00a0" };
const LINE_BREAKS = ["\\P", "\\N", "\\X", "\n"];
/** A code with a value, a code without, a brace or line break, or plain text. */
const TOKEN = /\\([ACcFfHpQSTW])([^;]*);|\\(.)|[{}\n]|[^\\{}\n]+/g;

/** Resolves the codes for single characters, such as %%c for Ø. Underline switches are dropped. */
export function decodeCharacters(text: string): string {
  return text
    .replace(/\\U\+([0-9a-f]{4})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/%%(\d{3})/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/%%([cdp%uok])/gi, (_, code: string) => SYMBOLS[code.toLowerCase()] ?? "")
    .replace(/[⌀∅]/g, "Ø")
    .replace(/\^I|\t/g, "    ");
}

/** Splits multiline text into paragraphs. Of its formatting, size, bold and italic are kept. */
export function parseParagraphs(value: string, base: TextFormat): Span[][] {
  let paragraph: Span[] = [];
  const paragraphs = [paragraph];
  let format = base;
  const outerFormats: TextFormat[] = [];

  for (const [token, code, argument = "", escaped] of decodeCharacters(value).matchAll(TOKEN)) {
    if (LINE_BREAKS.includes(token)) paragraphs.push((paragraph = []));
    else if (token === "{") outerFormats.push(format);
    else if (token === "}") format = outerFormats.pop() ?? base;
    else if (code === "S") paragraph.push({ ...format, text: unstack(argument, paragraph.at(-1)) });
    else if (code) format = reformat(format, code, argument);
    else if (!escaped) paragraph.push({ ...format, text: token });
    else if (ESCAPES[escaped]) paragraph.push({ ...format, text: ESCAPES[escaped] });
  }
  return paragraphs;
}

function reformat(format: TextFormat, code: string, argument: string): TextFormat {
  if (code.toLowerCase() === "f") {
    return { ...format, bold: argument.includes("|b1"), italic: argument.includes("|i1") };
  }
  const size = parseFloat(argument);
  if (code === "H" && size > 0) {
    return { ...format, height: /x$/i.test(argument) ? format.height * size : size };
  }
  return format;
}

/** Writes a stack on one line, apart from a number before it: 3½ must not read as 31/2. */
function unstack(stack: string, before: Span | undefined): string {
  const [upper = "", lower = ""] = stack.split(/[/#^]/).map((part) => part.trim());
  if (upper === "2" && lower === "") return "²";
  if (upper === "3" && lower === "") return "³";
  const gap = before && /\d$/.test(before.text) ? "\u00a0" : "";
  return gap + [upper, lower].filter((part) => part !== "").join("/");
}
