export { SignedInLayout as default } from "../../src/screens/account/SignedInLayout";
export { CrashScreen as ErrorBoundary } from "../../src/screens/account/TroubleScreens";
