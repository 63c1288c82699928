import { max } from "d3-array";

import { divideCounts, divideToScientific, type Odds } from "@/core/odds";
import { formatScientific } from "@/core/oddsFormat";

/** Chances below 10 to this power are magnified. */
const MIN_PLAIN_EXPONENT = -5;

export function formatAxisPercent(fraction: number): string {
  return `${Number((fraction * 100).toPrecision(3))}%`;
}

/** Returns the scale of a chart whose highest chance is of the order 10^`maxExponent`. */
export function createChanceScale(maxExponent: number) {
  // Tiny chances are magnified, since 10^-400 is 0 as a double.
  const exponent = maxExponent < MIN_PLAIN_EXPONENT ? Math.floor(maxExponent) : 0;
  const magnification = 10n ** BigInt(-exponent);
  return {
    scaleOdds: ({ favourable, outcomes }: Odds) =>
      divideCounts(favourable * magnification, outcomes),
    scaleLogChance: (log10Chance: number) => 10 ** (log10Chance - exponent),
    formatValue: (value: number) =>
      exponent === 0 || value === 0
        ? formatAxisPercent(value)
        : `${formatScientific({ mantissa: value, exponent: exponent + 2 })}%`,
  };
}

export function getMaxExponent(allOdds: readonly Odds[]): number {
  const positiveOdds = allOdds.filter(({ favourable }) => favourable > 0n);
  return (
    max(positiveOdds, (odds) => divideToScientific(odds.favourable, odds.outcomes).exponent) ?? 0
  );
}
