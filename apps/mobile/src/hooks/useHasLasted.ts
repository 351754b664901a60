import { useEffect, useState } from "react";
import { useDevice } from "../providers/DeviceContext";

/** True once a condition has held for so long without a break. */
export function useHasLasted(condition: boolean, milliseconds: number): boolean {
  const { clock } = useDevice();
  const [hasLasted, setLasted] = useState(false);

  useEffect(() => {
    if (!condition) return;
    const cancel = clock.after(milliseconds, () => setLasted(true));
    return () => {
      cancel();
      setLasted(false);
    };
  }, [clock, condition, milliseconds]);

  return condition && hasLasted;
}
