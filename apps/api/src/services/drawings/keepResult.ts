import type { Conversion } from "@plumbmark/convert";
import type { Upload } from "@plumbmark/db";
import type { Drawing, DrawingVersion } from "@plumbmark/shared";
import { fileAddress } from "../media/fileAddress";
import type { Storage } from "../media/storage";

/** What one page of a file, or one model, gives a drawing. */
export type Page = Omit<DrawingVersion, "version"> & Pick<Drawing, "format" | "warnings">;

export type KeptResult =
  | { outcome: "versions"; pages: Page[] }
  | { outcome: "shapes"; geoJsonUrl: string }
  | { outcome: "failed"; message: string };

/** Moves a conversion's files into storage, and describes it by their addresses. */
export async function keepResult(
  storage: Storage,
  upload: Upload,
  conversion: Conversion,
): Promise<KeptResult> {
  const keep = (path: string, ending: string): Promise<string> =>
    storage.keep(path, fileAddress(upload, upload.id + ending));

  if (conversion.outcome === "failed") {
    return { outcome: "failed", message: storable(conversion.message) };
  }
  if (conversion.outcome === "shapes") {
    return { outcome: "shapes", geoJsonUrl: await keep(conversion.geoJsonPath, ".geojson") };
  }

  const blank = {
    format: conversion.format,
    fileUrl: upload.fileUrl,
    width: null,
    height: null,
    tilesUrl: null,
    modelUrl: null,
    modelOrigin: null,
  };
  if (conversion.outcome === "model") {
    const modelUrl = await keep(conversion.glbPath, ".glb");
    const warnings = conversion.warnings.map(storable);
    return {
      outcome: "versions",
      pages: [{ ...blank, modelUrl, modelOrigin: conversion.origin, warnings }],
    };
  }

  const pages: Page[] = [];
  for (const { archivePath, width, height, warnings } of conversion.sheets) {
    const tilesUrl = await keep(archivePath, `-page-${pages.length + 1}.zip`);
    pages.push({ ...blank, tilesUrl, width, height, warnings: warnings.map(storable) });
  }
  return { outcome: "versions", pages };
}

// A message may quote the file, and PostgreSQL stores neither a NUL nor half a character.
function storable(message: string): string {
  return message.replace(/[\0\p{Surrogate}]/gu, "");
}
