import { max, sum } from "d3-array";

import type { FaceAutomaton, RemainingDice } from "../conditions";
import { countDice, getMaxTotal, type Pool } from "../dice";
import type { CountQuery } from "./query";

/** Consecutive faces that neither the condition nor the die types tell apart. */
export interface FaceBand {
  readonly minFace: number;
  readonly maxFace: number;
}

/** Follows the lowest band, when every die has a value. */
export const END_BAND: FaceBand = { minFace: 0, maxFace: 0 };

export function countFaces({ minFace, maxFace }: FaceBand): number {
  return maxFace - minFace + 1;
}

/** Returns the bands in descending order. */
export function createFaceBands(
  { pool, heldValues = [] }: CountQuery,
  automaton: FaceAutomaton,
): FaceBand[] {
  const dieSides: number[] = pool.map(({ sides }) => sides);
  const bands: FaceBand[] = [];
  let maxFace = Math.max(1, ...dieSides, ...heldValues);
  for (let face = maxFace; face >= 1; face--) {
    if (face === 1 || automaton.isBoundary(face) || dieSides.includes(face - 1)) {
      bands.push({ minFace: face, maxFace });
      maxFace = face - 1;
    }
  }
  return bands;
}

/**
 * Returns the dice that are too small to show the faces of `band`. All other dice without a value
 * are eligible. Those are interchangeable, because each is known to show at most `band.maxFace`.
 */
export function getSmallerDice(pool: Pool, band: FaceBand): Pool {
  return pool.filter(({ sides }) => sides < band.minFace);
}

/** Returns a function from the number of free dice below `band` to the bounds on all dice there. */
export function createRemainingDiceLookup(
  { pool, heldValues = [] }: CountQuery,
  band: FaceBand,
): (freeCount: number) => RemainingDice {
  const smallerDice = getSmallerDice(pool, band);
  const smallerCount = countDice(smallerDice);
  const lowerValues = heldValues.filter((value) => value < band.minFace);
  const heldTotal = sum(lowerValues);
  const otherMaxTotal = heldTotal + getMaxTotal(smallerDice);
  const otherMaxFace = Math.max(max(lowerValues) ?? 0, smallerDice.at(-1)?.sides ?? 0);
  const nextFace = band.minFace - 1;
  const results = new Array<RemainingDice | undefined>(countDice(pool) + 1);
  return (freeCount) =>
    (results[freeCount] ??= {
      dieCount: freeCount + lowerValues.length,
      maxFace: freeCount > smallerCount ? nextFace : otherMaxFace,
      minTotal: heldTotal + freeCount,
      maxTotal: otherMaxTotal + (freeCount - smallerCount) * nextFace,
    });
}
