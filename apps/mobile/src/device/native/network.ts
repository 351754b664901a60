import NetInfo from "@react-native-community/netinfo";
import type { Network } from "../network";

export function watchNetwork(): Network {
  // The probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
