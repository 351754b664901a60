import type { Files } from "@plumbmark/mobile/src/device";

/** A browser tells pictures and sound by their content, but must be told of these. */
const PAGE_TYPES: Record<string, string> = { html: "text/html", js: "text/javascript" };

export interface Disk {
  files: Files;
  read(uri: string): Promise<Blob>;
  /** Puts a file where pickers, the camera and the printer leave theirs, and gives its uri. */
  cache(content: Blob): Promise<string>;
}

async function startFilesWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/filesWorker.js");
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  // A first visit and a hard reload both start outside the worker's control.
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    active?.postMessage("claim");
  });
}

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?;base64,/, ""));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function browserDisk(phone: string): Promise<Disk> {
  await startFilesWorker();
  const store = await caches.open(`files-${phone}`);
  const root = `${location.origin}/phone-files/${phone}`;

  const uriOf = (path: string): string =>
    `${root}/documents/${path.split("/").map(encodeURIComponent).join("/")}`;

  async function read(uri: string): Promise<Blob> {
    const file = await store.match(uri);
    if (!file) throw new Error(`There is no file at ${uri}.`);
    return file.blob();
  }

  const files: Files = {
    uriOf,
    exists: async (path) => (await store.match(uriOf(path))) !== undefined,
    readBytes: async (uri) => new Uint8Array(await (await read(uri)).arrayBuffer()),
    readStart: async (uri, length) =>
      new Uint8Array(await (await read(uri)).slice(0, length).arrayBuffer()),
    readText: async (uri) => (await read(uri)).text(),
    readBase64: async (uri) => toBase64(await read(uri)),
    write(path, content) {
      const type = PAGE_TYPES[path.split(".").at(-1) ?? ""];
      return store.put(uriOf(path), new Response(new Blob([content.slice()], { type })));
    },
    copy: async (uri, path) => store.put(uriOf(path), new Response(await read(uri))),
    async move(uri, path) {
      await files.copy(uri, path);
      await files.remove(uri);
    },
    async remove(uri) {
      await store.delete(uri);
    },
    async removeFolder(path) {
      const inFolder = (await store.keys()).filter(({ url }) => url.startsWith(`${uriOf(path)}/`));
      await Promise.all(inFolder.map(({ url }) => files.remove(url)));
    },
  };

  async function cache(content: Blob): Promise<string> {
    const uri = `${root}/cache/${crypto.randomUUID()}`;
    await store.put(uri, new Response(content));
    return uri;
  }

  return { files, read, cache };
}
