import { createContext, useState, type ReactNode } from "react";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { layout, sizes } from "../theme";
import { useProvided } from "./useProvided";

const TOAST_DURATION_MS = 6_000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useProvided(ToastContext, "toast");
}

/** A toast shows under the header, where neither the keyboard nor a sheet can hide it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<string | null>(null);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(null)}
          accessibilityLiveRegion="none"
          pointerEvents="none"
          wrapperStyle={[layout.column, { top: insets.top + sizes.row, bottom: "auto" }]}
        >
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}
