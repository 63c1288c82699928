import { createArrayInChunks, runInChunks } from "../chunks";
import type { Task } from "../scheduler";

/** Coefficient k counts the outcomes whose total is k more than their number of dice. */
export type Polynomial = readonly bigint[];

/** Adds `factor` · x^`shift` · `source` to `target`, which grows as needed. */
export function addScaledPolynomial(
  target: bigint[],
  source: Polynomial,
  factor: bigint,
  shift: number,
): Task<void> {
  while (target.length < shift + source.length) target.push(0n);
  return runInChunks(source.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const coefficient = source[index];
      if (coefficient) target[shift + index] = (target[shift + index] ?? 0n) + factor * coefficient;
    }
  });
}

/** Multiplies `source` by 1 + x + … + x^(faceCount − 1), with a sliding window. */
export function convolveWithDie(source: Polynomial, faceCount: number): Task<bigint[]> {
  let windowSum = 0n;
  return createArrayInChunks(source.length + faceCount - 1, (index) => {
    if (index < source.length) windowSum += source[index] ?? 0n;
    if (index >= faceCount) windowSum -= source[index - faceCount] ?? 0n;
    return windowSum;
  });
}

export function* sumCoefficients(polynomial: Polynomial): Task<bigint> {
  let sum = 0n;
  yield* runInChunks(polynomial.length, (start, end) => {
    for (let index = start; index < end; index++) sum += polynomial[index] ?? 0n;
  });
  return sum;
}
