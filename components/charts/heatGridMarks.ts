import type { HeatCells, HeatGridLayout } from "./heatGridLayout";

interface HeatLevelMarks {
  path: string;
  readonly texts: { x: number; y: number; text: string }[];
}

function createRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}Z`;
  const corner = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${corner} ${radius} ${radius}` +
    `v${innerHeight}${corner} ${-radius} ${radius}h${-innerWidth}${corner} ${-radius} ${-radius}` +
    `v${-innerHeight}${corner} ${radius} ${-radius}Z`
  );
}

/** Groups the visible cells by colour level, so that 10,000 cells need only `levelCount` paths. */
export function createHeatMarks(
  layout: HeatGridLayout,
  cells: HeatCells,
  levelCount: number,
): HeatLevelMarks[] {
  const { rows, columns, cellWidth, cellHeight, cellGap, getX, getY } = layout;
  const levels = Array.from({ length: levelCount }, (): HeatLevelMarks => ({
    path: "",
    texts: [],
  }));

  function getLevel(row: number, column: number): HeatLevelMarks | undefined {
    const intensity = column > columns.max ? undefined : cells.getIntensity(row, column);
    return intensity === undefined ? undefined : levels[Math.ceil(intensity * (levelCount - 1))];
  }

  for (let row = rows.min; row <= rows.max; row++) {
    for (let column = columns.min; column <= columns.max; column++) {
      const level = getLevel(row, column);
      if (!level) continue;
      const x = getX(column);
      const y = getY(row);
      if (layout.hasCellText) {
        level.texts.push({
          x: x + cellWidth / 2,
          y: y + cellHeight / 2,
          text: cells.getText(row, column),
        });
      }
      // Without gaps, a run of cells of one level is a single rectangle.
      while (cellGap === 0 && getLevel(row, column + 1) === level) column++;
      const width = getX(column + 1) - x - cellGap;
      level.path += createRectPath(
        x + cellGap / 2,
        y + cellGap / 2,
        width,
        cellHeight - cellGap,
        2 * cellGap,
      );
    }
  }
  return levels;
}
