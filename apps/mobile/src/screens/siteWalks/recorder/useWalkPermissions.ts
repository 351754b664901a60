import { useCallback, useEffect, useState } from "react";
import { useShowError } from "../../../hooks/useAction";
import { useDevice } from "../../../providers/DeviceContext";

export interface WalkPermissions {
  hasCamera: boolean;
  hasLocation: boolean;
}

/** Undefined until the person has answered. The function asks again. */
export function useWalkPermissions(): [WalkPermissions | undefined, () => void] {
  const { camera, location } = useDevice();
  const showError = useShowError();
  const [permissions, setPermissions] = useState<WalkPermissions>();

  const ask = useCallback(() => {
    // In turn, since Android shows one question at a time.
    const askBoth = async (): Promise<WalkPermissions> => ({
      hasCamera: await camera.requestPermission(),
      hasLocation: await location.requestPermission(),
    });
    askBoth().then(setPermissions, showError);
  }, [camera, location, showError]);

  useEffect(ask, [ask]);
  return [permissions, ask];
}
