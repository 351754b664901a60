import { useEffect, useState } from "react";
import { useDevice } from "../providers/DeviceContext";

const MINUTE_MS = 60_000;

/** The phone's time, renewed each minute and whenever the app comes to the front. */
export function useNow(): Date {
  const { clock, appState } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(MINUTE_MS, () => setNow(clock.now())), [clock, now]);
  useEffect(() => appState.onForeground(() => setNow(clock.now())), [appState, clock]);
  return now;
}
