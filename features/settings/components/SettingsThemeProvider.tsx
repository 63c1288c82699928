import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

import { ThemeProvider } from "@/theme";

import { useSettings } from "../hooks/useSettings";
import { useSystemReducedMotion } from "../hooks/useSystemReducedMotion";

export function SettingsThemeProvider({ children }: { children: ReactNode }) {
  const { theme, motion } = useSettings((state) => state.settings);
  const systemTheme = useColorScheme();
  const isSystemMotionReduced = useSystemReducedMotion();
  return (
    <ThemeProvider
      isDark={(theme === "system" ? systemTheme : theme) !== "light"}
      isMotionReduced={motion === "system" ? isSystemMotionReduced : motion === "reduced"}
    >
      {children}
    </ThemeProvider>
  );
}
