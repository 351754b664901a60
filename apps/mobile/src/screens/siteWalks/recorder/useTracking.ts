import type { TrackPoint } from "@plumbmark/shared";
import { useEffect, useState } from "react";
import type { Fix } from "../../../device";
import { useShowError } from "../../../hooks/useAction";
import { useAccount } from "../../../providers/AccountProvider";
import { useDevice } from "../../../providers/DeviceContext";
import { extendsTrack, keepPoint, pointAt } from "../../../services/siteWalks/track";
import type { WalkPermissions } from "./useWalkPermissions";

export interface Tracking {
  /** Location is refused, or switched off. */
  isOff: boolean;
  latest: TrackPoint | null;
}

/** Adds to the walk's track while mounted. Each new answer about the permissions starts it afresh. */
export function useTracking(walkId: string, permissions: WalkPermissions | undefined): Tracking {
  const { database } = useAccount();
  const { location, clock } = useDevice();
  const showError = useShowError();
  const [tracking, setTracking] = useState<Tracking>({ isOff: false, latest: null });

  useEffect(() => {
    if (!permissions?.hasLocation) return;
    let lastKept: TrackPoint | null = null;

    function onFix(fix: Fix): void {
      const point = pointAt(fix, clock.now());
      setTracking({ isOff: false, latest: point });
      if (!extendsTrack(lastKept, point)) return;
      lastKept = point;
      database.write("memos", (tx) => keepPoint(tx, walkId, point)).catch(showError);
    }

    const watching = location.watch(onFix).then(
      (stop) => {
        setTracking(({ latest }) => ({ isOff: false, latest }));
        return stop;
      },
      () => setTracking({ isOff: true, latest: null }),
    );
    return () => void watching.then((stop) => stop?.());
  }, [clock, database, location, permissions, showError, walkId]);

  return permissions?.hasLocation === false ? { isOff: true, latest: null } : tracking;
}
