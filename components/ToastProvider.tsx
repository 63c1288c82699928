import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, RADIUS, SPACING } from "@/theme";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const TOAST_DURATION_MS = 2800;
/** Keeps the title and the buttons of a screen's header visible. */
const HEADER_CLEARANCE = 66;

const ToastContext = createContext<(message: string) => void>(() => {
  throw new Error("ToastContext has no provider above this component");
});

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message, toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View
        role="status"
        aria-live="polite"
        style={[styles.region, { top: top + HEADER_CLEARANCE }]}
      >
        {toast && (
          <View style={styles.toast}>
            <Text variant="bodyStrong" align="center">
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

/** Returns a function that shows a short message above the screen and any sheet. */
export function useToast(): (message: string) => void {
  return useContext(ToastContext);
}

const useStyles = createThemedStyles((colors) => ({
  region: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.elevated,
    boxShadow: `0 6px 24px ${colors.backdrop}`,
  },
}));
