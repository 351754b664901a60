import { Refusal, t } from "@plumbmark/shared";
import { useCallback, useRef, useState } from "react";
import { useDevice } from "../providers/DeviceContext";
import { useToast } from "../providers/ToastProvider";
import { ApiError } from "../services/http";
import { problemOf } from "../sync/problems";

/** Tells the person what went wrong: in a toast, unless the screen has a place of its own for it. */
export function useShowError(show?: (message: string) => void): (error: unknown) => void {
  const device = useDevice();
  const toast = useToast();
  const tell = show ?? toast;
  return useCallback(
    (error) => {
      const isWorded = error instanceof Refusal || error instanceof ApiError;
      tell(isWorded ? error.message : t(`sync.error.${problemOf(error, device)}`));
    },
    [device, tell],
  );
}

export interface Action<Inputs extends unknown[] = []> {
  run: (...inputs: Inputs) => void;
  isBusy: boolean;
}

/** Work that a tap starts. A second tap meanwhile does nothing, and a failure is shown. */
export function useAction<Inputs extends unknown[] = []>(
  work: (...inputs: Inputs) => Promise<unknown>,
  onError?: (message: string) => void,
): Action<Inputs> {
  const showError = useShowError(onError);
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  function run(...inputs: Inputs): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    void work(...inputs)
      .catch(showError)
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }

  return { run, isBusy };
}
