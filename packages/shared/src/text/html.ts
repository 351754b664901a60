/** Markup that is safe to put in a page as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | null | undefined | false | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return "";
  if (Array.isArray(value)) return value.map(toMarkup).join("");
  if (typeof value === "object") return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values are escaped, so that what people typed stays text. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: parts.map((part, index) => part + toMarkup(values[index])).join("") };
}
