import { greatest, range } from "d3-array";

import { clampToRange } from "@/core/integerRange";

/** Includes the minimum touch target of 44 points. */
const MIN_CELL_WIDTH = 48;
const DIE_SIZE_RANGE = { min: 38, max: 128 };
const DIE_TO_CELL_RATIO = 0.8;
const LABEL_HEIGHT = 15;

export interface TrayLayout {
  readonly columnCount: number;
  readonly cellWidth: number;
  readonly cellHeight: number;
  readonly dieSize: number;
}

/** Returns the largest dice that fit without scrolling, or else the smallest touchable ones. */
export function getTrayLayout(cellCount: number, width: number, height: number): TrayLayout {
  function createLayout(columnCount: number): TrayLayout {
    // Whole points, so that rounding never wraps the last cell of a row.
    const cellWidth = Math.floor(width / columnCount);
    const rowCount = Math.max(1, Math.ceil(cellCount / columnCount));
    const availableSize = Math.min(cellWidth, height / rowCount - LABEL_HEIGHT);
    const dieSize = clampToRange(Math.floor(availableSize * DIE_TO_CELL_RATIO), DIE_SIZE_RANGE);
    const cellHeight = Math.floor(dieSize / DIE_TO_CELL_RATIO) + LABEL_HEIGHT;
    return { columnCount, cellWidth, cellHeight, dieSize };
  }

  // Of layouts with equal dice, the first wins: the one with the most columns.
  const layouts = range(Math.floor(width / MIN_CELL_WIDTH), 1, -1).map(createLayout);
  return greatest(layouts, (layout) => layout.dieSize) ?? createLayout(1);
}

/** Returns the index of the cell at a point of the grid, or -1 beside the grid. */
export function findCellIndex(layout: TrayLayout, { x, y }: { x: number; y: number }): number {
  const columnIndex = Math.floor(x / layout.cellWidth);
  if (y < 0 || columnIndex < 0 || columnIndex >= layout.columnCount) return -1;
  return Math.floor(y / layout.cellHeight) * layout.columnCount + columnIndex;
}
