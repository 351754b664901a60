import type { Permission, Stop } from "@plumbmark/mobile/src/device";

export interface Switches {
  airplaneMode: boolean;
  camera: boolean;
  microphone: boolean;
  locationPermission: Permission;
  locationOn: boolean;
  lat: number;
  lng: number;
  accuracy: number;
  frame: "phone" | "tablet" | "tabletOnItsSide";
}

const DEFAULTS: Switches = {
  airplaneMode: false,
  camera: true,
  microphone: true,
  locationPermission: "granted",
  locationOn: true,
  lat: 59.9075,
  lng: 10.7531,
  accuracy: 5,
  frame: "phone",
};

export interface Controls {
  get(): Switches;
  set(changes: Partial<Switches>): void;
  onChange(listener: () => void): Stop;
}

declare global {
  interface Window {
    /** Lets a script work the dev bar's switches. */
    previewControls: Controls;
  }
}

/** Kept in localStorage, which survives a reload and joins the dev bar to the framed app. */
export function controlsOf(phone: string): Controls {
  const key = `switches-${phone}`;
  const listeners = new Set<() => void>();
  const stored = (): Switches => ({
    ...DEFAULTS,
    ...JSON.parse(localStorage.getItem(key) ?? "{}"),
  });
  let switches = stored();

  function refresh(): void {
    switches = stored();
    for (const listener of listeners) listener();
  }

  window.addEventListener("storage", (event) => {
    if (event.key === key) refresh();
  });

  return {
    get: () => switches,
    set(changes) {
      localStorage.setItem(key, JSON.stringify({ ...switches, ...changes }));
      refresh();
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
