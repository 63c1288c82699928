import { range } from "d3-array";

import { createRollTest, type Condition } from "@/core/conditions";
import { countGridCells } from "@/core/counting";
import { countOutcomes } from "@/core/dice";
import type { Odds } from "@/core/odds";
import type { Task } from "@/core/scheduler";
import { getTotal } from "@/domain/boards";

import { getGridShape, listCellDice, type GridLevel } from "./gridLevel";

/** Passed as a prop, so it must not expose a `bigint[]`. See `CumulativeCounts`. */
export interface GridCounts {
  readonly getCellOdds: (cellIndex: number) => Odds;
  /** Each cell's count relative to the highest, rounded up so that only a count of 0 gives 0. */
  readonly intensities: readonly number[];
  readonly maxCellIndex: number;
}

const INTENSITY_RESOLUTION = 64n;
const CELLS_PER_YIELD = 200;

function* countFavourableByCell(level: GridLevel, condition: Condition): Task<bigint[] | null> {
  const [rowSides, columnSides] = level.axisSides;
  const heldValues = level.heldDice.map((die) => die.value);
  if (rowSides && columnSides) {
    const rows = yield* countGridCells(
      { pool: level.otherPool, condition, heldValues },
      rowSides,
      columnSides,
    );
    return rows && rows.flat();
  }
  const testRoll = createRollTest(condition);
  return range(1, getGridShape(level).cellCount + 1).map((face) =>
    testRoll([...heldValues, face]) ? 1n : 0n,
  );
}

/** Counts every cell of `level`. Null means that the counting budget was exceeded. */
export function* countGrid(level: GridLevel, condition: Condition): Task<GridCounts | null> {
  const favourableCounts = yield* countFavourableByCell(level, condition);
  if (!favourableCounts) return null;
  const maxCount = favourableCounts.reduce(
    (highest, count) => (count > highest ? count : highest),
    1n,
  );
  const intensities: number[] = [];
  for (const count of favourableCounts) {
    const roundedUp = (count * INTENSITY_RESOLUTION + maxCount - 1n) / maxCount;
    intensities.push(Number(roundedUp) / Number(INTENSITY_RESOLUTION));
    if (intensities.length % CELLS_PER_YIELD === 0) yield;
  }
  const outcomes = countOutcomes(level.otherPool);
  return {
    getCellOdds: (cellIndex) => ({ favourable: favourableCounts[cellIndex] ?? 0n, outcomes }),
    intensities,
    maxCellIndex: Math.max(0, favourableCounts.indexOf(maxCount)),
  };
}

/** Returns a strip's face, a single outcome's total, or a heat map's whole percentage. */
export function formatCell(level: GridLevel, counts: GridCounts, cellIndex: number): string {
  if (level.axisSides.length === 1) return String(cellIndex + 1);
  if (level.otherPool.length === 0) return String(getTotal(listCellDice(level, cellIndex)));
  const { favourable, outcomes } = counts.getCellOdds(cellIndex);
  const percent = (200n * favourable + outcomes) / (2n * outcomes);
  if (percent === 0n && favourable > 0n) return "<1";
  return percent === 100n && favourable < outcomes ? ">99" : String(percent);
}
