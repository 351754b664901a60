import type { ReactNode } from "react";
import { ScreenStack } from "../src/components/ScreenStack";
import { AuthProvider } from "../src/providers/AuthProvider";
import { ToastProvider } from "../src/providers/ToastProvider";

export { CrashScreen as ErrorBoundary } from "../src/screens/account/TroubleScreens";

export default function RootLayout(): ReactNode {
  return (
    <AuthProvider>
      <ToastProvider>
        <ScreenStack />
      </ToastProvider>
    </AuthProvider>
  );
}
