import { type ReactElement, useEffect, useRef, useState, useSyncExternalStore } from "react";
import type { Controls } from "../switches";

const FOLLOW_ADDRESS_MS = 250;

const FRAMES = [
  { id: "phone", label: "Phone", width: 390, height: 844 },
  { id: "tablet", label: "Tablet", width: 820, height: 1180 },
  { id: "tabletOnItsSide", label: "Tablet on its side", width: 1180, height: 820 },
] as const;

/** Runs the app in an iframe, so that the window it measures is the size of a phone or a tablet. */
export function Frame({ controls }: { controls: Controls }): ReactElement {
  const { frame } = useSyncExternalStore(controls.onChange, controls.get);
  const { width, height } = FRAMES.find(({ id }) => id === frame) ?? FRAMES[0];
  const [firstAddress] = useState(location.href);
  const app = useRef<HTMLIFrameElement>(null);

  // The tab takes on the app's address, so that a reload comes back to the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const inside = app.current?.contentWindow?.location;
      if (inside?.host === location.host && inside.href !== location.href) {
        history.replaceState(null, "", inside.href);
      }
    }, FOLLOW_ADDRESS_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="stage">
      <iframe ref={app} title="Plumbmark" src={firstAddress} style={{ width, maxHeight: height }} />
      <div>
        {FRAMES.map(({ id, label }) => (
          <button key={id} aria-pressed={id === frame} onClick={() => controls.set({ frame: id })}>
            {label}
          </button>
        ))}
      </div>
    </main>
  );
}
