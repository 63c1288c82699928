import { clampToRange, type IntegerRange } from "./integerRange";
import type { Task } from "./scheduler";

/** Prefix sums of counts by total: `sums[index]` covers the totals below `minTotal + index`. */
export interface CumulativeCounts {
  readonly minTotal: number;
  readonly sums: readonly bigint[];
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
  return { minTotal, sums };
}

export function sumCountsInRange(
  { minTotal, sums }: CumulativeCounts,
  totals: IntegerRange,
): bigint {
  const sumBelow = (total: number) =>
    sums[clampToRange(total - minTotal, { min: 0, max: sums.length - 1 })] ?? 0n;
  return sumBelow(totals.max + 1) - sumBelow(totals.min);
}
