import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import type { Device } from "./device";
import { AppProviders } from "./providers/AppProviders";

const routes = require.context("../app");

/** The whole app, on whichever Device its entry point hands in. */
export function Root({ device }: { device: Device }): ReactNode {
  return (
    <AppProviders device={device}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
