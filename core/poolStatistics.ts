import { countDice, getMaxTotal, type Pool } from "./dice";
import type { IntegerRange } from "./integerRange";

interface PoolStatistics {
  readonly range: IntegerRange;
  /** Also the median, because the distribution of totals is symmetric. */
  readonly mean: number;
  readonly standardDeviation: number;
}

/** Returns the exact statistics of the total of `pool`. */
export function getPoolStatistics(pool: Pool): PoolStatistics {
  const range = { min: countDice(pool), max: getMaxTotal(pool) };
  const variance = pool.reduce((sum, { sides, count }) => sum + (count * (sides ** 2 - 1)) / 12, 0);
  return { range, mean: (range.min + range.max) / 2, standardDeviation: Math.sqrt(variance) };
}
