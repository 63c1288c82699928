import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import type { TextStyle } from "react-native";

export const TEXT_FONTS = { Inter_400Regular, Inter_700Bold, Inter_800ExtraBold };

// Android selects a loaded font by family name alone, so each weight is its own family.
const REGULAR: TextStyle = { fontFamily: "Inter_400Regular" };
const BOLD: TextStyle = { fontFamily: "Inter_700Bold" };
const HEAVY: TextStyle = { fontFamily: "Inter_800ExtraBold" };
const FIGURE: TextStyle = { ...HEAVY, fontVariant: ["tabular-nums"] };

export const TYPOGRAPHY = {
  hero: { ...FIGURE, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  figureLarge: { ...FIGURE, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  figure: { ...FIGURE, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figureSmall: { ...FIGURE, fontSize: 20, lineHeight: 26 },
  display: { ...HEAVY, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  title: { ...HEAVY, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  heading: { ...HEAVY, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { ...BOLD, fontSize: 15, lineHeight: 20 },
  body: { ...REGULAR, fontSize: 15, lineHeight: 21 },
  captionStrong: { ...BOLD, fontSize: 13, lineHeight: 18 },
  caption: { ...REGULAR, fontSize: 13, lineHeight: 18 },
  label: { ...BOLD, fontSize: 11, lineHeight: 15, letterSpacing: 1, textTransform: "uppercase" },
  tinyStrong: { ...BOLD, fontSize: 11, lineHeight: 15 },
  tiny: { ...REGULAR, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Upper limit for the system's text scaling, past which the fixed dock would hide the dice. */
export const MAX_FONT_SCALE = 1.5;
