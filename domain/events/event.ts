import type { Condition } from "@/core/conditions";
import type { Pool } from "@/core/dice";
import type { IntegerRange } from "@/core/integerRange";
import type { Odds } from "@/core/odds";

export const TRIALS_RANGE: IntegerRange = { min: 1_000, max: 1_000_000 };
export const DEFAULT_TRIALS = 100_000;

/** The part of an event that the user writes. */
export interface EventDefinition {
  readonly name: string;
  readonly pool: Pool;
  readonly condition: Condition;
  readonly trials: number;
}

/** Both counts are kept because a float cannot distinguish 10^-400 from 0. */
export interface EventResult extends Odds {
  readonly isExact: boolean;
}

export interface SimEvent extends EventDefinition {
  readonly id: string;
  readonly lastResult: EventResult | null;
  readonly updatedAt: number;
}

/** Returns a string that is equal for two events if their pools and conditions are equal. */
export function getOddsKey({
  pool,
  condition,
}: Pick<EventDefinition, "pool" | "condition">): string {
  return JSON.stringify([
    pool.map(({ sides, count }) => [sides, count]),
    condition.clauses.length > 1 ? condition.operator : null,
    condition.clauses.map(({ kind, values, isNegated }) => [kind, values, isNegated]),
  ]);
}

export function createEvent(id: string, definition: EventDefinition, time: number): SimEvent {
  const { name, pool, condition, trials } = definition;
  return { id, name: name.trim(), pool, condition, trials, lastResult: null, updatedAt: time };
}

/** Applies `definition`, and keeps the last result only if pool and condition are unchanged. */
export function updateEvent(event: SimEvent, definition: EventDefinition, time: number): SimEvent {
  const lastResult = getOddsKey(event) === getOddsKey(definition) ? event.lastResult : null;
  return { ...createEvent(event.id, definition, time), lastResult };
}
