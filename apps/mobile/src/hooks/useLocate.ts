import { useEffect, useState } from "react";
import type { Fix, Permission } from "../device";
import { useDevice } from "../providers/DeviceContext";
import { waitForAccurateFix } from "../services/locate";
import { useAction, useShowError, type Action } from "./useAction";

export interface Locate extends Action {
  /** False once the person has refused location: "Locate me" is then hidden. */
  isOffered: boolean;
}

/** `onResult` gets the first accurate fix, else the best that came in time, else null. */
export function useLocate(onResult: (fix: Fix | null) => void): Locate {
  const device = useDevice();
  const { location, appState } = device;
  const showError = useShowError();
  const [permission, setPermission] = useState<Permission>();

  useEffect(() => {
    // The person may change it in Settings while the app is open.
    const read = (): void => void location.permission().then(setPermission, showError);
    read();
    return appState.onForeground(read);
  }, [appState, location, showError]);

  const locate = useAction(async () => {
    const isGranted = await location.requestPermission();
    setPermission(isGranted ? "granted" : "denied");
    onResult(isGranted ? await waitForAccurateFix(device) : null);
  });

  return { ...locate, isOffered: permission !== undefined && permission !== "denied" };
}
