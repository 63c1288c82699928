import { getConfidenceInterval } from "@/core/confidenceInterval";
import { formatInteger } from "@/core/format";
import { createOdds, divideCounts, type Odds } from "@/core/odds";
import { formatLogProbability, formatPercent } from "@/core/oddsFormat";
import type { SimulationProgress } from "@/core/simulation";

/** With no hits in n trials, 3/n is the upper end of the 95% interval (the rule of three). */
const UNSEEN_HIT_BOUND = 3;

/** Returns the simulated figure and the statement of its uncertainty. */
export function describeEstimate(progress: SimulationProgress): { figure: string; detail: string } {
  const { hitCount, trialCount } = progress;
  const trials = `${formatInteger(trialCount)} trials`;
  if (hitCount === 0) {
    const bound = formatPercent(createOdds(UNSEEN_HIT_BOUND, trialCount));
    return { figure: "No hits", detail: `No hits in ${trials}: likely below ${bound}` };
  }
  if (hitCount === trialCount) {
    const bound = formatPercent(createOdds(trialCount - UNSEEN_HIT_BOUND, trialCount));
    return { figure: "No misses", detail: `No misses in ${trials}: likely above ${bound}` };
  }
  const { low, high } = getConfidenceInterval(progress);
  const [lowText, highText] = [low, high].map(Math.log10).map(formatLogProbability);
  return {
    figure: formatPercent(createOdds(hitCount, trialCount)),
    detail: `95%: ${lowText} – ${highText}`,
  };
}

/** Returns the bound on the expected attempts after no hits, rounded down to two digits. */
export function describeUnseenAttempts(trialCount: number): string {
  const bound = Math.floor(trialCount / UNSEEN_HIT_BOUND);
  const unit = 10 ** (String(bound).length - 2);
  return `likely over ${formatInteger(bound - (bound % unit))}`;
}

/** Returns whether a run has an interval, and the exact value lies outside it. */
export function missesExactValue(result: SimulationProgress, exactOdds: Odds): boolean {
  const { low, high } = getConfidenceInterval(result);
  const probability = divideCounts(exactOdds.favourable, exactOdds.outcomes);
  return low < high && (probability < low || probability > high);
}
