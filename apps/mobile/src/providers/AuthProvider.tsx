import { createContext, useEffect, useState, type ReactNode } from "react";
import type { Device } from "../device";
import { createAuth, type Auth } from "../services/auth";
import { useDevice } from "./DeviceContext";
import { useProvided } from "./useProvided";

const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  return useProvided(AuthContext, "auth");
}

// Android unmounts the app when it closes its window, and later mounts it in the same process.
// A second Auth would then sync beside the first, on the same connection and the same tokens.
const auths = new WeakMap<Device, Auth>();

function authOf(device: Device): Auth {
  const auth = auths.get(device) ?? createAuth(device);
  auths.set(device, auth);
  return auth;
}

export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const auth = authOf(device);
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
