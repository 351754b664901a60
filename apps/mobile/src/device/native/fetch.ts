import type { Fetch } from "../network";

/** On Android, the text() of Expo's fetch never settles when the connection drops mid-answer. */
export const fetchWhole: Fetch = (url, { method, headers, body, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const fail = (): void => reject(new TypeError("Network request failed"));
    if (signal.aborted) return fail();

    const request = new XMLHttpRequest();
    const abort = (): void => request.abort();
    signal.addEventListener("abort", abort);
    request.onloadend = () => signal.removeEventListener("abort", abort);
    request.onload = () =>
      resolve({ status: request.status, text: async () => request.responseText });
    request.onprogress = () => onProgress?.();
    request.onerror = fail;
    request.ontimeout = fail;
    request.onabort = fail;

    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(body ?? null);
  });
