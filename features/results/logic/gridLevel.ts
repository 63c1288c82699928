import { listDieSides, normalizePool, removeFromPool, type DieSides, type Pool } from "@/core/dice";

const MAX_STRIP_COLUMNS = 10;

export interface HeldDie {
  readonly sides: DieSides;
  readonly value: number;
}

/** One step of the drill-down: some dice are held, one or two span the grid, the rest are free. */
export interface GridLevel {
  readonly heldDice: readonly HeldDie[];
  /** The row die and the column die, or the only die of a strip. */
  readonly axisSides: readonly DieSides[];
  readonly otherPool: Pool;
}

/** Puts the two smallest dice of `freePool` on the axes. */
export function createGridLevel(freePool: Pool, heldDice: readonly HeldDie[] = []): GridLevel {
  const axisSides = listDieSides(freePool).slice(0, 2);
  return { heldDice, axisSides, otherPool: removeFromPool(freePool, axisSides) };
}

export function getFreePool({ axisSides, otherPool }: GridLevel): Pool {
  return normalizePool([...otherPool, ...axisSides.map((sides) => ({ sides, count: 1 }))]);
}

/** Puts a die with `sides` on an axis. If the other axis has the only such die, the two swap. */
export function changeAxisDie(level: GridLevel, axisIndex: number, sides: DieSides): GridLevel {
  if (level.axisSides[axisIndex] === sides) return level;
  const axisSides = level.otherPool.some((entry) => entry.sides === sides)
    ? level.axisSides.map((currentSides, index) => (index === axisIndex ? sides : currentSides))
    : [...level.axisSides].reverse();
  return { ...level, axisSides, otherPool: removeFromPool(getFreePool(level), axisSides) };
}

/** Cells are indexed row by row. A strip wraps, so that each face keeps a readable cell. */
export function getGridShape({ axisSides: [firstSides = 2, columnSides] }: GridLevel) {
  const cellCount = firstSides * (columnSides ?? 1);
  const columnCount =
    columnSides ?? Math.ceil(cellCount / Math.ceil(cellCount / MAX_STRIP_COLUMNS));
  return { cellCount, columnCount, rowCount: Math.ceil(cellCount / columnCount) };
}

/** Returns the held dice followed by the axis dice, as they show in the cell at `cellIndex`. */
export function listCellDice({ heldDice, axisSides }: GridLevel, cellIndex: number): HeldDie[] {
  const axisDice = axisSides.map((sides, axisIndex) => {
    const cellsPerFace = axisSides[axisIndex + 1] ?? 1;
    return { sides, value: (Math.floor(cellIndex / cellsPerFace) % sides) + 1 };
  });
  return [...heldDice, ...axisDice];
}
