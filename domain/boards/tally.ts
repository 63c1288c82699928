import { groups, sort } from "d3-array";

import type { DieSides } from "@/core/dice";

import { getTotal, type Die } from "./die";

interface Subtotal {
  readonly sides: DieSides;
  readonly total: number;
}

export interface FaceCount {
  readonly face: number;
  readonly dieCount: number;
}

export type FaceComparison = "equal" | "atMost";

function getValuedDice(dice: readonly Die[]) {
  return dice.filter((die): die is Die & { value: number } => die.value !== null);
}

/** Returns one entry per type that has a valued die, in ascending order of `sides`. */
export function getSubtotals(dice: readonly Die[]): Subtotal[] {
  const subtotals = groups(getValuedDice(dice), (die) => die.sides).map(([sides, group]) => ({
    sides,
    total: getTotal(group),
  }));
  return sort(subtotals, ({ sides }) => sides);
}

/** Returns one entry per face that a die shows, in ascending order. */
export function tallyFaces(dice: readonly Die[]): FaceCount[] {
  const faceCounts = groups(getValuedDice(dice), (die) => die.value).map(([face, group]) => ({
    face,
    dieCount: group.length,
  }));
  return sort(faceCounts, ({ face }) => face);
}

export function filterDiceByFace(
  dice: readonly Die[],
  comparison: FaceComparison,
  face: number,
): Die[] {
  return getValuedDice(dice).filter(({ value }) =>
    comparison === "equal" ? value === face : value <= face,
  );
}
