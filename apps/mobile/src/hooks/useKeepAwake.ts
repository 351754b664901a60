import { useEffect } from "react";
import { useDevice } from "../providers/DeviceContext";

export function useKeepAwake(isWanted: boolean): void {
  const { display } = useDevice();
  useEffect(() => (isWanted ? display.keepAwake() : undefined), [display, isWanted]);
}
