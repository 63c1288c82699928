import type { DieSides } from "@/core/dice";
import type { Task } from "@/core/scheduler";

import type { RollRecord } from "../boards";

/** How often each value occurred. */
export type Frequencies = ReadonlyMap<number, number>;

export interface RollTally {
  readonly totals: Frequencies;
  /** Thrown dice only: a held die would count its value again with every roll. */
  readonly facesBySides: ReadonlyMap<DieSides, Frequencies>;
}

const DICE_PER_YIELD = 2000;

function incrementCount(frequencies: Map<number, number>, value: number): Map<number, number> {
  return frequencies.set(value, (frequencies.get(value) ?? 0) + 1);
}

export function* tallyRolls(records: readonly RollRecord[]): Task<RollTally> {
  const totals = new Map<number, number>();
  const facesBySides = new Map<DieSides, Map<number, number>>();
  let dieCount = 0;
  for (const { total, dice } of records) {
    incrementCount(totals, total);
    for (const { sides, value, isThrown } of dice) {
      if (isThrown)
        facesBySides.set(sides, incrementCount(facesBySides.get(sides) ?? new Map(), value));
      if (++dieCount % DICE_PER_YIELD === 0) yield;
    }
  }
  return { totals, facesBySides };
}
