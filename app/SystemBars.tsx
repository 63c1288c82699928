import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";

import { useTheme } from "@/theme";

/** Makes the system's bars and the root view follow the app's theme instead of the system's. */
export function SystemBars() {
  const { isDark, colors } = useTheme();
  const contentStyle = isDark ? "light" : "dark";
  useEffect(() => void setBackgroundColorAsync(colors.backgroundBottom), [colors]);
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
