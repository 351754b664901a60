import { AppState as NativeAppState } from "react-native";
import type { AppState } from "../system";

export const appState: AppState = {
  // iOS is "inactive" while it starts, and under a system dialog.
  isForeground: () => NativeAppState.currentState !== "background",
  onForeground(listener) {
    const subscription = NativeAppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};
