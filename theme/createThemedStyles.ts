import { StyleSheet } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { useTheme } from "./ThemeProvider";

/** Builds a style sheet once per colour scheme, and returns a hook for the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
