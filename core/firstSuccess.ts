import { divideCounts, divideToScientific, type Odds } from "./odds";

const ATTEMPT_COUNT = 30;

/** Below this p, 1 − (1 − p)^n equals n·p to every digit that is shown. */
const NEGLIGIBLE_PROBABILITY = 1e-12;
const FIXED_POINT_SCALE = 1e15;

/** Both chances are base-10 logarithms, because they can be far below the smallest double. */
export interface AttemptChances {
  readonly attempt: number;
  /** The chance that the first success is on this attempt: (1 − p)^(n − 1) · p. */
  readonly logChanceOn: number;
  /** The chance of a success on or before this attempt: 1 − (1 − p)^n. */
  readonly logChanceBy: number;
}

function getLog10Ratio(numerator: bigint, denominator: bigint): number {
  const { mantissa, exponent } = divideToScientific(numerator, denominator);
  return Math.log10(mantissa) + exponent;
}

/** Returns the chances for attempts 1 to 30. `favourable` must be positive. */
export function listAttemptChances({ favourable, outcomes }: Odds): AttemptChances[] {
  const probability = divideCounts(favourable, outcomes);
  const logSuccess = getLog10Ratio(favourable, outcomes);
  const logFailure = getLog10Ratio(outcomes - favourable, outcomes);
  return Array.from({ length: ATTEMPT_COUNT }, (_, failureCount) => {
    const attempt = failureCount + 1;
    return {
      attempt,
      logChanceOn: failureCount === 0 ? logSuccess : logSuccess + failureCount * logFailure,
      logChanceBy:
        probability < NEGLIGIBLE_PROBABILITY
          ? logSuccess + Math.log10(attempt)
          : Math.log10(-Math.expm1(attempt * Math.log1p(-Math.min(1, probability)))),
    };
  });
}

/** Returns the fewest attempts whose chance of a success is at least `targetProbability`. */
export function countAttemptsNeeded(
  { favourable, outcomes }: Odds,
  targetProbability: number,
): bigint {
  const probability = divideCounts(favourable, outcomes);
  if (probability >= targetProbability) return 1n;
  const logTargetFailure = Math.log1p(-targetProbability);
  if (probability >= NEGLIGIBLE_PROBABILITY) {
    return BigInt(Math.ceil(logTargetFailure / Math.log1p(-probability)));
  }
  const scaledFactor = BigInt(Math.round(-logTargetFailure * FIXED_POINT_SCALE));
  return (scaledFactor * outcomes) / (BigInt(FIXED_POINT_SCALE) * favourable);
}
