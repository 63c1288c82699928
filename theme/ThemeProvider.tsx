import { createContext, useContext, useMemo, type ReactNode } from "react";

import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { FULL_MOTION, REDUCED_MOTION, type Motion } from "./tokens";

interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
  readonly motion: Motion;
}

function createTheme(isDark: boolean, isMotionReduced: boolean): Theme {
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    motion: isMotionReduced ? REDUCED_MOTION : FULL_MOTION,
  };
}

const ThemeContext = createContext(createTheme(true, false));

interface ThemeProviderProps {
  isDark: boolean;
  isMotionReduced: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isDark, isMotionReduced, children }: ThemeProviderProps) {
  const theme = useMemo(() => createTheme(isDark, isMotionReduced), [isDark, isMotionReduced]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
