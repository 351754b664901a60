const PLACEHOLDERS = ["{z}", "{x}", "{y}"];

/** The phone's map fills only {z}, {x} and {y}, and throws natively on anything malformed. */
export function isTileTemplate(template: string): boolean {
  const filled = template.replace(/\{[zxy]\}/g, "0");
  return (
    PLACEHOLDERS.every((placeholder) => template.includes(placeholder)) &&
    /^https?:\/\/[^\s{}]+$/.test(filled)
  );
}
