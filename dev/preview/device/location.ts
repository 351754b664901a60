import type { Fix, Location } from "@plumbmark/mobile/src/device";
import type { Controls, Switches } from "../switches";

const METRES_PER_DEGREE = 111_320;
const STROLL_METRES = 4;
const SECONDS_PER_LAP = 60;

/** A figure of eight that starts at the position set in the dev bar. */
function strolled({ lat, lng, accuracy }: Switches, seconds: number): Fix {
  const angle = (2 * Math.PI * seconds) / SECONDS_PER_LAP;
  const reach = STROLL_METRES / METRES_PER_DEGREE;
  return {
    lat: lat + (reach * Math.sin(2 * angle)) / 2,
    lng: lng + (reach * Math.sin(angle)) / Math.cos((lat * Math.PI) / 180),
    accuracy,
  };
}

export function browserLocation(controls: Controls): Location {
  const canLocate = (): boolean =>
    controls.get().locationOn && controls.get().locationPermission === "granted";

  return {
    permission: async () => controls.get().locationPermission,
    async requestPermission() {
      if (controls.get().locationPermission === "undetermined") {
        const isAllowed = confirm("Allow Plumbmark to use your location?");
        controls.set({ locationPermission: isAllowed ? "granted" : "denied" });
      }
      return controls.get().locationPermission === "granted";
    },
    async watch(onFix) {
      if (!canLocate()) throw new Error("Location is switched off or not allowed.");
      let seconds = 0;
      const timer = setInterval(() => {
        if (canLocate()) onFix(strolled(controls.get(), seconds++));
      }, 1000);
      return () => clearInterval(timer);
    },
  };
}
