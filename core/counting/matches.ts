import { sum } from "d3-array";

import type { MatchRule } from "../conditions";
import { countOutcomes } from "../dice";
import type { Task } from "../scheduler";
import type { CountQuery } from "./query";

const COUNTS_PER_YIELD = 32;

/**
 * Counts the outcomes that meet one match rule, without a graph. With n dice of a type that has h
 * matching and m other faces, the outcomes with k matches are the coefficients p_k of
 * P = Π (m + h·x)^n. Its derivative gives (k + 1)·p_{k+1} = Σ n·h·q_k, where Q = P / (m + h·x).
 */
export function* countMatchOutcomes(
  { pool, heldValues = [] }: CountQuery,
  { faceRange, countRange }: MatchRule,
): Task<bigint> {
  let matchCount = sum(heldValues, (value) =>
    Number(value >= faceRange.min && value <= faceRange.max),
  );
  let coefficient = 1n;
  const terms: { hitFaces: bigint; missFaces: bigint; weight: bigint; quotient: bigint }[] = [];
  for (const { sides, count } of pool) {
    const hitFaces = BigInt(Math.max(0, Math.min(sides, faceRange.max) - faceRange.min + 1));
    const missFaces = BigInt(sides) - hitFaces;
    if (missFaces === 0n) {
      matchCount += count;
      coefficient *= hitFaces ** BigInt(count);
    } else {
      coefficient *= missFaces ** BigInt(count);
      terms.push({ hitFaces, missFaces, weight: hitFaces * BigInt(count), quotient: 0n });
    }
  }

  // A range without an upper end is counted by its complement, which has one.
  const isComplement = countRange.max === Infinity;
  const countedRange = isComplement ? { min: 0, max: countRange.min - 1 } : countRange;
  let counted = 0n;
  for (let degree = 1; matchCount <= countedRange.max; degree++, matchCount++) {
    if (matchCount >= countedRange.min) counted += coefficient;
    let derivative = 0n;
    for (const term of terms) {
      term.quotient = (coefficient - term.hitFaces * term.quotient) / term.missFaces;
      derivative += term.weight * term.quotient;
    }
    coefficient = derivative / BigInt(degree);
    if (matchCount % COUNTS_PER_YIELD === 0) yield;
  }
  return isComplement ? countOutcomes(pool) - counted : counted;
}
