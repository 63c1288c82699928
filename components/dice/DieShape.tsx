import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { DieSides } from "@/core/dice";
import { useTheme } from "@/theme";

import { DIE_GEOMETRY } from "./dieGeometry";

/** Below this size, a die has no bevel, a thicker outline and a relatively larger number. */
export const SMALL_DIE_SIZE = 40;

interface DieShapeProps {
  sides: DieSides;
  size: number;
  pipPath: string | undefined;
}

/** Memoised so that a roll, which changes only the number, does not redraw the outline. */
export const DieShape = memo(function DieShape({ sides, size, pipPath }: DieShapeProps) {
  const { colors } = useTheme();
  const { outline, bevel } = DIE_GEOMETRY[sides];
  const color = colors.dice[sides];
  const isSmall = size < SMALL_DIE_SIZE;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Path
        d={outline}
        fill={color}
        fillOpacity={sides === 6 ? 1 : 0.15}
        stroke={color}
        strokeWidth={isSmall ? 4 : 3}
        strokeLinejoin="round"
      />
      {!isSmall && bevel !== "" && (
        <Path d={bevel} fill="none" stroke={color} strokeOpacity={0.3} strokeWidth={1.2} />
      )}
      {pipPath !== undefined && <Path d={pipPath} fill={colors.pip} />}
    </Svg>
  );
});
