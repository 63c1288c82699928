import { createTotalTest, type Condition } from "../conditions";
import { countDice, countOutcomes, type Pool } from "../dice";

export const MAX_ENUMERATED_OUTCOMES = 2_000_000;

export interface CountQuery {
  /** The free dice, which are still to be rolled. It may be empty. */
  readonly pool: Pool;
  readonly condition: Condition;
  /** The values of further dice that are already known. */
  readonly heldValues?: readonly number[];
}

export function countAllDice({ pool, heldValues = [] }: CountQuery): number {
  return countDice(pool) + heldValues.length;
}

/** Whether a result shows the exact odds without being asked to count them. */
export function isExactByDefault({ pool, condition }: CountQuery): boolean {
  return createTotalTest(condition) !== null || countOutcomes(pool) <= MAX_ENUMERATED_OUTCOMES;
}
