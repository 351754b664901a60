import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak a message as it appears. Only a browser does that for an alert's role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
