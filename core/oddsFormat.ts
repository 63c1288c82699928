import { formatInteger } from "./format";
import {
  createOdds,
  divideCounts,
  divideToScientific,
  type Odds,
  type ScientificNumber,
} from "./odds";

const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const MAX_PERCENT_DECIMALS = 6;
const MAX_UNABBREVIATED_COUNT = 999_999_999n;

export function formatScientific({ mantissa, exponent }: ScientificNumber): string {
  const rounded = Number(mantissa.toFixed(2));
  if (rounded === 10) return formatScientific({ mantissa: 1, exponent: exponent + 1 });
  const superscript = String(exponent)
    .replace("-", "⁻")
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return rounded === 1 ? `10${superscript}` : `${rounded}×10${superscript}`;
}

/** Formats a count in full, such as "7,776", or from a billion up as "1.05×10²⁶". */
export function formatCount(count: bigint): string {
  return count <= MAX_UNABBREVIATED_COUNT
    ? formatInteger(count)
    : formatScientific(divideToScientific(count, 1n));
}

/**
 * Formats odds with two decimals, or with as many more as it takes not to round to 0% or 100%.
 * Those two appear only when they are exact.
 */
export function formatPercent({ favourable, outcomes }: Odds): string {
  if (favourable === 0n) return "0%";
  if (favourable === outcomes) return "100%";
  for (let decimals = 2; decimals <= MAX_PERCENT_DECIMALS; decimals++) {
    const fullScale = 100n * 10n ** BigInt(decimals);
    const rounded = (2n * favourable * fullScale + outcomes) / (2n * outcomes);
    if (rounded > 0n && rounded < fullScale) {
      return `${(Number(rounded) / 10 ** decimals).toFixed(decimals)}%`;
    }
  }
  return 2n * favourable > outcomes
    ? `>99.${"9".repeat(MAX_PERCENT_DECIMALS)}%`
    : `${formatScientific(divideToScientific(100n * favourable, outcomes))}%`;
}

/** Formats 1/p, such as "6", "2.7" or "10⁴⁰⁰". `favourable` must be positive. */
export function formatReciprocal({ favourable, outcomes }: Odds): string {
  if (outcomes < 100n * favourable && outcomes % favourable !== 0n) {
    const decimals = outcomes < 2n * favourable ? 2 : 1;
    return divideCounts(outcomes, favourable).toFixed(decimals);
  }
  return formatCount((2n * outcomes + favourable) / (2n * favourable));
}

/** Formats both counts, such as "190 of 512". */
export function formatFraction({ favourable, outcomes }: Odds): string {
  const favourableText = formatCount(favourable);
  const outcomesText = formatCount(outcomes);
  // Abbreviation must not make an uncertain event read as certain.
  return favourableText === outcomesText && favourable !== outcomes
    ? `all but ${formatCount(outcomes - favourable)} of ${outcomesText}`
    : `${favourableText} of ${outcomesText}`;
}

const ESTIMATE_RESOLUTION = 1e12;

/**
 * Formats a floating-point probability, given as its base-10 logarithm so that 10^-400 does not
 * underflow. It was not counted, so it never reads as 0% or 100%.
 */
export function formatLogProbability(log10Probability: number): string {
  if (log10Probability === -Infinity)
    return `<${(10 ** -MAX_PERCENT_DECIMALS).toFixed(MAX_PERCENT_DECIMALS)}%`;
  const log10Percent = log10Probability + 2;
  if (log10Percent < -MAX_PERCENT_DECIMALS - 1) {
    const exponent = Math.floor(log10Percent);
    return `${formatScientific({ mantissa: 10 ** (log10Percent - exponent), exponent })}%`;
  }
  const scaled = Math.round(10 ** log10Probability * ESTIMATE_RESOLUTION);
  return formatPercent(createOdds(Math.min(scaled, ESTIMATE_RESOLUTION - 1), ESTIMATE_RESOLUTION));
}
