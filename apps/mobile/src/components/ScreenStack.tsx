import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { SheetHost } from "./SheetHost";

const PROJECT_ROUTE = "projects/[projectId]";

/** A sheet renders at the nearest host, so each stack has its own, under its own providers. */
export function ScreenStack(): ReactNode {
  return (
    <SheetHost>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // iOS 26 would take any drag to the right as "back": a pen stroke, or a drawing's pan.
          fullScreenGestureEnabled: false,
          // A swipe over an open sheet would leave the whole project, and drop what was typed.
          gestureEnabled: route.name !== PROJECT_ROUTE,
        })}
      />
    </SheetHost>
  );
}
