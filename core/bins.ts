import { getRangeSize, type IntegerRange } from "./integerRange";

/** Returns the smallest of 1, 2, 5, 10, 20, 50… that is at least `minStep`. */
export function roundUpStep(minStep: number): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const step = [magnitude, 2 * magnitude, 5 * magnitude].find((size) => size >= minStep);
    if (step !== undefined) return step;
  }
}

/**
 * Covers `range` with about `maxBinCount` bins at most. Bins start at multiples of a round size,
 * so the outer two may reach past `range`, but never past `bounds`.
 */
export function createBins(
  range: IntegerRange,
  maxBinCount: number,
  bounds = range,
): IntegerRange[] {
  const binSize = roundUpStep(getRangeSize(range) / maxBinCount);
  const bins: IntegerRange[] = [];
  for (let start = range.min - (range.min % binSize); start <= range.max; start += binSize) {
    bins.push({ min: Math.max(bounds.min, start), max: Math.min(bounds.max, start + binSize - 1) });
  }
  return bins;
}
