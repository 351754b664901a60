import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { Documents } from "../storage";
import { fileAt } from "./files";

const A4_POINTS = { width: 595, height: 842 };
/** Left out, Android prints in the text size of the phone's settings. */
const TEXT_ZOOM_PERCENT = 100;

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // Both platforms report a cancel as an error, with other codes but these same words.
    if (String(error).includes("cancelled by the user")) return null;
    throw error;
  }
}

/** Never replaces a file: an earlier report of the same name may hold other tasks. */
async function saveInto(folder: Directory, pdf: File): Promise<void> {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let name = pdf.name;
  for (let copy = 2; taken.has(name); copy += 1) {
    name = pdf.name.replace(/(\.pdf)?$/i, `-${copy}$1`);
  }
  folder.createFile(name, "application/pdf").write(await pdf.bytes());
}

export const documents: Documents = {
  async pick({ multiple }) {
    // Any type, since phones have none for DWG, IFC or GeoJSON.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      size: size ?? new File(uri).size,
    }));
  },

  async printPdf(html, margin) {
    const page =
      Platform.OS === "ios"
        ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
        : { html: `${html}<style>@page { margin: ${margin}pt }</style>` };
    const { uri } = await printToFileAsync({ ...page, ...A4_POINTS, textZoom: TEXT_ZOOM_PERCENT });
    return uri;
  },

  sharePdf: (path) =>
    shareAsync(fileAt(path).uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" }),

  async savePdfs(paths) {
    const folder = await pickFolder();
    if (!folder) return false;
    for (const path of paths) await saveInto(folder, fileAt(path));
    return true;
  },
};
