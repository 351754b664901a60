import { readFile } from "node:fs/promises";
import { t } from "@plumbmark/shared/texts";
import { kml } from "@tmcw/togeojson";
import { DOMParser, type Document } from "@xmldom/xmldom";
import { UnusableFile } from "../conversion";

/** Prefixes that exporters use without declaring them. */
const OFTEN_UNDECLARED = {
  gx: "http://www.google.com/kml/ext/2.2",
  xsi: "http://www.w3.org/2001/XMLSchema-instance",
};

/** A GeoJSON or KML file as GeoJSON, not yet checked. */
export async function readMapFile(path: string): Promise<unknown> {
  const text = new TextDecoder().decode(await readFile(path)).trim();
  if (text === "") throw new UnusableFile(t("maps.file.noShapes"));
  if (text.startsWith("{")) return parseJson(text);
  if (text.startsWith("<")) return parseKml(text);
  if (text.startsWith("PK")) throw new UnusableFile(t("maps.file.zipped"));
  throw new UnusableFile(t("maps.file.unknownFormat"));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (!(cause instanceof SyntaxError)) throw cause;
    throw new UnusableFile(t("maps.file.brokenJson", { fault: quotable(cause.message) }));
  }
}

function parseKml(text: string): unknown {
  const document = parseXml(text);
  const root = document.documentElement;
  if (!["kml", "Document", "Folder", "Placemark"].includes(root?.localName ?? "")) {
    throw new UnusableFile(t("maps.file.unknownFormat"));
  }
  for (const element of [...document.getElementsByTagName("coordinates")]) {
    element.textContent = checkedPositions(element.textContent ?? "");
  }
  // Only placemarks are shapes. togeojson would draw the frame of a picture or a link as an area.
  for (const tag of ["GroundOverlay", "NetworkLink"]) {
    for (const element of [...document.getElementsByTagName(tag)]) {
      element.parentNode?.removeChild(element);
    }
  }
  return kml(document);
}

/** togeojson skips or misreads a position that it doesn't understand, without a word. */
function checkedPositions(text: string): string {
  const positions = text.trim().replace(/\s+/g, " ").replace(/ ?, ?/g, ",");
  const unreadable = positions.split(" ").find((position) => !isPosition(position));
  if (unreadable) {
    throw new UnusableFile(t("maps.file.badKmlPosition", { position: quotable(unreadable) }));
  }
  return positions;
}

function isPosition(text: string): boolean {
  const numbers = text.split(",").map(parseFloat);
  return (numbers.length === 2 || numbers.length === 3) && numbers.every(Number.isFinite);
}

function parseXml(text: string): Document {
  try {
    return new DOMParser({ xmlns: OFTEN_UNDECLARED }).parseFromString(text, "text/xml");
  } catch (cause) {
    throw new UnusableFile(t("maps.file.brokenKml"), { cause });
  }
}

/** Short, and without control characters, which the database can't store in a message. */
function quotable(text: string): string {
  return text.slice(0, 100).replace(/[\s\p{C}]+/gu, " ");
}
