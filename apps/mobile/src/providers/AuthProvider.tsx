import { createContext, useEffect, useState, useTransition, type ReactNode } from "react";
import { createAuth, type Auth } from "../services/auth";
import { useDevice } from "./DeviceContext";
import { useProvided } from "./useProvided";

const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  return useProvided(AuthContext, "auth");
}

export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const [auth] = useState(() => createAuth(device));
  // A transition hands a failure, such as a database that won't open, to the error boundary.
  const [, startTransition] = useTransition();

  useEffect(() => {
    startTransition(() => auth.restore().finally(() => device.display.hideSplash()));
  }, [auth, device]);

  return <AuthContext value={auth}>{children}</AuthContext>;
}
