import { range, ticks } from "d3-array";

import { clampToRange, getRangeSize, type IntegerRange } from "@/core/integerRange";

/** Rows and columns are numbered from 1. */
export interface GridPosition {
  readonly row: number;
  readonly column: number;
}

export interface GridViewport {
  readonly rows: IntegerRange;
  readonly columns: IntegerRange;
}

export interface HeatCells {
  /** From 0 to 1, where only 0 itself is drawn as "no chance". Undefined leaves the cell out. */
  getIntensity(row: number, column: number): number | undefined;
  getText(row: number, column: number): string;
}

const ROW_HEADER_WIDTH = 24;
const COLUMN_HEADER_HEIGHT = 20;
const MAX_GRID_HEIGHT = 330;
const MAX_CELL_HEIGHT = 72;
const MIN_TEXT_CELL_SIZE = 17;

export type HeatGridLayout = ReturnType<typeof layOutHeatGrid>;

function listHeaders(visibleRange: IntegerRange, cellSize: number): number[] {
  const { min, max } = visibleRange;
  return cellSize >= MIN_TEXT_CELL_SIZE ? range(min, max + 1) : ticks(min, max, 5);
}

export function layOutHeatGrid(
  { rows, columns }: GridViewport,
  width: number,
  hasHeaders: boolean,
) {
  const left = hasHeaders ? ROW_HEADER_WIDTH : 0;
  const top = hasHeaders ? COLUMN_HEADER_HEIGHT : 0;
  const cellWidth = (width - left) / getRangeSize(columns);
  const maxHeight = Math.min(MAX_GRID_HEIGHT, 0.86 * (width - left));
  const cellHeight = Math.min(
    maxHeight / getRangeSize(rows),
    MAX_CELL_HEIGHT,
    Math.max(cellWidth, MAX_CELL_HEIGHT / 2),
  );
  const cellSize = Math.min(cellWidth, cellHeight);
  return {
    rows,
    columns,
    left,
    top,
    width,
    height: top + cellHeight * getRangeSize(rows),
    cellWidth,
    cellHeight,
    cellGap: cellSize < 6 ? 0 : Math.min(4, cellSize / 9),
    hasCellText: cellSize >= MIN_TEXT_CELL_SIZE,
    fontSize: Math.min(17, cellWidth * 0.42, cellHeight * 0.55),
    rowHeaders: hasHeaders ? listHeaders(rows, cellHeight) : [],
    columnHeaders: hasHeaders ? listHeaders(columns, cellWidth) : [],
    getX: (column: number) => left + (column - columns.min) * cellWidth,
    getY: (row: number) => top + (row - rows.min) * cellHeight,
    getPositionAt: (x: number, y: number): GridPosition => ({
      row: clampToRange(rows.min + Math.floor((y - top) / cellHeight), rows),
      column: clampToRange(columns.min + Math.floor((x - left) / cellWidth), columns),
    }),
  };
}
