import { readFile } from "node:fs/promises";
import {
  type CadDocument,
  type DwgFileHeader,
  DwgFileHeaderAC15,
  DwgReader,
  ObjectType,
} from "@node-projects/acad-ts";
import { t } from "@plumbmark/shared/texts";
import { UnusableFile } from "../conversion";

/** A DWG's first six bytes name its version. */
const VERSIONS = { r13: "AC1012", r2004: "AC1018", r2018: "AC1032" };
/** From 2004 on, the lowest bit of this byte says that the data is encrypted. */
const SECURITY_FLAGS_OFFSET = 0x18;
/** How the reader reports an object that it skipped, with a type number if it is a built-in one. */
const SKIPPED_OBJECT = /^Could not read (\d+)?/;

export interface DwgFile {
  document: CadDocument;
  /** How many entities the reader had to skip. */
  unreadable: number;
}

export async function readDwg(path: string): Promise<DwgFile> {
  const bytes = await readFile(path);
  const version = bytes.toString("latin1", 0, 6);
  if (version < VERSIONS.r13 || version > VERSIONS.r2018) {
    throw new UnusableFile(t("conversion.dwg.unknownVersion"));
  }
  const isModern = version >= VERSIONS.r2004;
  if (isModern && (bytes[SECURITY_FLAGS_OFFSET] ?? 0) & 1) {
    throw new UnusableFile(t("conversion.dwg.locked"));
  }

  let reportedSkips = 0;
  const document = parse(bytes, isModern, (message) => {
    if (reportsSkippedEntity(message)) reportedSkips++;
  });
  return { document, unreadable: isModern ? countMissingEntities(document) : reportedSkips };
}

function parse(bytes: Buffer, isModern: boolean, onNotice: (message: string) => void): CadDocument {
  const reader = new DwgReader(new Uint8Array(bytes).buffer, (_, notice) =>
    onNotice(notice.message),
  );
  reader.configuration.keepUnknownEntities = true;
  try {
    if (!isModern) assertWhole(reader.readFileHeader(), bytes.length);
    return reader.read();
  } catch (cause) {
    throw new UnusableFile(t("conversion.dwg.damaged"), { cause });
  }
}

/** In a file from before 2004 that is cut off, the reader would look for the rest for ever. */
function assertWhole(header: DwgFileHeader, length: number): void {
  const sections = header instanceof DwgFileHeaderAC15 ? [...header.records.values()] : [];
  if (sections.some(({ seeker, size }) => seeker + size > length)) {
    throw new Error("A section reaches past the end of the file.");
  }
}

/** From 2004 on, each block lists its entities, so those that never arrived can be counted. */
function countMissingEntities(document: CadDocument): number {
  const handles = [...(document.blockRecords ?? [])].flatMap((block) => block.ownedObjectHandles);
  return handles.filter((handle) => !document.getCadObject(handle)).length;
}

/** The types from block control to multiline style are table entries, which are never drawn. */
function reportsSkippedEntity(message: string): boolean {
  const match = SKIPPED_OBJECT.exec(message);
  if (!match) return false;
  const type = Number(match[1]);
  return !(type >= ObjectType.BLOCK_CONTROL_OBJ && type <= ObjectType.MLINESTYLE);
}
