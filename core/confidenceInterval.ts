import type { SimulationProgress } from "./simulation";

const Z_SCORE_95 = 1.96;

/** Returns the normal-approximation 95% interval, clamped to [0, 1]. */
export function getConfidenceInterval({ hitCount, trialCount }: SimulationProgress): {
  low: number;
  high: number;
} {
  const estimate = hitCount / trialCount;
  const margin = Z_SCORE_95 * Math.sqrt((estimate * (1 - estimate)) / trialCount);
  return { low: Math.max(0, estimate - margin), high: Math.min(1, estimate + margin) };
}
