import type { LatLng } from "./georef";

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Degrees, perhaps with minutes and seconds: 59.9075 or 59°54'27".
const ANGLE = String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?`;
const LETTERS_AFTER = new RegExp(
  String.raw`^${ANGLE}\s*([NS]?)(?:\s*[,;]\s*|\s+)${ANGLE}\s*([EW]?)$`,
);

/** Reads latitude and longitude as a map app, a survey or a keyboard with decimal commas gives them. */
export function readCoordinates(typed: string): LatLng | null {
  const text = typed
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[″”]|''/g, '"')
    .replace(/[′’]/g, "'")
    .replace(/[()]/g, "")
    .trim()
    .replace(/^([NS])\s*(.+?)[\s,;]+([EW])\s*(.+)$/, "$2$1 $4$3");
  const parts = LETTERS_AFTER.exec(text);
  // "59,9" is one number with a decimal comma, not a place at whole degrees.
  if (!parts || /^-?\d+,\d+$/.test(text)) return null;

  const lat = toDegrees(parts.slice(1, 6));
  const lng = toDegrees(parts.slice(6));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function toDegrees([sign, degrees, minutes, seconds, letter]: (string | undefined)[]): number {
  const size = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return sign === "-" || letter === "S" || letter === "W" ? -size : size;
}

function toNumber(digits = "0"): number {
  return Number(digits.replace(",", "."));
}
