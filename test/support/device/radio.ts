import { randomUUID } from "node:crypto";
import { Agent, type IncomingMessage, request } from "node:http";
import { basename } from "node:path";
import { gunzipSync } from "node:zlib";
import type {
  Fetch,
  Files,
  HttpRequest,
  Network,
  Transfers,
} from "../../../apps/mobile/src/device";

type Outgoing = Omit<HttpRequest, "body"> & { body?: string | Buffer };

function multipartForm(fields: Record<string, string>, fileName: string, file: Uint8Array) {
  const boundary = randomUUID();
  const partHead = (name: string) =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const head = [
    ...Object.entries(fields).map(([name, value]) => `${partHead(name)}\r\n\r\n${value}\r\n`),
    `${partHead("file")}; filename="${fileName}"\r\nContent-Type: application/octet-stream\r\n\r\n`,
  ];
  return {
    type: `multipart/form-data; boundary=${boundary}`,
    body: Buffer.concat([Buffer.from(head.join("")), file, Buffer.from(`\r\n--${boundary}--\r\n`)]),
  };
}

async function readAnswer(response: IncomingMessage, onProgress?: (fraction: number) => void) {
  const length = Number(response.headers["content-length"] ?? Infinity);
  const chunks: Buffer[] = [];
  let received = 0;
  for await (const chunk of response) {
    chunks.push(chunk);
    received += chunk.length;
    onProgress?.(received / length);
  }
  const bytes = Buffer.concat(chunks);
  const body = response.headers["content-encoding"] === "gzip" ? gunzipSync(bytes) : bytes;
  return { status: Number(response.statusCode), body };
}

/** Uses node:http, since Jest stubs the global fetch and Node has none without its JIT. */
export function nodeRadio(files: Files) {
  const agent = new Agent({ keepAlive: true });
  const listeners = new Set<(isConnected: boolean) => void>();
  let isOff = false;

  function send(url: string, { method, headers, body, signal }: Outgoing) {
    return new Promise<IncomingMessage>((resolve, reject) => {
      if (isOff) throw new TypeError("Network request failed");
      request(url, { agent, method, signal, headers: { "accept-encoding": "gzip", ...headers } })
        .on("response", resolve)
        .on("error", reject)
        .end(body);
    });
  }

  const fetch: Fetch = async (url, outgoing) => {
    const { status, body } = await readAnswer(await send(url, outgoing), outgoing.onProgress);
    return { status, text: async () => body.toString() };
  };

  const transfers: Transfers = {
    async upload({ url, headers, path, fields, signal, onProgress }) {
      const form = multipartForm(fields, basename(path), await files.readBytes(files.uriOf(path)));
      const response = await send(url, {
        method: "POST",
        headers: { ...headers, "content-type": form.type },
        body: form.body,
        signal,
      });
      onProgress(1);
      const { status, body } = await readAnswer(response);
      return { status, body: body.toString() };
    },
    async download({ url, headers, path, signal, onProgress }) {
      const response = await send(url, { method: "GET", headers, signal });
      const { status, body } = await readAnswer(response, onProgress);
      await files.write(path, body);
      return { status };
    },
  };

  const network: Network = {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function setAirplaneMode(isOn: boolean, { silently = false } = {}) {
    isOff = isOn;
    if (isOn) agent.destroy();
    if (!silently) for (const listener of [...listeners]) listener(!isOn);
  }

  return { fetch, transfers, network, setAirplaneMode };
}
