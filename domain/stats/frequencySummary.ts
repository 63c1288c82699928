import { extent, sum } from "d3-array";

import type { Frequencies } from "./rollTally";

/** Summarises at least one observation. The standard deviation is the population's. */
export function summarizeFrequencies(frequencies: Frequencies) {
  const count = sum(frequencies.values());
  const [min = 0, max = 0] = extent(frequencies.keys());
  const mean = sum(frequencies, ([value, weight]) => weight * value) / count;
  const variance = sum(frequencies, ([value, weight]) => weight * (value - mean) ** 2) / count;
  return { count, min, max, mean, standardDeviation: Math.sqrt(variance) };
}
