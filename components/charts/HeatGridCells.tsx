import { memo } from "react";
import Svg, { G, Path, Text } from "react-native-svg";

import { TYPOGRAPHY, useTheme } from "@/theme";

import { AxisText } from "./AxisText";
import type { HeatCells, HeatGridLayout } from "./heatGridLayout";
import { createHeatMarks } from "./heatGridMarks";

/** Distance from the centre of a line of digits to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

interface HeatGridCellsProps {
  layout: HeatGridLayout;
  cells: HeatCells;
}

/** Memoised so that moving the selection does not redraw the cells. */
export const HeatGridCells = memo(function HeatGridCells({ layout, cells }: HeatGridCellsProps) {
  const { heat } = useTheme().colors;
  const { width, height, left, top, fontSize, getX, getY } = layout;
  const marks = createHeatMarks(layout, cells, heat.length);
  return (
    <Svg width={width} height={height}>
      {layout.columnHeaders.map((column) => (
        <AxisText key={column} x={Math.min(getX(column + 0.5), width - 10)} y={top - 7}>
          {column}
        </AxisText>
      ))}
      {layout.rowHeaders.map((row) => (
        <AxisText
          key={row}
          x={left - 4}
          y={Math.min(getY(row + 0.5) + 4, height - 1)}
          textAnchor="end"
        >
          {row}
        </AxisText>
      ))}
      {marks.map(({ path, texts }, level) => (
        <G key={level}>
          <Path d={path} fill={heat[level]?.fill} />
          {texts.map(({ x, y, text }, index) => (
            <Text
              key={index}
              x={x}
              y={y + fontSize * BASELINE_OFFSET}
              fill={heat[level]?.text}
              fontFamily={TYPOGRAPHY.bodyStrong.fontFamily}
              fontSize={fontSize}
              textAnchor="middle"
            >
              {text}
            </Text>
          ))}
        </G>
      ))}
    </Svg>
  );
});
