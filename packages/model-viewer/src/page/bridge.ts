import type { PageCommand, PageEvent } from "../messages";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function tellApp(event: PageEvent): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(event));
}

/** Runs the app's commands one after another, so that a "select" waits for its "show". */
export function obeyApp(run: (command: PageCommand) => Promise<void> | void): void {
  let queue = Promise.resolve();
  const enqueue = ({ data }: MessageEvent<string>): void => {
    queue = queue.then(() => run(JSON.parse(data))).catch(giveUp);
  };
  window.addEventListener("message", enqueue);
}

export function giveUp(error: unknown): void {
  console.error(error);
  tellApp({ type: "failed", disciplineId: null });
}
