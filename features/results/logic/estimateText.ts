import { getConfidenceInterval } from "@/core/confidenceInterval";
import { formatInteger } from "@/core/format";
import { createOdds } from "@/core/odds";
import { formatPercent } from "@/core/oddsFormat";
import type { SimulationProgress } from "@/core/simulation";

/** With no hits in n trials, 3/n is the upper end of the 95% interval ("rule of three"). */
export const UNSEEN_HIT_BOUND = 3;

const BOUND_RESOLUTION = 1e8;

/** Formats a probability that was not counted, and so must not read as 0% or 100%. */
export function formatUncertainPercent(probability: number): string {
  const scaled = Math.round(probability * BOUND_RESOLUTION);
  if (scaled <= 0) return `<${formatPercent(createOdds(1, BOUND_RESOLUTION))}`;
  if (scaled >= BOUND_RESOLUTION) {
    return `>${formatPercent(createOdds(BOUND_RESOLUTION - 1, BOUND_RESOLUTION))}`;
  }
  return formatPercent(createOdds(scaled, BOUND_RESOLUTION));
}

/** Returns the simulated figure and the statement of its uncertainty. */
export function describeEstimate(progress: SimulationProgress): { figure: string; detail: string } {
  const { hitCount, trialCount } = progress;
  const trials = `${formatInteger(trialCount)} trials`;
  if (hitCount === 0) {
    const bound = formatPercent(createOdds(UNSEEN_HIT_BOUND, trialCount));
    return { figure: `<${bound}`, detail: `No hits in ${trials}: likely below ${bound}` };
  }
  if (hitCount === trialCount) {
    const bound = formatPercent(createOdds(trialCount - UNSEEN_HIT_BOUND, trialCount));
    return { figure: `>${bound}`, detail: `No misses in ${trials}: likely above ${bound}` };
  }
  const { low, high } = getConfidenceInterval(progress);
  return {
    figure: formatPercent(createOdds(hitCount, trialCount)),
    detail: `95%: ${formatUncertainPercent(low)} – ${formatUncertainPercent(high)}`,
  };
}
