import { createRollTest, createTotalTest, type Condition } from "../conditions";
import { countOutcomes, type Pool } from "../dice";
import type { Odds } from "../odds";
import type { Task } from "../scheduler";
import { countTotals, type TotalCounts } from "./totals";

export const MAX_ENUMERATED_OUTCOMES = 2_000_000;

export interface CountQuery {
  /** The dice that are still to be rolled. It may be empty. */
  readonly pool: Pool;
  readonly condition: Condition;
  /** The values of further dice that are already known. */
  readonly heldValues?: readonly number[];
}

/** Whether a result shows the exact odds without being asked to count them. */
export function isExactByDefault({ pool, condition }: CountQuery): boolean {
  return createTotalTest(condition) !== null || countOutcomes(pool) <= MAX_ENUMERATED_OUTCOMES;
}

/** Counts the favourable outcomes of each total. Null means that the budget was exceeded. */
export function* countFavourableByTotal(query: CountQuery): Task<TotalCounts | null> {
  if (!isExactByDefault(query)) return null;
  const { pool, condition, heldValues = [] } = query;
  const totals = yield* countTotals(pool);
  const minTotal = heldValues.reduce((sum, value) => sum + value, totals.minTotal);
  const testTotal = createTotalTest(condition);
  const counts = totals.counts.map((count, index) => (testTotal?.(minTotal + index) ? count : 0n));
  if (testTotal) return { minTotal, counts };

  const testRoll = createRollTest(condition);
  const dieSides = pool.flatMap(({ sides, count }) => new Array<number>(count).fill(sides));
  for (let outcome = Number(countOutcomes(pool)) - 1; outcome >= 0; outcome--) {
    let quotient = outcome;
    let index = 0;
    const values = dieSides.map((sides) => {
      const digit = quotient % sides;
      quotient = (quotient - digit) / sides;
      index += digit;
      return digit + 1;
    });
    if (testRoll([...values, ...heldValues])) counts[index] = (counts[index] ?? 0n) + 1n;
    if (outcome % 256 === 0) yield;
  }
  return { minTotal, counts };
}

/** Counts the exact odds. Null means that the budget was exceeded. */
export function* countOdds(query: CountQuery): Task<Odds | null> {
  const byTotal = yield* countFavourableByTotal(query);
  if (byTotal === null) return null;
  const favourable = byTotal.counts.reduce((sum, count) => sum + count, 0n);
  return { favourable, outcomes: countOutcomes(query.pool) };
}

/** Cell `[row - 1][column - 1]` counts the favourable outcomes with two further dice held. */
export function* countGridCells(
  query: CountQuery,
  rowSides: number,
  columnSides: number,
): Task<readonly (readonly bigint[])[] | null> {
  const rows: bigint[][] = [];
  for (let row = 1; row <= rowSides; row++) {
    const cells: bigint[] = [];
    for (let column = 1; column <= columnSides; column++) {
      const heldValues = [...(query.heldValues ?? []), row, column];
      const odds = yield* countOdds({ ...query, heldValues });
      if (odds === null) return null;
      cells.push(odds.favourable);
    }
    rows.push(cells);
  }
  return rows;
}
