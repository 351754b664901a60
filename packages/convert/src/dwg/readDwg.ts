import { readFile } from "node:fs/promises";
import { type CadDocument, DwgReader, NotificationType } from "@node-projects/acad-ts";
import { t } from "@plumbmark/shared/texts";
import { UnusableFile } from "../conversion";

/** The first six bytes name the version: these are R13 and 2018. */
const OLDEST_VERSION = "AC1012";
const NEWEST_VERSION = "AC1032";

export interface DwgFile {
  document: CadDocument;
  /** How many objects the reader had to skip. */
  unreadable: number;
}

export async function readDwg(path: string): Promise<DwgFile> {
  const bytes = await readFile(path);
  const version = bytes.toString("latin1", 0, 6);
  if (version < OLDEST_VERSION || version > NEWEST_VERSION) {
    throw new UnusableFile(t("conversion.dwg.unknownVersion"));
  }

  let unreadable = 0;
  const reader = new DwgReader(new Uint8Array(bytes).buffer, (_, { notificationType }) => {
    if (notificationType === NotificationType.Error) unreadable++;
  });
  reader.configuration.keepUnknownEntities = true;
  try {
    const document = reader.read();
    return { document, unreadable };
  } catch (cause) {
    throw new UnusableFile(t("conversion.dwg.damaged"), { cause });
  }
}
