import { ERROR_STATUS, LIMITS, Refusal } from "@plumbmark/shared";
import { URL } from "node:url";
import type { CoreDevice, Files } from "../../apps/mobile/src/device";
import type { Accounts } from "./accounts";
import type { Routes } from "./route";

interface Incoming {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
  file?: Uint8Array;
}

/** Answers a phone's fetch and transfers from routes, with no socket in between. */
export function serve(routes: Routes, accounts: Accounts) {
  function route({ method, url, headers, body, file = new Uint8Array() }: Incoming) {
    if (body && Buffer.byteLength(body) > LIMITS.pushBytes) {
      throw new Refusal("tooLarge", "This is too large to send.");
    }
    const { pathname, searchParams } = new URL(url);
    const input = body ? JSON.parse(body) : Object.fromEntries(searchParams);
    const user = () => accounts.userOf(headers.authorization);
    for (const [pattern, handle] of Object.entries(routes)) {
      const match = new RegExp(`^${pattern.replace("*", "(.+)")}$`).exec(`${method} ${pathname}`);
      if (match) return handle({ param: match[1] ?? "", input, file, user });
    }
    throw new Refusal("notFound", `The fake backend has no ${method} ${pathname}.`);
  }

  async function answer(incoming: Incoming) {
    try {
      const value = await route(incoming);
      const content = ArrayBuffer.isView(value) ? (value as Uint8Array) : JSON.stringify(value);
      return { status: 200, content };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message } = error;
      return { status: ERROR_STATUS[code], content: JSON.stringify({ code, message }) };
    }
  }

  // One call at a time, which is what the real server's lock and transactions come to.
  let lastCall: Promise<unknown> = Promise.resolve();
  function answerInTurn(incoming: Incoming) {
    const call = Promise.allSettled([lastCall]).then(() => answer(incoming));
    lastCall = call;
    return call;
  }

  return (files: Files): Pick<CoreDevice, "fetch" | "transfers"> => ({
    async fetch(url, request) {
      const { status, content } = await answerInTurn({ url, ...request });
      return { status, text: async () => String(content) };
    },
    transfers: {
      async upload({ url, headers, path, fields, onProgress }) {
        const file = await files.readBytes(files.uriOf(path));
        const body = JSON.stringify(fields);
        const { status, content } = await answerInTurn({
          method: "POST",
          url,
          headers,
          body,
          file,
        });
        onProgress(1);
        return { status, body: String(content) };
      },
      async download({ url, headers, path, onProgress }) {
        const { status, content } = await answerInTurn({ method: "GET", url, headers });
        await files.write(path, content);
        onProgress(1);
        return { status };
      },
    },
  });
}
