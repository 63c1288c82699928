import { range, sum } from "d3-array";

import { createArrayInChunks, runInChunks } from "../chunks";
import { createTotalTest } from "../conditions";
import { getMaxTotal, type DieSides } from "../dice";
import type { Task } from "../scheduler";
import { createGraphCellLookup, type CellLookup } from "./gridPaths";
import { countAllDice, type CountQuery } from "./query";
import { countTotals } from "./totals";

/** Counts the other dice once. A cell then adds up the runs of totals that meet the condition. */
function* createTotalCellLookup(
  { pool, heldValues = [] }: CountQuery,
  testTotal: (total: number) => boolean,
  maxCellTotal: number,
): Task<CellLookup> {
  const heldTotal = sum(heldValues);
  const { minTotal, counts } = yield* countTotals(pool);
  let runningSum = 0n;
  const cumulativeCounts = yield* createArrayInChunks(
    counts.length,
    (index) => (runningSum += counts[index] ?? 0n),
  );
  const countAtMost = (total: number) =>
    cumulativeCounts[Math.min(total - minTotal, counts.length - 1)] ?? 0n;

  const runs: { min: number; max: number }[] = [];
  yield* runInChunks(getMaxTotal(pool) + maxCellTotal + 1, (start, end) => {
    for (let total = start; total < end; total++) {
      if (!testTotal(heldTotal + total)) continue;
      const lastRun = runs.at(-1);
      if (lastRun?.max === total - 1) lastRun.max = total;
      else runs.push({ min: total, max: total });
    }
  });

  const countsByCellTotal = range(maxCellTotal + 1).map((cellTotal) =>
    runs.reduce(
      (count, { min, max }) =>
        count + countAtMost(max - cellTotal) - countAtMost(min - 1 - cellTotal),
      0n,
    ),
  );
  return (row, column) => countsByCellTotal[row + column] ?? 0n;
}

/**
 * Cell `[row - 1][column - 1]` counts the favourable outcomes of `query.pool`, given that two
 * further dice show `row` and `column`. Null means that the budget was exceeded.
 */
export function* countGridCells(
  query: CountQuery,
  rowSides: DieSides,
  columnSides: DieSides,
): Task<readonly (readonly bigint[])[] | null> {
  const testTotal = createTotalTest(query.condition, countAllDice(query) + 2);
  const getCell = yield* testTotal
    ? createTotalCellLookup(query, testTotal, rowSides + columnSides)
    : createGraphCellLookup(query, rowSides, columnSides);
  if (getCell === null) return null;

  const columns = range(1, columnSides + 1);
  const rows: bigint[][] = [];
  for (let row = 1; row <= rowSides; row++) {
    rows.push(columns.map((column) => getCell(row, column)));
    yield;
  }
  return rows;
}
