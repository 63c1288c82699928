import { testTotal, type Condition } from "../conditions";
import { countOutcomes, type Pool } from "../dice";
import type { Odds } from "../odds";
import type { Task } from "../scheduler";
import { countTotals, type TotalCounts } from "./totals";

export interface CountQuery {
  readonly pool: Pool;
  readonly condition: Condition;
}

/** Counts the favourable outcomes of each total. Null means that the budget was exceeded. */
export function* countFavourableByTotal({ pool, condition }: CountQuery): Task<TotalCounts | null> {
  const { minTotal, counts } = yield* countTotals(pool);
  return {
    minTotal,
    counts: counts.map((count, index) => (testTotal(condition, minTotal + index) ? count : 0n)),
  };
}

/** Counts the exact odds. Null means that the budget was exceeded. */
export function* countOdds(query: CountQuery): Task<Odds | null> {
  const byTotal = yield* countFavourableByTotal(query);
  if (byTotal === null) return null;
  const favourable = byTotal.counts.reduce((sum, count) => sum + count, 0n);
  return { favourable, outcomes: countOutcomes(query.pool) };
}
