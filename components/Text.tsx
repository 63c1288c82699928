import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALE, TYPOGRAPHY, useTheme, type ColorRole, type TextVariant } from "@/theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: "left" | "center" | "right";
}

export function Text({ variant = "body", color = "text", align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
