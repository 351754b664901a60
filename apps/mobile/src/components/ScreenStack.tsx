import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Portal } from "react-native-paper";

/** A sheet renders at the nearest host, so each stack has its own, under its own providers. */
export function ScreenStack(): ReactNode {
  return (
    <Portal.Host>
      <Stack screenOptions={{ headerShown: false }} />
    </Portal.Host>
  );
}
