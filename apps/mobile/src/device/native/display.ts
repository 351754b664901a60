import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import type { Display } from "../system";

/** Holds the splash from now on, so call it before the first render. */
export function holdDisplay(): Display {
  void SplashScreen.preventAutoHideAsync();
  return {
    hideSplash: () => SplashScreen.hide(),
    keepAwake() {
      const tag = randomUUID();
      const holding = activateKeepAwakeAsync(tag);
      return () => void holding.then(() => deactivateKeepAwake(tag));
    },
  };
}
