import { randomUUID } from "node:crypto";
import { createReadStream, statSync } from "node:fs";
import { copyFile, mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { buffer } from "node:stream/consumers";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { Files } from "../../../apps/mobile/src/device";

export type Disk = ReturnType<typeof nodeDisk>;

export function nodeDisk(folder: string) {
  let isFull = false;

  const fileOf = (path: string) => join(folder, "documents", path);

  async function withFolder(file: string) {
    await mkdir(dirname(file), { recursive: true });
    return file;
  }

  async function withRoom(file: string) {
    if (isFull) throw new Error("ENOSPC (No space left on device)");
    return withFolder(file);
  }

  const files: Files = {
    uriOf: (path) => pathToFileURL(fileOf(path)).href,
    exists: async (path) => statSync(fileOf(path), { throwIfNoEntry: false })?.isFile() ?? false,
    readBytes: async (uri) => new Uint8Array(await readFile(fileURLToPath(uri))),
    readStart: (uri, length) => buffer(createReadStream(fileURLToPath(uri), { end: length - 1 })),
    readText: async (uri) => readFile(fileURLToPath(uri), "utf8"),
    readBase64: async (uri) => readFile(fileURLToPath(uri), "base64"),
    write: async (path, content) => writeFile(await withRoom(fileOf(path)), content),
    copy: async (uri, path) => copyFile(fileURLToPath(uri), await withRoom(fileOf(path))),
    move: async (uri, path) => rename(fileURLToPath(uri), await withFolder(fileOf(path))),
    remove: async (uri) => rm(fileURLToPath(uri), { force: true }),
    removeFolder: (path) => rm(fileOf(path), { force: true, recursive: true }),
  };

  return {
    files,
    /** Puts a file where pickers, the camera and the printer leave theirs, and gives its uri. */
    async cache(name: string, content: Uint8Array | string) {
      const file = await withRoom(join(folder, "cache", randomUUID(), name));
      await writeFile(file, content);
      return pathToFileURL(file).href;
    },
    setFull(full: boolean) {
      isFull = full;
    },
  };
}
