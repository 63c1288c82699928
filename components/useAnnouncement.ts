import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * The iOS counterpart of `aria-live`, which only Android and browsers implement. It announces
 * `message` each time that it or `repeatKey` changes.
 */
export function useAnnouncement(message: string | undefined, repeatKey?: unknown): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message, repeatKey]);
}
