import { Fragment, useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Line, Path, Rect } from "react-native-svg";

import { useScreenSize, useTheme } from "@/theme";

import { useLayoutSize } from "../useLayoutSize";
import { useScrubGesture } from "../useScrubGesture";
import { AxisText } from "./AxisText";
import { layOutBarChart, type Bar } from "./barChartLayout";
import { formatAxisPercent } from "./chanceScale";

interface BarChartProps {
  /** The accessible name. */
  label: string;
  bars: readonly Bar[];
  /** Labels the y axis. By default, values are fractions that are shown as percentages. */
  formatValue?: (value: number) => string;
  /** Drawn as a dashed horizontal line. */
  referenceValue?: number;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

export function BarChart({
  label,
  bars,
  formatValue = formatAxisPercent,
  referenceValue,
  selectedIndex,
  onSelect,
}: BarChartProps) {
  const { colors } = useTheme();
  const { width, handleLayout } = useLayoutSize();
  const height = useScreenSize().isShort ? 160 : 200;
  const layout = useMemo(
    () =>
      layOutBarChart({
        bars,
        width,
        height,
        referenceValue,
        formatValue,
      }),
    [bars, width, height, referenceValue, formatValue],
  );
  const gesture = useScrubGesture((x) => onSelect(layout.getIndexAt(x)));
  const { left, right, referencePath } = layout;
  const selectionWidth = layout.barWidth + 5;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} style={{ height }} onLayout={handleLayout}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {layout.yTicks.map(({ y, label }) => (
              <Fragment key={y}>
                <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.border} />
                <AxisText x={0} y={y + 4} textAnchor="start">
                  {label}
                </AxisText>
              </Fragment>
            ))}
            {layout.xTicks.map(({ x, label }) => (
              <AxisText key={label} x={x} y={height - 4}>
                {label}
              </AxisText>
            ))}
            <Path d={layout.neutralPath} fill={colors.neutralMark} />
            <Path d={layout.accentPath} fill={colors.accentMark} />
            <Path
              d={layout.markerPath}
              fill={colors.simulated}
              stroke={colors.elevated}
              strokeWidth={0.75}
            />
            {referencePath !== undefined && (
              <>
                {/* The solid line keeps the dashes visible over gold bars. */}
                <Path d={referencePath} stroke={colors.elevated} strokeWidth={1.5} />
                <Path
                  d={referencePath}
                  stroke={colors.text}
                  strokeWidth={1.5}
                  strokeDasharray="5 4"
                />
              </>
            )}
            {selectedIndex !== null && (
              <Rect
                x={layout.getCenterX(selectedIndex) - selectionWidth / 2}
                y={1}
                width={selectionWidth}
                height={layout.bottom + 2}
                rx={5}
                fill="none"
                stroke={colors.text}
                strokeWidth={1.5}
              />
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
