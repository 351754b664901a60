import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { t } from "@plumbmark/shared/texts";
import { fileTypeFromFile } from "file-type";
import type { DrawingFormat } from "@plumbmark/shared";
import { UnusableFile } from "./conversion";

const HEAD_BYTES = 1024;
const DXF_START = /^\s*0\s+SECTION\s+2\s|^AutoCAD Binary DXF/m;
/** Revit shares its container with older Word and Excel files. Only Revit's has this stream. */
const REVIT_STREAM_NAME = Buffer.from("BasicFileInfo", "utf16le");

/** Tells the format from the content, or says what the file is instead. */
export async function drawingFormatOf(path: string): Promise<DrawingFormat> {
  const headBytes = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));
  if (headBytes.length === 0) throw new UnusableFile(t("conversion.empty"));
  const head = new TextDecoder().decode(headBytes);

  const type = (await fileTypeFromFile(path))?.ext;
  if (type === "pdf" || type === "jpg" || type === "png" || type === "dwg") return type;
  if (type === "apng") return "png";
  if (type === "cfb" && (await contains(path, REVIT_STREAM_NAME))) return "rvt";
  if (type !== undefined) throw new UnusableFile(adviceFor(type));

  if (head.includes("ISO-10303-21")) return "ifc";
  // Plotters and mail programs put lines of their own before a PDF's header.
  if (head.includes("%PDF-")) return "pdf";
  if (DXF_START.test(head)) throw new UnusableFile(t("conversion.foreign.dxf"));
  throw new UnusableFile(t("conversion.foreign.unknown"));
}

function adviceFor(type: string): string {
  const format = type.toUpperCase();
  if (["heic", "avif", "webp", "gif", "bmp", "tif", "jp2", "jxl", "psd"].includes(type)) {
    return t("conversion.foreign.picture", { format });
  }
  if (["cfb", "docx", "xlsx", "pptx", "vsdx", "odt", "ods", "odp", "odg", "rtf"].includes(type)) {
    return t("conversion.foreign.document");
  }
  if (["zip", "7z", "rar", "gz", "tar", "tar.gz"].includes(type)) {
    return t("conversion.foreign.archive", { format });
  }
  return t("conversion.foreign.unknown");
}

// A stream's name never straddles two chunks, since names start on multiples of 128 bytes.
async function contains(path: string, streamName: Buffer): Promise<boolean> {
  return createReadStream(path).some((chunk: Buffer) => chunk.includes(streamName));
}
