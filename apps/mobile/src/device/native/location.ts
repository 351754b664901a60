import * as ExpoLocation from "expo-location";
import type { Location } from "../capture";
import type { Secrets } from "../storage";
import { askUnlessGranted } from "./permission";

const LAST_ANSWER_KEY = "locationAnswer";

const WATCH_OPTIONS: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining Google's dialog about network positioning would fail a watch that GPS can serve.
  mayShowUserSettingsDialog: false,
};

export function phoneLocation(secrets: Secrets): Location {
  return {
    async permission() {
      const { status, canAskAgain } = await ExpoLocation.getForegroundPermissionsAsync();
      if (status !== "denied" || !canAskAgain) return status;
      // Once Android's "Only this time" has run out it reads as denied, though nobody said no.
      return (await secrets.get(LAST_ANSWER_KEY)) === "granted" ? "undetermined" : "denied";
    },

    async requestPermission() {
      const isGranted = await askUnlessGranted(
        ExpoLocation.getForegroundPermissionsAsync,
        ExpoLocation.requestForegroundPermissionsAsync,
      );
      await secrets.set(LAST_ANSWER_KEY, isGranted ? "granted" : "denied");
      return isGranted;
    },

    async watch(onFix) {
      // Android would start the watch and stay silent.
      if (!(await ExpoLocation.hasServicesEnabledAsync()))
        throw new Error("Location is switched off.");
      const subscription = await ExpoLocation.watchPositionAsync(WATCH_OPTIONS, ({ coords }) => {
        // iOS marks a position that it doesn't know with a negative accuracy.
        if (coords.accuracy !== null && coords.accuracy < 0) return;
        // Android gives 0 for an accuracy that it doesn't know.
        onFix({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy || null });
      });
      return () => subscription.remove();
    },
  };
}
