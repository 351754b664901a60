import { createContext, useEffect, useState, type ReactNode } from "react";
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
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    void auth
      .restore()
      .catch(setFailure)
      .finally(() => device.display.hideSplash());
  }, [auth, device]);

  // For the error boundary: nothing works when the database won't open.
  if (failure) throw failure;
  return <AuthContext value={auth}>{children}</AuthContext>;
}
