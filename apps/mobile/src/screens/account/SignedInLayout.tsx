import { useEffect, type ReactNode } from "react";
import { ScreenStack } from "../../components/ScreenStack";
import { useShowError } from "../../hooks/useAction";
import { useSignal } from "../../hooks/useSignal";
import { AccountProvider } from "../../providers/AccountProvider";
import { useAuth } from "../../providers/AuthProvider";
import { useDevice } from "../../providers/DeviceContext";
import { recoverPhotos } from "../../services/photos/capture";
import { SignInScreen } from "./SignInScreen";

/** Sign-in stands in the place of the screen that was asked for, so a mail's link still leads there. */
export function SignedInLayout(): ReactNode {
  const device = useDevice();
  const showError = useShowError();
  const state = useSignal(useAuth().state);

  useEffect(() => {
    if (state.phase === "signedIn") recoverPhotos(state.account, device).catch(showError);
  }, [state, device, showError]);

  if (state.phase === "starting") return null;
  if (state.phase === "signedOut") return <SignInScreen hasExpired={state.hasExpired} />;
  return (
    <AccountProvider key={state.account.user.id} account={state.account}>
      <ScreenStack />
    </AccountProvider>
  );
}
