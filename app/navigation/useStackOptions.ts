import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useTheme } from "@/theme";

export function useStackOptions(): NativeStackNavigationOptions {
  const { motion } = useTheme();
  return { headerShown: false, animation: motion.isReduced ? "none" : "default" };
}
