import type { CoreDevice, Network, Transfers } from "@plumbmark/mobile/src/device";
import type { Controls } from "../switches";
import type { Disk } from "./disk";

type Radio = Pick<CoreDevice, "fetch" | "network" | "transfers">;

export function browserRadio(controls: Controls, disk: Disk): Radio {
  let connection = new AbortController();

  const network: Network = {
    onChange(listener) {
      let wasOff = controls.get().airplaneMode;
      return controls.onChange(() => {
        const isOff = controls.get().airplaneMode;
        if (isOff !== wasOff) listener(!isOff);
        wasOff = isOff;
      });
    },
  };

  network.onChange(() => {
    connection.abort();
    connection = new AbortController();
  });

  async function send(
    url: string,
    request: RequestInit & { signal: AbortSignal },
  ): Promise<Response> {
    if (controls.get().airplaneMode) throw new TypeError("Network request failed");
    const signal = AbortSignal.any([request.signal, connection.signal]);
    // Previewed phones share the browser's cache, and must not read each other's answers.
    return fetch(url, { ...request, signal, cache: "no-store" });
  }

  const transfers: Transfers = {
    async upload({ url, headers, path, fields, signal, onProgress }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append("file", await disk.read(disk.files.uriOf(path)), path.split("/").at(-1));
      const response = await send(url, { method: "POST", headers, body: form, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
    async download({ url, headers, path, signal, onProgress }) {
      const response = await send(url, { headers, signal });
      await disk.files.write(path, new Uint8Array(await response.arrayBuffer()));
      onProgress(1);
      return { status: response.status };
    },
  };

  return { fetch: send, network, transfers };
}
