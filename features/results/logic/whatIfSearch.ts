import { range } from "d3-array";

import { countOdds } from "@/core/counting";
import { MAX_DIE_COUNT } from "@/core/dice";
import { getRangeSize, type IntegerRange } from "@/core/integerRange";
import { createOdds, type Odds } from "@/core/odds";
import type { Task } from "@/core/scheduler";

import type { WhatIfParameter } from "./whatIfParameters";

/** Counts the odds at one value of a parameter. Null means that the budget was exceeded. */
export type CountChance = (value: number) => Task<Odds | null>;

/** Returns a counter that counts each value once, for both the chart and the goal search. */
export function createChanceCounter(parameter: WhatIfParameter): CountChance {
  const oddsByValue = new Map<number, Odds | null>();
  return function* countChance(value) {
    if (!oddsByValue.has(value)) {
      oddsByValue.set(value, yield* countOdds(parameter.applyValue(value)));
      yield;
    }
    return oddsByValue.get(value) ?? null;
  };
}

export function reachesGoal({ favourable, outcomes }: Odds, goalPercent: number): boolean {
  return 100n * favourable >= BigInt(goalPercent) * outcomes;
}

export type GoalAnswer =
  /** `value` meets the goal, and the value before it ("from") or after it ("upTo") does not. */
  | { readonly kind: "from" | "upTo"; readonly value: number }
  /** No value meets the goal, and `value` came closest of those that were tried. */
  | { readonly kind: "never"; readonly value: number }
  | { readonly kind: "always" | "tooLarge" };

/** A domain of totals is sampled at this many values. Every other domain is scanned in full. */
const SAMPLE_COUNT = 40;

function chooseSearchStep(domain: IntegerRange): number {
  const size = getRangeSize(domain);
  return size <= MAX_DIE_COUNT + 1 ? 1 : Math.ceil(size / SAMPLE_COUNT);
}

/** Finds the lowest value of `domain` at which the chance crosses `goalPercent`. */
export function* findGoalCrossing(
  countChance: CountChance,
  domain: IntegerRange,
  goalPercent: number,
  step = chooseSearchStep(domain),
): Task<GoalAnswer> {
  let previous: { value: number; meetsGoal: boolean } | undefined;
  let best = { value: domain.min, odds: createOdds(0, 1) };

  for (const value of [...range(domain.min, domain.max, step), domain.max]) {
    const odds = yield* countChance(value);
    if (!odds) return { kind: "tooLarge" };
    const meetsGoal = reachesGoal(odds, goalPercent);
    if (previous && meetsGoal !== previous.meetsGoal) {
      if (step > 1) {
        const interval = { min: previous.value, max: value };
        return yield* findGoalCrossing(countChance, interval, goalPercent, Math.ceil(step / 2));
      }
      return meetsGoal ? { kind: "from", value } : { kind: "upTo", value: previous.value };
    }
    previous = { value, meetsGoal };
    const isBetter = odds.favourable * best.odds.outcomes > best.odds.favourable * odds.outcomes;
    if (isBetter) best = { value, odds };
  }
  return previous?.meetsGoal ? { kind: "always" } : { kind: "never", value: best.value };
}
