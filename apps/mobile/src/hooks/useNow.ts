import { useEffect, useState } from "react";
import { useDevice } from "../providers/DeviceContext";

const MINUTE_MS = 60_000;

/** The phone's time, renewed at an interval and whenever the app comes to the front. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const { clock, appState } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(intervalMs, () => setNow(clock.now())), [clock, intervalMs, now]);
  useEffect(() => appState.onForeground(() => setNow(clock.now())), [appState, clock]);
  return now;
}
