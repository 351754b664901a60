import { extname } from "node:path";
import { fileTypeFromFile } from "file-type";

export const PICTURE_TYPES = new Map([
  ["jpg", "image/jpeg"],
  ["png", "image/png"],
  ["webp", "image/webp"],
]);

// Android's recorder labels its AAC files as plain MP4.
export const SOUND_TYPES = new Map([
  ["m4a", "audio/mp4"],
  ["mp4", "audio/mp4"],
  ["3gp", "audio/3gpp"],
  ["aac", "audio/aac"],
  ["mp3", "audio/mpeg"],
  ["ogg", "audio/ogg"],
  ["opus", "audio/ogg"],
  ["wav", "audio/wav"],
  ["webm", "audio/webm"],
]);

const CONTENT_TYPES = new Map([
  ...PICTURE_TYPES,
  ...SOUND_TYPES,
  ["pdf", "application/pdf"],
  ["zip", "application/zip"],
  ["glb", "model/gltf-binary"],
  ["json", "application/json"],
  ["geojson", "application/geo+json"],
]);

/** The extension that a file's first bytes call for, whatever its sender named it. */
export async function extensionByContent(path: string): Promise<string> {
  return (await fileTypeFromFile(path))?.ext.replace(/\W/g, "") ?? "bin";
}

export function contentTypeOf(storedName: string): string {
  return CONTENT_TYPES.get(extname(storedName).slice(1)) ?? "application/octet-stream";
}
