import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/theme";

export function ScreenBackground() {
  const { colors } = useTheme();
  // In a browser, gradient ids are global, and those of a hidden screen do not paint.
  const baseId = useId();
  const haloId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={baseId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.backgroundTop} />
            <Stop offset="1" stopColor={colors.backgroundBottom} />
          </LinearGradient>
          <RadialGradient id={haloId} cx="90%" cy="0%" r="62%">
            <Stop offset="0" stopColor={colors.halo} stopOpacity={0.22} />
            <Stop offset="0.5" stopColor={colors.halo} stopOpacity={0.06} />
            <Stop offset="1" stopColor={colors.halo} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${baseId})`} />
        <Rect width="100%" height="100%" fill={`url(#${haloId})`} />
      </Svg>
    </View>
  );
}
