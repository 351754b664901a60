import { useEffect, useState } from "react";
import { useDevice } from "../../../providers/DeviceContext";

/** The phone's time, renewed each second. */
export function useSecondHand(): Date {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(1_000, () => setNow(clock.now())), [clock, now]);
  return now;
}
