import type { Fix, Location, Permission } from "../../../apps/mobile/src/device";

export function nodeLocation() {
  const watchers = new Set<{ onFix: (fix: Fix) => void }>();
  let permission: Permission = "granted";
  let answer: Permission = "granted";
  let isSwitchedOn = true;
  let fix: Fix | null = { lat: 59.9075, lng: 10.7531, accuracy: 5 };

  const location: Location = {
    permission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = answer;
      return permission === "granted";
    },
    async watch(onFix) {
      if (permission !== "granted") throw new Error("Not authorized to use location services");
      if (!isSwitchedOn) throw new Error("Location services are switched off");
      const watcher = { onFix };
      watchers.add(watcher);
      if (fix) onFix(fix);
      return () => watchers.delete(watcher);
    },
  };

  const controls = {
    /** `whenAsked` is what the person answers while the permission is undetermined. */
    setLocationPermission(current: Permission, whenAsked: Permission = "granted") {
      permission = current;
      answer = whenAsked;
    },
    switchLocation(isOn: boolean) {
      isSwitchedOn = isOn;
    },
    /** Reports a fix to every watcher, now and as each starts. Null means that none comes. */
    setFix(next: Fix | null) {
      fix = next;
      if (next) for (const { onFix } of [...watchers]) onFix(next);
    },
    isWatchingLocation: () => watchers.size > 0,
  };

  return { location, controls };
}
