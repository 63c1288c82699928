/** An unreduced fraction. For a simulation, the fields are the hit count and the trial count. */
export interface Odds {
  readonly favourable: bigint;
  readonly outcomes: bigint;
}

export function createOdds(favourable: number | bigint, outcomes: number | bigint): Odds {
  return { favourable: BigInt(favourable), outcomes: BigInt(outcomes) };
}

/** The value `mantissa` × 10^`exponent`. `mantissa` is 0, or in [1, 10). */
export interface ScientificNumber {
  readonly mantissa: number;
  readonly exponent: number;
}

const MANTISSA_DIGIT_COUNT = 17;

function convertToScientific(value: bigint): ScientificNumber {
  const digits = value.toString();
  const mantissa = Number(`${digits[0]}.${digits.slice(1, MANTISSA_DIGIT_COUNT)}`);
  return { mantissa, exponent: digits.length - 1 };
}

/** Divides two counts of any size without overflow or underflow. */
export function divideToScientific(numerator: bigint, denominator: bigint): ScientificNumber {
  const top = convertToScientific(numerator);
  const bottom = convertToScientific(denominator);
  const mantissa = top.mantissa / bottom.mantissa;
  const exponent = top.exponent - bottom.exponent;
  return mantissa < 1
    ? { mantissa: mantissa * 10, exponent: exponent - 1 }
    : { mantissa, exponent };
}

const MAX_SAFE_COUNT = BigInt(Number.MAX_SAFE_INTEGER);

/** Divides two counts for display. Quotients outside the range of a double give 0 or Infinity. */
export function divideCounts(numerator: bigint, denominator: bigint): number {
  if (numerator <= MAX_SAFE_COUNT && denominator <= MAX_SAFE_COUNT) {
    return Number(numerator) / Number(denominator);
  }
  const { mantissa, exponent } = divideToScientific(numerator, denominator);
  return mantissa * 10 ** exponent;
}
