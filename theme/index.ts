export type { ColorRole } from "./colors";
export { createThemedStyles } from "./createThemedStyles";
export { ThemeProvider, useTheme } from "./ThemeProvider";
export { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from "./tokens";
export { MAX_FONT_SCALE, TEXT_FONTS, TYPOGRAPHY, type TextVariant } from "./typography";
export { useScreenSize } from "./useScreenSize";
