import { Directory, File, Paths } from "expo-file-system";
import type { Files } from "../storage";

export function fileAt(path: string): File {
  return new File(Paths.document, path);
}

export function writableFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function readStart(uri: string, length: number): Promise<Uint8Array> {
  const handle = new File(uri).open();
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const files: Files = {
  uriOf: (path) => fileAt(path).uri,
  exists: async (path) => fileAt(path).exists,
  readBytes: async (uri) => new File(uri).bytes(),
  readStart,
  readText: async (uri) => new File(uri).text(),
  readBase64: async (uri) => new File(uri).base64(),
  write: async (path, content) => writableFileAt(path).write(content),
  copy: async (uri, path) => new File(uri).copy(writableFileAt(path), { overwrite: true }),
  move: async (uri, path) => new File(uri).move(writableFileAt(path), { overwrite: true }),
  remove: async (uri) => removeIfThere(new File(uri)),
  removeFolder: async (path) => removeIfThere(new Directory(Paths.document, path)),
};
