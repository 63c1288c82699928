import { clampToRange, type IntegerRange } from "./integerRange";
import type { Task } from "./scheduler";

/**
 * Prefix sums of counts by total. They stay in a closure because React's development build calls
 * `JSON.stringify` on arrays in props, which throws for a `bigint[]`.
 */
export interface CumulativeCounts {
  readonly sumBelow: (total: number) => bigint;
}

const COUNTS_PER_YIELD = 1000;

export function* accumulateCounts({
  minTotal,
  counts,
}: {
  minTotal: number;
  counts: Iterable<bigint | number>;
}): Task<CumulativeCounts> {
  let sum = 0n;
  const sums = [sum];
  for (const count of counts) {
    sum += BigInt(count);
    sums.push(sum);
    if (sums.length % COUNTS_PER_YIELD === 0) yield;
  }
  const indexRange = { min: 0, max: sums.length - 1 };
  return { sumBelow: (total) => sums[clampToRange(total - minTotal, indexRange)] ?? 0n };
}

export function sumCountsInRange({ sumBelow }: CumulativeCounts, totals: IntegerRange): bigint {
  return sumBelow(totals.max + 1) - sumBelow(totals.min);
}
