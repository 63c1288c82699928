import type { IntegerRange } from "../integerRange";

/** A result that no value of the remaining dice can change. */
export interface Verdict {
  readonly holds: boolean;
  /** Whether every larger count of the current face has the same result. */
  readonly isSaturated: boolean;
}

export const HOLDS: Verdict = { holds: true, isSaturated: false };
export const FAILS: Verdict = { holds: false, isSaturated: false };
export const HOLDS_SATURATED: Verdict = { holds: true, isSaturated: true };
const FAILS_SATURATED: Verdict = { holds: false, isSaturated: true };

export function getVerdict(holds: boolean, isSaturated: boolean): Verdict {
  if (holds) return isSaturated ? HOLDS_SATURATED : HOLDS;
  return isSaturated ? FAILS_SATURATED : FAILS;
}

/**
 * Decides whether a quantity with the given bounds ends in `range`, or returns null if that is
 * still open. `lowerBound` must not decrease when more dice show the current face.
 */
export function getRangeVerdict(
  lowerBound: number,
  upperBound: number,
  range: IntegerRange,
): Verdict | null {
  if (lowerBound > range.max) return FAILS_SATURATED;
  if (upperBound < range.min) return FAILS;
  if (lowerBound < range.min || upperBound > range.max) return null;
  return range.max === Infinity ? HOLDS_SATURATED : HOLDS;
}
