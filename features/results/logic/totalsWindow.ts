import { createTotalTest, type Condition } from "@/core/conditions";
import type { Pool } from "@/core/dice";
import { centerRange, isInRange, type IntegerRange } from "@/core/integerRange";
import { getPoolStatistics } from "@/core/poolStatistics";

/** The most totals that a fully zoomed-in chart shows. */
export const MIN_WINDOW_SIZE = 30;

const FRAMED_STANDARD_DEVIATIONS = 8;

/** Returns the totals around the mean that hold all but a negligible part of the outcomes. */
export function frameLikelyTotals(pool: Pool): IntegerRange {
  const { range, mean, standardDeviation } = getPoolStatistics(pool);
  const size = Math.max(MIN_WINDOW_SIZE, Math.ceil(FRAMED_STANDARD_DEVIATIONS * standardDeviation));
  return centerRange(mean, size, range);
}

/** Returns the total to select first: the condition's target if it is in frame, or the mean. */
export function chooseInitialTotal(pool: Pool, condition: Condition): number {
  const frame = frameLikelyTotals(pool);
  const target = condition.clauses
    .filter((clause) => createTotalTest({ ...condition, clauses: [clause] }))
    .flatMap((clause) => clause.values)
    .find((total) => isInRange(total, frame));
  return target ?? Math.floor(getPoolStatistics(pool).mean);
}
