import { sum } from "d3-array";

import type { Task } from "../scheduler";

/** `counts[index]` is the number of outcomes whose total is `minTotal + index`. */
export interface TotalCounts {
  readonly minTotal: number;
  readonly counts: readonly bigint[];
}

const TOTALS_PER_YIELD = 64;

/**
 * Convolves the dice of `pool` with a linear recurrence. With N dice, n_s of them with s sides,
 * and a_k outcomes of total N + k:  k·a_k = N·Σ_{j<k} a_j − Σ_s n_s·s·Σ_{m≥1} a_{k−m·s}.
 */
export function* countTotals(pool: readonly { sides: number; count: number }[]): Task<TotalCounts> {
  const minTotal = sum(pool, ({ count }) => count);
  const lastIndex = sum(pool, ({ sides, count }) => (sides - 1) * count);
  const dieCount = BigInt(minTotal);
  const terms = pool
    .filter(({ count }) => count > 0)
    .map(({ sides, count }) => ({
      sides,
      weight: BigInt(sides * count),
      sumsByResidue: new Array<bigint>(sides).fill(0n),
    }));
  const counts = new Array<bigint>(lastIndex + 1).fill(0n);
  let prefixSum = 0n;

  // The distribution is symmetric, so only the lower half is computed.
  for (let index = 0; 2 * index <= lastIndex; index++) {
    let scaledCount = dieCount * prefixSum;
    for (const { sides, weight, sumsByResidue } of terms) {
      scaledCount -= weight * (sumsByResidue[index % sides] ?? 0n);
    }
    const count = index === 0 ? 1n : scaledCount / BigInt(index);
    counts[index] = count;
    counts[lastIndex - index] = count;
    prefixSum += count;
    for (const { sides, sumsByResidue } of terms) {
      sumsByResidue[index % sides] = (sumsByResidue[index % sides] ?? 0n) + count;
    }
    if (index % TOTALS_PER_YIELD === 0) yield;
  }
  return { minTotal, counts };
}
