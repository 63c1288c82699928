import { Text as SvgText, type TextProps } from "react-native-svg";

import { TYPOGRAPHY, useTheme } from "@/theme";

export function AxisText(props: TextProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TYPOGRAPHY.tiny;
  return (
    <SvgText
      fill={colors.textSecondary}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
      {...props}
    />
  );
}
