import { i18n } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import type { Device } from "../device";
import { layout } from "../theme";
import { paperTheme } from "../theme/paperTheme";
import { DeviceContext } from "./DeviceContext";

export function AppProviders({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </I18nextProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
