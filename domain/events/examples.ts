import { createCondition, type Condition } from "@/core/conditions";
import type { DieSides } from "@/core/dice";

import { DEFAULT_TRIALS, type EventDefinition } from "./event";

function defineEvent(
  name: string,
  count: number,
  sides: DieSides,
  condition: Condition,
): EventDefinition {
  return { name, pool: [{ sides, count }], condition, trials: DEFAULT_TRIALS };
}

/** The starting point of a new event. */
export function createDefaultEvent(name: string): EventDefinition {
  return defineEvent(name, 2, 6, createCondition("totalGte", 7));
}

export const EXAMPLE_EVENTS: readonly EventDefinition[] = [
  defineEvent("Attack with advantage", 2, 20, createCondition("highestGte", 1, 15)),
  defineEvent("Strong ability score", 4, 6, createCondition("highestGte", 3, 16)),
  defineEvent("Big fireball", 8, 6, createCondition("totalGte", 32)),
  defineEvent("Full house", 5, 6, createCondition("ofAKind", 3, 2)),
  defineEvent("Large straight", 5, 6, createCondition("straight", 5)),
  defineEvent("Natural in craps", 2, 6, {
    operator: "or",
    clauses: [7, 11].map((total) => ({ kind: "totalEq", values: [total], isNegated: false })),
  }),
  defineEvent("Three successes", 7, 10, createCondition("atLeastKFace", 3, 8)),
  defineEvent("Partial success", 2, 6, createCondition("totalBetween", 7, 9)),
];
