/** Includes the minimum touch target of 44 points. */
const MIN_CELL_WIDTH = 48;
const MAX_DIE_SIZE = 132;
const DIE_TO_CELL_RATIO = 0.8;
/** The type label, with the padding above and below the die. */
const CELL_EXTRA_HEIGHT = 16;
const MIN_COLUMN_COUNT = 2;

export interface TrayLayout {
  readonly columnCount: number;
  readonly cellWidth: number;
  readonly cellHeight: number;
  readonly dieSize: number;
}

function createLayout(width: number, columnCount: number): TrayLayout {
  // Whole points, so that rounding never wraps the last cell of a row.
  const cellWidth = Math.floor(width / columnCount);
  const dieSize = Math.min(MAX_DIE_SIZE, Math.floor(cellWidth * DIE_TO_CELL_RATIO) - 1);
  const cellHeight = Math.round(dieSize / DIE_TO_CELL_RATIO) + CELL_EXTRA_HEIGHT;
  return { columnCount, cellWidth, cellHeight, dieSize };
}

/** Returns the largest cells that fit without scrolling, or else the smallest touchable ones. */
export function getTrayLayout(cellCount: number, width: number, height: number): TrayLayout {
  for (let columnCount = MIN_COLUMN_COUNT; ; columnCount++) {
    const layout = createLayout(width, columnCount);
    const gridHeight = Math.ceil(cellCount / columnCount) * layout.cellHeight;
    if (gridHeight <= height || width / (columnCount + 1) < MIN_CELL_WIDTH) return layout;
  }
}

/** Returns the index of the cell at a point of the grid, or -1 beside the grid. */
export function findCellIndex(layout: TrayLayout, { x, y }: { x: number; y: number }): number {
  const columnIndex = Math.floor(x / layout.cellWidth);
  if (y < 0 || columnIndex < 0 || columnIndex >= layout.columnCount) return -1;
  return Math.floor(y / layout.cellHeight) * layout.columnCount + columnIndex;
}
