import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from "react-native";

import type { DieSides } from "@/core/dice";
import { TYPOGRAPHY, useTheme } from "@/theme";

import { DIE_GEOMETRY, PIP_PATHS } from "./dieGeometry";
import { DieShape, SMALL_DIE_SIZE } from "./DieShape";

interface DieFaceProps {
  sides: DieSides;
  value: number | null;
  size: number;
  /** Shown when `value` is null. */
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
}

/** The picture of one die. The element around it carries the accessible name. */
export function DieFace({ sides, value, size, placeholder = "–", style }: DieFaceProps) {
  const { colors } = useTheme();
  const geometry = DIE_GEOMETRY[sides];
  const pipPath = sides === 6 && value !== null ? PIP_PATHS[value - 1] : undefined;
  const fontScale = (size < SMALL_DIE_SIZE ? 1.25 : 1) * (value === 100 ? 0.82 : 1);
  const textStyle = {
    top: (size * (geometry.centerY - 50)) / 100,
    fontSize: (size * geometry.fontSize * fontScale) / 100,
    color: sides === 6 ? colors.pip : colors.text,
  };
  return (
    <View style={[styles.die, { width: size, height: size }, style]}>
      <DieShape sides={sides} size={size} pipPath={pipPath} />
      {pipPath === undefined && (
        <Text allowFontScaling={false} style={[styles.value, textStyle]}>
          {value ?? placeholder}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  die: { alignItems: "center", justifyContent: "center" },
  value: {
    fontFamily: TYPOGRAPHY.figure.fontFamily,
    includeFontPadding: false,
    userSelect: "none",
  },
});
