import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useNow } from "../../../hooks/useNow";
import { useSignal } from "../../../hooks/useSignal";
import { useAccount } from "../../../providers/AccountProvider";
import type { DrawingOnPhone } from "./drawingStatus";

const CHECK_INTERVAL_MS = 4_000;
// Most files are ready in seconds. A slower one is left to the usual sync.
const WATCH_FOR_MS = 3 * 60_000;

/** Syncs more often while the person looks at a drawing that has just gone into conversion. */
export function useWatchConversions(drawings: DrawingOnPhone[] = []): void {
  const { sync, device } = useAccount();
  const status = useSignal(sync.status);
  const isFocused = useIsFocused();
  const now = useNow().getTime();
  const isAwaited = drawings.some(
    (drawing) =>
      drawing.status.stage === "processing" && now - Date.parse(drawing.updatedAt) < WATCH_FOR_MS,
  );

  useEffect(() => {
    if (!isAwaited || !isFocused || status.isSyncing || status.problem) return;
    return device.clock.after(CHECK_INTERVAL_MS, () => void sync.syncNow());
  }, [device, sync, status, isAwaited, isFocused]);
}
