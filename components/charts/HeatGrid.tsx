import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { isInRange } from "@/core/integerRange";
import { createThemedStyles } from "@/theme";

import { useLayoutSize } from "../useLayoutSize";
import { HeatGridCells } from "./HeatGridCells";
import {
  layOutHeatGrid,
  type GridPosition,
  type GridViewport,
  type HeatCells,
} from "./heatGridLayout";

const SELECTION_OUTSET = 3;
const PAN_ACTIVATION_DISTANCE = 6;

interface HeatGridProps {
  /** The accessible name. */
  label: string;
  cells: HeatCells;
  viewport: GridViewport;
  hasHeaders: boolean;
  selection: GridPosition;
  onSelect: (position: GridPosition) => void;
  /** Moves the viewport by whole cells. Without it, a drag scrolls the screen. */
  onPan?: (rowDelta: number, columnDelta: number) => void;
}

export function HeatGrid({
  label,
  cells,
  viewport,
  hasHeaders,
  selection,
  onSelect,
  onPan,
}: HeatGridProps) {
  const styles = useStyles();
  const { width, handleLayout } = useLayoutSize();
  const layout = useMemo(
    () => layOutHeatGrid(viewport, width, hasHeaders),
    [viewport, width, hasHeaders],
  );
  const { cellWidth, cellHeight, cellGap } = layout;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * PAN_ACTIVATION_DISTANCE)
    .onStart(({ x, y }) => onSelect(layout.getPositionAt(x, y)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(onPan !== undefined)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .onChange(({ translationX, translationY, changeX, changeY }) => {
      const rowDelta = countCellsCrossed(translationY, changeY, cellHeight);
      const columnDelta = countCellsCrossed(translationX, changeX, cellWidth);
      if (rowDelta !== 0 || columnDelta !== 0) onPan?.(-rowDelta, -columnDelta);
    });

  const outset = SELECTION_OUTSET - cellGap / 2;
  const selectionFrame = {
    left: layout.getX(selection.column) - outset,
    top: layout.getY(selection.row) - outset,
    width: cellWidth + 2 * outset,
    height: cellHeight + 2 * outset,
    borderRadius: 2 * cellGap + SELECTION_OUTSET,
  };
  const isSelectionVisible =
    isInRange(selection.row, viewport.rows) && isInRange(selection.column, viewport.columns);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction={onPan ? "none" : "pan-y"}>
      <View accessible role="img" aria-label={label} onLayout={handleLayout}>
        {width > 0 && <HeatGridCells layout={layout} cells={cells} />}
        {width > 0 && isSelectionVisible && <View style={[styles.selection, selectionFrame]} />}
      </View>
    </GestureDetector>
  );
}

/** Returns how many cell boundaries the latest `change` of a drag crossed. */
function countCellsCrossed(translation: number, change: number, cellSize: number): number {
  return Math.round(translation / cellSize) - Math.round((translation - change) / cellSize);
}

const useStyles = createThemedStyles((colors) => ({
  selection: {
    position: "absolute",
    borderWidth: 2,
    borderColor: colors.text,
    boxShadow: `0 0 0 1px ${colors.elevated}`,
    pointerEvents: "none",
  },
}));
