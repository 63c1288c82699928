import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useTheme } from "@/theme";

export function useStackOptions(): NativeStackNavigationOptions {
  const { motion } = useTheme();
  return {
    headerShown: false,
    // From iOS 26 the back swipe spans the screen, where it would compete with dragging a chart.
    fullScreenGestureEnabled: false,
    animation: motion.isReduced ? "none" : "default",
  };
}
